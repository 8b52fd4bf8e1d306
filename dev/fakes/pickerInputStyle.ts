import type { CSSProperties } from "react";

import { colors, controlSizes, radii, spacing, textVariants } from "@/constants/designTokens";

export const PICKER_INPUT_STYLE: CSSProperties = {
  height: controlSizes.touchTarget,
  paddingInline: spacing.md,
  border: "none",
  borderRadius: radii.control,
  backgroundColor: colors.raised,
  color: colors.text,
  colorScheme: "dark",
  fontFamily: "Inter, system-ui, sans-serif",
  fontSize: textVariants.input.fontSize,
};
