import { useStore } from "zustand";

import { Text } from "@/components/ui/Text";
import type { TextVariant } from "@/constants/designTokens";
import type { RecorderControls } from "@/hooks/recordings/useRecorder";
import { formatClock } from "@/utils/formatDuration";

export function RecorderClock({ controls, variant }: { controls: RecorderControls; variant: TextVariant }) {
  const clock = useStore(controls.progress, ({ durationSec }) => formatClock(durationSec));

  return (
    <Text role="timer" variant={variant} tone={controls.isRecording ? "default" : "muted"} align="center">
      {clock}
    </Text>
  );
}
