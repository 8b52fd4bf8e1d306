import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Action } from "@/components/ui/action";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";

type SectionProps = { title: string; action?: Action; children?: ReactNode };

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row gap="md" style={action ? styles.headingWithAction : styles.heading}>
        <Text role="heading" variant="label" tone="faint" isFlexible>
          {title}
        </Text>
        {action && <Button variant="text" {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginBottom: spacing.xxs },
  // The action's 44-point target overlaps the surrounding gaps, so both headings take about the same height.
  headingWithAction: { marginVertical: -spacing.sm },
});
