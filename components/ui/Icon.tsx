import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { ICON_STROKE_WIDTH, iconSizes, tones, type IconSize, type Tone } from "@/constants/designTokens";

type IconProps = {
  icon: LucideIcon;
  size?: IconSize;
  tone?: Tone;
  isFilled?: boolean;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
};

export function Icon({ icon: Glyph, size = "md", tone = "accent", isFilled, label }: IconProps) {
  return (
    <View
      accessible={Boolean(label)}
      role={label ? "img" : undefined}
      aria-label={label}
      aria-hidden={!label}
    >
      <Glyph
        size={iconSizes[size]}
        color={tones[tone]}
        fill={isFilled ? tones[tone] : "none"}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
}
