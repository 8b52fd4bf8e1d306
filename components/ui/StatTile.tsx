import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { spacing, type Tone } from "@/constants/designTokens";

type StatTileProps = { value: string | number; label: string; tone?: Tone };

export function StatTile({ value, label, tone }: StatTileProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      variant="tile"
      gap="xxs"
      paddingVertical="md"
      style={styles.tile}
    >
      <Text variant="stat" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: "center", paddingHorizontal: spacing.xs },
});
