import Check from "lucide-react-native/icons/check";
import Circle from "lucide-react-native/icons/circle";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { controlSizes, iconSizes, spacing } from "@/constants/designTokens";

type OptionRowProps = {
  title: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
};

export function OptionRow({
  title,
  description,
  leading,
  isSelected,
  onPress,
  role = "radio",
}: OptionRowProps) {
  return (
    <Card
      variant={isSelected ? "featured" : "plain"}
      paddingVertical="md"
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="md">
        {leading}
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {description ? (
            <Text variant="supporting" tone="muted">
              {description}
            </Text>
          ) : null}
        </View>
        <View style={styles.check}>
          {isSelected && <Icon icon={Check} />}
          {!isSelected && role === "checkbox" && <Icon icon={Circle} tone="faint" />}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: controlSizes.field, justifyContent: "center" },
  text: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  check: { width: iconSizes.md },
});
