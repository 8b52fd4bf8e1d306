import type { DateFieldProps, DatePicker } from "@/device/datePicker";

import { PICKER_INPUT_STYLE } from "./pickerInputStyle";

function BrowserDateField({ label, value, minDate, maxDate, onChange }: DateFieldProps) {
  return (
    <input
      type="date"
      required
      aria-label={label}
      value={value}
      min={minDate}
      max={maxDate}
      // min and max limit the calendar, but not typed text.
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={PICKER_INPUT_STYLE}
    />
  );
}

/** The native picker renders nothing in a browser. */
export const browserDatePicker: DatePicker = { DateField: BrowserDateField };
