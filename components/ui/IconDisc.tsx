import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import {
  borderWidths,
  colors,
  discSizes,
  radii,
  type DiscSize,
  type IconSize,
  type Tone,
} from "@/constants/designTokens";

const ICON_SIZES: Record<DiscSize, IconSize> = { sm: "sm", md: "md", lg: "lg", xl: "xl" };

export type IconDiscProps = {
  icon: LucideIcon;
  variant?: "plain" | "framed" | "disc" | "solid";
  size?: DiscSize;
  tone?: Tone;
  isIconFilled?: boolean;
};

export function IconDisc({
  icon,
  variant = "disc",
  size = "md",
  tone = variant === "solid" ? "onAccent" : "accent",
  isIconFilled,
}: IconDiscProps) {
  return (
    <View style={[styles.base, styles[variant], { width: discSizes[size], height: discSizes[size] }]}>
      <Icon icon={icon} size={ICON_SIZES[size]} tone={tone} isFilled={isIconFilled} />
    </View>
  );
}

const styles = StyleSheet.create({
  base: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: borderWidths.thin,
  },
  plain: { borderWidth: 0 },
  framed: { backgroundColor: colors.card, borderColor: colors.divider, borderRadius: radii.control },
  disc: { backgroundColor: colors.accentFill, borderColor: colors.featuredBorder },
  solid: { backgroundColor: colors.accent, borderColor: colors.accent },
});
