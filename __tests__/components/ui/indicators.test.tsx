import { render, screen } from "@testing-library/react-native";

import { Avatar } from "@/components/ui/Avatar";
import { CountBadge } from "@/components/ui/CountBadge";
import { ProgressRing } from "@/components/ui/ProgressRing";

test.each([
  [" élise", "É"],
  ["👩🏽‍🎤 Maya", "👩🏽‍🎤"],
])("Avatar shows the first grapheme of %p", (name, expectedInitial) => {
  render(<Avatar id="user" name={name} />);

  expect(screen.getByText(expectedInitial, { includeHiddenElements: true })).toBeOnTheScreen();
});

test("CountBadge renders nothing for 0", () => {
  render(<CountBadge count={0} />);

  expect(screen.toJSON()).toBeNull();
});

test("CountBadge abbreviates a count over 99", () => {
  render(<CountBadge count={100} />);

  expect(screen.getByText("99+")).toBeOnTheScreen();
});

test.each([
  [0.6, 60],
  [1.5, 100],
  [NaN, 0],
])("ProgressRing reports progress %p as %p percent", (progress, expectedPercent) => {
  render(<ProgressRing label="Daily goal" size={100} progress={progress} />);

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: expectedPercent });
});
