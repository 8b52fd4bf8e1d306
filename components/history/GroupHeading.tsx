import { StyleSheet } from "react-native";

import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";

/** Heads a group of rows in a List. */
export function GroupHeading({ title, detail }: { title: string; detail: string }) {
  return (
    <Row gap="md" style={styles.heading}>
      <Text role="heading" variant="label" tone="faint" isFlexible>
        {title}
      </Text>
      <Text variant="caption" tone="faint">
        {detail}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
});
