import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { borderWidths, colors } from "@/constants/designTokens";

/** A rule between rows, or with `label` the heading of a day. */
export function Divider({ label }: { label?: string }) {
  if (!label) return <View style={styles.rule} />;

  return (
    <Row gap="md" paddingVertical="xs">
      <View style={styles.labelRule} />
      <Text role="heading" variant="label" tone="faint">
        {label}
      </Text>
      <View style={styles.labelRule} />
    </Row>
  );
}

const styles = StyleSheet.create({
  rule: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
  labelRule: { flex: 1, height: borderWidths.thin, backgroundColor: colors.cardBorder },
});
