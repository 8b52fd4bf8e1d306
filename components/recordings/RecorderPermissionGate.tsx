import MicOff from "lucide-react-native/icons/mic-off";
import VideoOff from "lucide-react-native/icons/video-off";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Column } from "@/components/ui/Column";
import { ErrorState } from "@/components/ui/ErrorState";
import { PermissionDeniedState } from "@/components/ui/PermissionDeniedState";
import { colors } from "@/constants/designTokens";
import { useServices } from "@/context/ServicesContext";
import { useRecorderPermissions } from "@/hooks/recordings/useRecorderPermissions";
import { useAction } from "@/hooks/useAction";
import type { RecordingKind } from "@/types/recording";

const DENIED_STATES = {
  camera: {
    icon: VideoOff,
    title: "Video needs the camera",
    message: "Allow camera access in Settings to film your playing.",
  },
  microphone: {
    icon: MicOff,
    title: "Recording needs the microphone",
    message: "Allow microphone access in Settings to record your playing.",
  },
};

/** Renders `children` once the user has allowed what `kind` needs. */
export function RecorderPermissionGate({ kind, children }: { kind: RecordingKind; children: ReactNode }) {
  const { isGranted, deniedPermission, hasFailed, retry } = useRecorderPermissions(kind);
  const openSettings = useAction(useServices().device.openSettings);

  if (isGranted) return children;
  if (deniedPermission !== null) {
    return (
      <PermissionDeniedState
        {...DENIED_STATES[deniedPermission]}
        onOpenSettings={() => openSettings.mutate()}
      />
    );
  }
  if (hasFailed) return <ErrorState message="Couldn’t get ready to record." onRetry={retry} />;
  return (
    <Column isFlexible justify="center">
      <ActivityIndicator aria-label="Getting ready" color={colors.accent} />
    </Column>
  );
}
