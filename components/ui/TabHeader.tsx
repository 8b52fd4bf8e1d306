import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useIsNarrow } from "@/components/ui/useIsNarrow";
import { controlSizes, spacing } from "@/constants/designTokens";

type TabHeaderProps = { title: string; actions?: ReactNode };

export function TabHeader({ title, actions }: TabHeaderProps) {
  const isNarrow = useIsNarrow();

  return (
    <Row gap="md" paddingVertical="xs" style={styles.header}>
      <Text
        role="heading"
        variant={isNarrow ? "subtitle" : "title"}
        numberOfLines={2}
        isFlexible
        style={styles.title}
      >
        {title}
      </Text>
      <Row gap="sm">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: controlSizes.header, marginTop: spacing.xs },
  // Newsreader sits high in its line box.
  title: { paddingTop: spacing.xs },
});
