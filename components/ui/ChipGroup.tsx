import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { layout, spacing } from "@/constants/designTokens";

type ChipGroupProps = {
  label?: string;
  /** Keeps the chips on one line that scrolls to the screen's edges, instead of wrapping them. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function ChipGroup({ label, isScrollable, children }: ChipGroupProps) {
  if (!isScrollable) {
    return (
      <View role="group" aria-label={label} style={styles.wrapping}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

// A chip's touch target is 8 points taller than its pill, which spaces the rows; the margin cancels it at the edges.
const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, marginVertical: -spacing.xs },
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginVertical: -spacing.xs,
    marginHorizontal: -layout.screenPadding,
  },
  scrollContent: { gap: spacing.sm, paddingHorizontal: layout.screenPadding },
});
