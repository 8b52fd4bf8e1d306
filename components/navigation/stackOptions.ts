import { colors } from "@/constants/designTokens";

/** Screens draw their own headers. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
  // By default iOS 26 goes back on a swipe anywhere, which competes with the month chart, seek bars and tempo dial.
  fullScreenGestureEnabled: false,
};
