import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";

import { Stepper } from "@/components/ui/Stepper";

function GoalStepper({ initialValue }: { initialValue: number }) {
  const [value, setValue] = useState(initialValue);
  return <Stepper label="Goal" unit="min" value={value} min={5} max={60} step={5} onChange={setValue} />;
}

const getIncreaseButton = () => screen.getByRole("button", { name: "Increase Goal" });

function advanceRepeats(repeatCount: number) {
  for (let index = 0; index < repeatCount; index++) act(() => jest.advanceTimersByTime(80));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a tap changes the value by one step", () => {
  render(<GoalStepper initialValue={20} />);

  fireEvent.press(getIncreaseButton());

  expect(screen.getByText("25 min")).toBeOnTheScreen();
});

test("a step is clamped to max", () => {
  render(<GoalStepper initialValue={58} />);

  fireEvent.press(getIncreaseButton());

  expect(screen.getByText("60 min")).toBeOnTheScreen();
});

test("the decrease button is disabled at min", () => {
  render(<GoalStepper initialValue={5} />);

  expect(screen.getByRole("button", { name: "Decrease Goal" })).toBeDisabled();
});

test("a long press repeats until it is released", () => {
  render(<GoalStepper initialValue={5} />);

  fireEvent(getIncreaseButton(), "longPress");
  advanceRepeats(3);
  fireEvent(getIncreaseButton(), "pressOut");
  advanceRepeats(3);

  expect(screen.getByText("25 min")).toBeOnTheScreen();
});

test("a long press that reached max does not resume after a decrease", () => {
  render(<GoalStepper initialValue={50} />);
  fireEvent(getIncreaseButton(), "longPress");
  advanceRepeats(3);

  fireEvent.press(screen.getByRole("button", { name: "Decrease Goal" }));
  advanceRepeats(3);

  expect(screen.getByText("55 min")).toBeOnTheScreen();
});
