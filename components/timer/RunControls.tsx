import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PiecePickerSheet } from "@/components/pieces/PiecePickerSheet";
import { IconDisc, type IconDiscProps } from "@/components/ui/IconDisc";
import { PressableScale } from "@/components/ui/PressableScale";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { discSizes, spacing } from "@/constants/designTokens";
import { useRunControls } from "@/hooks/timer/useRunControls";

type RunButtonProps = IconDiscProps & { label: string; hint?: string; onPress: () => void };

function RunButton({ label, hint, onPress, ...discProps }: RunButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.disc}>
        <IconDisc size="lg" {...discProps} />
      </View>
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
      {hint ? (
        <Text variant="caption" tone="faint" align="center">
          {hint}
        </Text>
      ) : null}
    </PressableScale>
  );
}

export function RunControls({ isPaused }: { isPaused: boolean }) {
  const { pauseRun, resumeRun, resetRun, startNextPiece } = useRunControls();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View>
      <Row hasEqualWidths>
        <RunButton icon={RotateCcw} label="Reset" hint="Saves session" onPress={resetRun} />
        <RunButton
          icon={isPaused ? Play : Pause}
          label={isPaused ? "Resume" : "Pause"}
          variant="solid"
          size="xl"
          isIconFilled
          onPress={isPaused ? resumeRun : pauseRun}
        />
        <RunButton icon={SkipForward} label="Next piece" onPress={() => setIsPickerOpen(true)} />
      </Row>
      <PiecePickerSheet
        title="Next piece"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={startNextPiece}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", gap: spacing.xxs },
  disc: { height: discSizes.xl, marginBottom: spacing.xs, justifyContent: "center" },
});
