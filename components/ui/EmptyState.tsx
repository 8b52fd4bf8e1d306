import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";

import type { Action } from "@/components/ui/action";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { IconDisc } from "@/components/ui/IconDisc";
import { Text } from "@/components/ui/Text";
import { controlSizes, spacing } from "@/constants/designTokens";

type EmptyStateProps = {
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: Action;
  /** A dashed card for one section of a screen, instead of a message centered in the remaining space. */
  isCompact?: boolean;
};

export function EmptyState({ icon, title, message, action, isCompact }: EmptyStateProps) {
  const content = (
    <>
      {isCompact ? <Icon icon={icon} size="lg" tone="muted" /> : <IconDisc icon={icon} size="xl" />}
      <Column gap="xs" style={styles.text}>
        {title ? (
          <Text role="heading" variant={isCompact ? "bodyStrong" : "cardTitle"} align="center">
            {title}
          </Text>
        ) : null}
        <Text variant={isCompact ? "supporting" : "body"} tone="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button variant="solid" {...action} />}
    </>
  );

  return isCompact ? (
    <Card variant="dashed" gap="sm" style={styles.compact}>
      {content}
    </Card>
  ) : (
    <Column gap="lg" align="center" justify="center" paddingVertical="huge" style={styles.centered}>
      {content}
    </Column>
  );
}

const styles = StyleSheet.create({
  compact: { alignItems: "center" },
  centered: { flexGrow: 1, paddingHorizontal: spacing.lg },
  text: { maxWidth: controlSizes.messageMaxWidth },
});
