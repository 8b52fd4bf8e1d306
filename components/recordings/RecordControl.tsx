import Mic from "lucide-react-native/icons/mic";
import Square from "lucide-react-native/icons/square";
import Video from "lucide-react-native/icons/video";
import { useStore } from "zustand";

import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { LiveDot } from "@/components/ui/LiveDot";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Recorder } from "@/device/recording/recorder";
import type { RecorderControls } from "@/hooks/recordings/useRecorder";
import { MAX_RECORDING_SEC, type RecordingKind } from "@/types/recording";
import { formatMinutes, formatQuantity } from "@/utils/formatDuration";

const COUNTDOWN_SEC = 30;

type RecordControlProps = {
  kind: RecordingKind;
  controls: RecorderControls;
  /** Null until the camera is ready. */
  recorder: Recorder | null;
};

/** The start and stop button, with the time limit or the status below it. */
export function RecordControl({ kind, controls, recorder }: RecordControlProps) {
  const { isRecording, isSaving, retrySave } = controls;
  const maxSec = MAX_RECORDING_SEC[kind];
  const recordingCaption = useStore(controls.progress, ({ durationSec }) => {
    const remainingSec = Math.max(0, Math.ceil(maxSec - durationSec));
    return remainingSec > COUNTDOWN_SEC ? "Recording" : `${formatQuantity(remainingSec, "second")} left`;
  });
  const idleCaption = isSaving ? "Saving…" : `Up to ${formatMinutes(maxSec)}`;
  const startIcon = kind === "video" ? Video : Mic;

  return (
    <Column gap="sm" align="center">
      <IconButton
        variant="solid"
        size="xl"
        icon={isRecording ? Square : startIcon}
        isIconFilled={isRecording}
        label={isRecording ? "Stop recording" : "Start recording"}
        isDisabled={!isRecording && (recorder === null || isSaving || retrySave !== null)}
        onPress={() =>
          isRecording || recorder === null ? controls.stopRecording() : controls.startRecording(recorder)
        }
      />
      <Row gap="xs">
        {isRecording && <LiveDot />}
        <Text variant="supporting" tone={isRecording ? "live" : "muted"}>
          {isRecording ? recordingCaption : idleCaption}
        </Text>
      </Row>
    </Column>
  );
}
