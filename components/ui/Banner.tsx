import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";

import type { Action } from "@/components/ui/action";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { colors, radii, spacing } from "@/constants/designTokens";

const ICON_TONES = { neutral: "default", accent: "accent", danger: "danger" } as const;

type BannerProps = {
  message: string;
  icon?: LucideIcon;
  variant?: keyof typeof ICON_TONES;
  action?: Action;
};

export function Banner({ message, icon, variant = "neutral", action }: BannerProps) {
  const isError = variant === "danger";
  useAnnouncement(isError ? message : null);

  return (
    <Row role={isError ? "alert" : "status"} gap="md" style={[styles.banner, styles[variant]]}>
      {icon && <Icon icon={icon} size="sm" tone={ICON_TONES[variant]} />}
      <Text variant="supporting" isFlexible style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  neutral: { backgroundColor: colors.raised },
  accent: { backgroundColor: colors.accentFill },
  danger: { backgroundColor: colors.dangerFill },
  message: { paddingVertical: spacing.sm + spacing.xxs },
});
