import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { controlSizes, spacing, type TextVariant } from "@/constants/designTokens";

type ListRowProps = {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string | null;
  /** The default is no limit. */
  subtitleLineCount?: number;
  value?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it can hold controls of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** The default is true for a row with `onPress` and no `trailing`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  "aria-label"?: string;
};

export function ListRow({
  title,
  titleVariant = "bodyStrong",
  subtitle,
  subtitleLineCount,
  value,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDestructive,
  "aria-label": ariaLabel,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} tone={isDestructive ? "danger" : "accent"} />}
      {leading}
      <Column isFlexible>
        <Text variant={titleVariant} tone={isDestructive ? "danger" : "default"} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="supporting" tone="muted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text variant="supporting" tone="muted" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron && <Icon icon={ChevronRight} size="sm" tone="muted" />}
    </>
  );

  return (
    <Row gap="sm">
      {onPress ? (
        <PressableScale aria-label={ariaLabel} onPress={() => onPress()} style={styles.content}>
          {content}
        </PressableScale>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: controlSizes.field,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: "45%" },
});
