import SwitchCamera from "lucide-react-native/icons/switch-camera";
import VideoOff from "lucide-react-native/icons/video-off";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { borderWidths, colors, radii, spacing } from "@/constants/designTokens";
import { useServices } from "@/context/ServicesContext";
import type { Recorder } from "@/device/recording/recorder";
import { useCameraSession } from "@/hooks/recordings/useCameraSession";
import type { RecorderControls } from "@/hooks/recordings/useRecorder";

import { RecordControl } from "./RecordControl";
import { RecorderClock } from "./RecorderClock";

const VIEWFINDER_MIN_HEIGHT = 200;

export function VideoCapture({ controls }: { controls: RecorderControls }) {
  const { Preview } = useServices().device.recording.camera;
  const isSessionReady = useCameraSession();
  const [facing, setFacing] = useState<"front" | "back">("front");
  const [recorder, setRecorder] = useState<Recorder | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(): void {
    setRecorder(null);
    setHasFailed(true);
  }

  // During a recording the preview stays mounted, so that the camera can still deliver its file.
  if (hasFailed && !controls.isRecording) {
    return (
      <EmptyState
        icon={VideoOff}
        title="The camera didn’t start"
        message="Another app may be using it."
        action={{ label: "Try again", onPress: () => setHasFailed(false) }}
      />
    );
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {isSessionReady && <Preview facing={facing} onReady={setRecorder} onError={handleError} />}
        {controls.isRecording ? (
          <View style={styles.clock}>
            <RecorderClock controls={controls} variant="stat" />
          </View>
        ) : (
          <View style={styles.flipButton}>
            <IconButton
              variant="disc"
              icon={SwitchCamera}
              label="Flip camera"
              onPress={() => setFacing(facing === "front" ? "back" : "front")}
            />
          </View>
        )}
      </View>
      <RecordControl kind="video" controls={controls} recorder={recorder} />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: VIEWFINDER_MIN_HEIGHT,
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.featuredBorder,
    backgroundColor: colors.inset,
  },
  clock: {
    alignSelf: "center",
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  flipButton: { position: "absolute", right: spacing.md, bottom: spacing.md },
});
