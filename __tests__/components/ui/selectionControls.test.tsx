import { fireEvent, render, screen } from "@testing-library/react-native";

import { Chip } from "@/components/ui/Chip";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SwitchRow } from "@/components/ui/SwitchRow";

const TARGET_OPTIONS = [
  { value: null, label: "None" },
  { value: 20, label: "20" },
];

test("SegmentedControl checks only the option that has its value", () => {
  render(<SegmentedControl label="Target" options={TARGET_OPTIONS} value={null} onChange={jest.fn()} />);

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("None");
});

test("SegmentedControl reports the pressed option's value", () => {
  const onChange = jest.fn();
  render(<SegmentedControl label="Target" options={TARGET_OPTIONS} value={null} onChange={onChange} />);

  fireEvent.press(screen.getByRole("radio", { name: "20" }));

  expect(onChange).toHaveBeenCalledWith(20);
});

test("a Chip with isSelected is a checkbox", () => {
  render(<Chip label="Violin" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole("checkbox", { name: "Violin" })).toBeChecked();
});

test("pressing the title of a SwitchRow inverts its value", () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Accent beat 1" value onChange={onChange} />);

  fireEvent.press(screen.getByText("Accent beat 1"));

  expect(onChange).toHaveBeenCalledWith(false);
});
