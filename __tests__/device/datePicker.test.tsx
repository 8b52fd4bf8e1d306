import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { datePicker } from "@/device/datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

function getNativePickerOptions(onChange = jest.fn()) {
  render(
    <datePicker.DateField
      label="Date"
      value="2027-03-10"
      minDate="2027-03-03"
      maxDate="2027-03-10"
      onChange={onChange}
    />,
  );
  if (Platform.OS === "ios") return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole("button"));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

test("the calendar's range includes all of its first and last dates", () => {
  expect(getNativePickerOptions()).toMatchObject({
    minimumDate: new Date("2027-03-03T00:00"),
    maximumDate: new Date("2027-03-10T23:59:59.999"),
  });
});

test("a picked date is reported as the calendar showed it", () => {
  const onChange = jest.fn();

  getNativePickerOptions(onChange).onValueChange({}, new Date("2027-03-05T23:30"));

  expect(onChange).toHaveBeenCalledWith("2027-03-05");
});
