import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import type { ComponentType } from "react";
import { Platform } from "react-native";

import { colors } from "@/constants/designTokens";
import { toInstant, toLocalTime } from "@/domain/calendar";
import type { LocalTime } from "@/types/common";
import { formatTime } from "@/utils/formatDate";

import { PickerButton } from "./PickerButton";

export interface TimeFieldProps {
  /** The name for screen readers. */
  label: string;
  value: LocalTime;
  onChange: (value: LocalTime) => void;
}

export interface TimePicker {
  /** A compact control that shows `value` and opens the system's time picker. */
  TimeField: ComponentType<TimeFieldProps>;
}

// The native pickers edit an instant. A fixed date in UTC keeps daylight saving from skipping any time.
const PICKER_DATE = "2000-01-01";
const PICKER_TIME_ZONE = "UTC";

function getPickerOptions({ value, onChange }: TimeFieldProps) {
  return {
    mode: "time" as const,
    value: toInstant(PICKER_DATE, value, PICKER_TIME_ZONE),
    timeZoneName: PICKER_TIME_ZONE,
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) =>
      onChange(toLocalTime(date, PICKER_TIME_ZONE)),
  };
}

function IosTimeField(props: TimeFieldProps) {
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

function AndroidTimeField(props: TimeFieldProps) {
  function openDialog() {
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
    });
  }

  return <PickerButton label={props.label} valueText={formatTime(props.value)} onPress={openDialog} />;
}

export const timePicker: TimePicker = { TimeField: Platform.OS === "ios" ? IosTimeField : AndroidTimeField };
