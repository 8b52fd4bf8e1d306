import type { ViewProps, ViewStyle } from "react-native";

import { spacing, type Spacing } from "@/constants/designTokens";

const ALIGNMENTS = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  stretch: "stretch",
  baseline: "baseline",
} as const;

const JUSTIFICATIONS = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  between: "space-between",
  around: "space-around",
} as const;

type FlexOptions = {
  gap?: Spacing;
  align?: keyof typeof ALIGNMENTS;
  justify?: keyof typeof JUSTIFICATIONS;
  paddingVertical?: Spacing;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
};

export type FlexProps = ViewProps & FlexOptions;

export function getFlexStyle({
  gap = "none",
  align = "stretch",
  justify = "start",
  paddingVertical,
}: Omit<FlexOptions, "isFlexible">): ViewStyle {
  return {
    gap: spacing[gap],
    alignItems: ALIGNMENTS[align],
    justifyContent: JUSTIFICATIONS[justify],
    paddingVertical: paddingVertical && spacing[paddingVertical],
  };
}
