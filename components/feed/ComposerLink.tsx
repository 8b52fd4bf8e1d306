import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { Text } from "@/components/ui/Text";
import { borderWidths, colors, controlSizes, radii, spacing } from "@/constants/designTokens";

/** Looks like a text field, and opens the composer. */
export function ComposerLink() {
  return (
    <PressableScale
      aria-label="Share a small win"
      onPress={() => router.push("/posts/new")}
      style={styles.field}
    >
      <Icon icon={Sparkles} />
      <Text variant="input" tone="faint">
        Share a small win…
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: controlSizes.field,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});
