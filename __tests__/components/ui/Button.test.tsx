import { render, screen, userEvent } from "@testing-library/react-native";

import { Button } from "@/components/ui/Button";

test("a press calls onPress without the event", async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each(["isLoading", "isDisabled"])("a press is ignored while %s", async (propName) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress).not.toHaveBeenCalled();
});

test("a loading button is reported as busy", () => {
  render(<Button label="Save" onPress={jest.fn()} isLoading />);

  expect(screen.getByRole("button", { name: "Save" })).toBeBusy();
});
