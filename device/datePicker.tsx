import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ComponentType } from "react";
import { Platform } from "react-native";

import { colors } from "@/constants/designTokens";
import type { LocalDate } from "@/types/common";
import { formatDate } from "@/utils/formatDate";

import { PickerButton } from "./PickerButton";

export interface DateFieldProps {
  /** The name for screen readers. */
  label: string;
  value: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  onChange: (value: LocalDate) => void;
}

export interface DatePicker {
  /** A compact control that shows `value` and opens the system's calendar. */
  DateField: ComponentType<DateFieldProps>;
}

// The native pickers edit an instant in the device's zone, so dates are parsed and formatted in that zone.
function getPickerOptions({ value, minDate, maxDate, onChange }: DateFieldProps) {
  return {
    mode: "date" as const,
    value: parseISO(`${value}T12:00`),
    minimumDate: parseISO(minDate),
    maximumDate: endOfDay(parseISO(maxDate)),
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) =>
      onChange(lightFormat(date, "yyyy-MM-dd")),
  };
}

function IosDateField(props: DateFieldProps) {
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      accessibilityLabel={props.label}
      display="compact"
      themeVariant="dark"
      accentColor={colors.accent}
    />
  );
}

function AndroidDateField(props: DateFieldProps) {
  return (
    <PickerButton
      label={props.label}
      valueText={formatDate(props.value, { weekday: "short", month: "short", day: "numeric" })}
      onPress={() => DateTimePickerAndroid.open(getPickerOptions(props))}
    />
  );
}

export const datePicker: DatePicker = { DateField: Platform.OS === "ios" ? IosDateField : AndroidDateField };
