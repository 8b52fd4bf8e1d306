import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BackButton } from "@/components/ui/BackButton";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { controlSizes, spacing } from "@/constants/designTokens";

type StackHeaderProps = {
  title?: string;
  subtitle?: string | null;
  /** An IconButton or a text Button at the right edge. */
  action?: ReactNode;
};

export function StackHeader({ title, subtitle, action }: StackHeaderProps) {
  // The left side takes the action's width, which keeps the title centered.
  const [sideWidth, setSideWidth] = useState<number>(controlSizes.touchTarget);

  return (
    <Row gap="sm" style={styles.header}>
      <View style={{ width: sideWidth }}>
        <BackButton />
      </View>
      <Column isFlexible>
        {title ? (
          <Text role="heading" variant="header" align="center" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone="muted" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row
        justify="end"
        style={styles.action}
        onLayout={(event) => setSideWidth(event.nativeEvent.layout.width)}
      >
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: controlSizes.header, marginTop: spacing.xs },
  action: { minWidth: controlSizes.touchTarget },
});
