import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { controlSizes, spacing } from "@/constants/designTokens";
import { navigateBack } from "@/hooks/navigateBack";

export function BackButton({ onPress = navigateBack }: { onPress?: () => void }) {
  return (
    <PressableScale aria-label="Back" onPress={() => onPress()} style={styles.target}>
      <Icon icon={ChevronLeft} size="lg" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    width: controlSizes.touchTarget,
    height: controlSizes.touchTarget,
    marginLeft: -spacing.sm,
    paddingLeft: spacing.xs,
    justifyContent: "center",
  },
});
