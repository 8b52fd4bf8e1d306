import { type CameraType, CameraView } from "expo-camera";
import { Image } from "expo-image";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Row";
import { borderWidths, colors, radii } from "@/constants/designTokens";
import { useAction } from "@/hooks/useAction";

const VIEWFINDER_DIAMETER = 264;

export function AvatarCamera({ onConfirm }: { onConfirm: (uri: string) => void }) {
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>("front");
  const [status, setStatus] = useState<"starting" | "ready" | "failed">("starting");
  const capture = useAction(async () => cameraRef.current?.takePictureAsync());
  const photo = capture.data;

  if (status === "failed") {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera didn’t start"
        message="Another app may be using it."
        action={{ label: "Try again", onPress: () => setStatus("starting") }}
      />
    );
  }

  return (
    <Column gap="xl">
      <View style={styles.viewfinder}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          mirror
          onCameraReady={() => setStatus("ready")}
          onMountError={() => setStatus("failed")}
          style={StyleSheet.absoluteFill}
        />
        {photo && <Image source={{ uri: photo.uri }} alt="Your new photo" style={StyleSheet.absoluteFill} />}
      </View>
      {photo ? (
        <Row gap="sm" hasEqualWidths>
          <Button variant="secondary" label="Retake" onPress={capture.reset} />
          <Button label="Use photo" onPress={() => onConfirm(photo.uri)} />
        </Row>
      ) : (
        <Row gap="sm" hasEqualWidths>
          <Button
            variant="secondary"
            icon={SwitchCamera}
            label="Flip"
            aria-label="Flip camera"
            onPress={() => setFacing(facing === "front" ? "back" : "front")}
          />
          <Button
            icon={Camera}
            label="Capture"
            isDisabled={status !== "ready"}
            isLoading={capture.isPending}
            onPress={() => capture.mutate()}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignSelf: "center",
    width: VIEWFINDER_DIAMETER,
    height: VIEWFINDER_DIAMETER,
    overflow: "hidden",
    borderRadius: radii.full,
    borderWidth: borderWidths.thick,
    borderColor: colors.featuredBorder,
    backgroundColor: colors.inset,
  },
});
