import { Newsreader_500Medium } from "@expo-google-fonts/newsreader/500Medium";

import { SERIF_FONT_FAMILY } from "@/constants/designTokens";

/** The argument of `useFonts`. The package root is not imported because it would bundle every weight. */
export const fonts = { [SERIF_FONT_FAMILY]: Newsreader_500Medium };
