import { useEffect, useEffectEvent } from "react";
import { BackHandler, StyleSheet, View } from "react-native";

import { BackButton } from "@/components/ui/BackButton";
import { Row } from "@/components/ui/Row";
import { colors, controlSizes, radii, spacing } from "@/constants/designTokens";

const SEGMENT_HEIGHT = 3;

type OnboardingHeaderProps = { stepIndex: number; stepCount: number; onBack: () => void };

/** The steps are one route, so after the first step Android's back button also calls `onBack`. */
export function OnboardingHeader({ stepIndex, stepCount, onBack }: OnboardingHeaderProps) {
  const handleBackPress = useEffectEvent(() => {
    if (stepIndex > 0) onBack();
    return stepIndex > 0;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Row style={styles.header}>
      <BackButton onPress={onBack} />
      <Row
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        gap="sm"
        isFlexible
        hasEqualWidths
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: controlSizes.header, marginTop: spacing.xs },
  segment: { height: SEGMENT_HEIGHT, borderRadius: radii.full, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.accent },
});
