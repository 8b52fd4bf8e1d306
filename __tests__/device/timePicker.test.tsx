import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { timePicker } from "@/device/timePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Renders the field and returns the options that the platform's native picker receives. */
function openPicker(onChange = jest.fn()) {
  render(<timePicker.TimeField label="Reminder time" value="19:00" onChange={onChange} />);
  if (Platform.OS === "ios") return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole("button"));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

test("the native picker starts at the field's time", () => {
  expect(openPicker()).toMatchObject({ value: new Date("2000-01-01T19:00Z"), timeZoneName: "UTC" });
});

test("a picked time is reported as HH:mm", () => {
  const onChange = jest.fn();

  openPicker(onChange).onValueChange({}, new Date("2000-01-01T00:05Z"));

  expect(onChange).toHaveBeenCalledWith("00:05");
});
