import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { Text } from "@/components/ui/Text";
import { textVariants } from "@/constants/designTokens";

test("text that shrinks to fit has a fixed lineHeight only on Android", () => {
  render(<Text adjustsFontSizeToFit>Metronome</Text>);

  expect(screen.getByText("Metronome")).toHaveStyle({
    lineHeight: Platform.OS === "ios" ? undefined : textVariants.body.lineHeight,
  });
});
