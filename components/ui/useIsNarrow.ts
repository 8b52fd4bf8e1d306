import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/designTokens";

const NARROW_WINDOW_WIDTH = 360;

/** Whether a line holds little text: on a small phone, or on any phone with large system text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < NARROW_WINDOW_WIDTH;
}
