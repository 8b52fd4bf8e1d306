import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { colors, controlSizes, radii, spacing } from "@/constants/designTokens";

type BubbleProps = {
  text: string;
  isOwn: boolean;
  senderName?: string | null;
  /** The last bubble of a run has a corner that points to its sender's side. */
  hasTail: boolean;
};

export function Bubble({ text, isOwn, senderName, hasTail }: BubbleProps) {
  const tailStyle = isOwn ? styles.ownTail : styles.otherTail;

  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other, hasTail && tailStyle]}>
      {senderName ? (
        <Text variant="captionStrong" tone="accent" numberOfLines={1}>
          {senderName}
        </Text>
      ) : null}
      <Text selectable={isOwn}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minHeight: controlSizes.touchTarget,
    minWidth: controlSizes.touchTarget,
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.bubble,
  },
  own: { alignSelf: "flex-end", maxWidth: "82%", backgroundColor: colors.ownBubble },
  other: { backgroundColor: colors.otherBubble },
  ownTail: { borderBottomRightRadius: radii.bar },
  otherTail: { borderBottomLeftRadius: radii.bar },
});
