import type { CSSProperties } from "react";

import { colors, controlSizes, radii, spacing, textVariants } from "@/constants/designTokens";
import type { TimeFieldProps, TimePicker } from "@/device/timePicker";

const INPUT_STYLE: CSSProperties = {
  height: controlSizes.touchTarget,
  paddingInline: spacing.md,
  border: "none",
  borderRadius: radii.control,
  backgroundColor: colors.raised,
  color: colors.text,
  colorScheme: "dark",
  fontFamily: "Inter, system-ui, sans-serif",
  fontSize: textVariants.input.fontSize,
};

function BrowserTimeField({ label, value, onChange }: TimeFieldProps) {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={value}
      // The value is empty while the time is incomplete.
      onChange={({ target }) => target.value !== "" && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}

/** The native picker renders nothing in a browser. */
export const browserTimePicker: TimePicker = { TimeField: BrowserTimeField };
