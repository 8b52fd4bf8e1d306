import type { TimeFieldProps, TimePicker } from "@/device/timePicker";

import { PICKER_INPUT_STYLE } from "./pickerInputStyle";

function BrowserTimeField({ label, value, onChange }: TimeFieldProps) {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={value}
      // The value is empty while the time is incomplete.
      onChange={({ target }) => target.value !== "" && onChange(target.value)}
      style={PICKER_INPUT_STYLE}
    />
  );
}

/** The native picker renders nothing in a browser. */
export const browserTimePicker: TimePicker = { TimeField: BrowserTimeField };
