import { Platform, Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import { MAX_FONT_SCALE, textVariants, tones, type TextVariant, type Tone } from "@/constants/designTokens";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  align?: "left" | "center" | "right";
  /** Takes the remaining width of a Row. */
  isFlexible?: boolean;
};

export function Text({ variant = "body", tone = "default", align, isFlexible, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.text,
        textVariants[variant],
        { color: tones[tone], textAlign: align },
        props.adjustsFontSizeToFit && Platform.OS === "ios" && styles.naturalLineHeight,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Without flexShrink, long text overflows a Row instead of wrapping.
  text: { flexShrink: 1 },
  // iOS does not scale a lineHeight with the font, so in a frame that rounding has left shorter, the text shrinks to 4 points.
  naturalLineHeight: { lineHeight: undefined },
  flexible: { flex: 1 },
});
