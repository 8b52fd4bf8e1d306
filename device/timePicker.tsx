import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import type { ComponentType } from "react";
import { Platform, Pressable, StyleSheet, Text } from "react-native";

import {
  colors,
  controlSizes,
  MAX_FONT_SCALE,
  opacities,
  radii,
  spacing,
  textVariants,
} from "@/constants/designTokens";
import { toInstant, toLocalTime } from "@/domain/calendar";
import type { LocalTime } from "@/types/common";
import { formatTime } from "@/utils/formatDate";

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

  return (
    <Pressable
      role="button"
      aria-label={`${props.label}, ${formatTime(props.value)}`}
      onPress={openDialog}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.time}>
        {formatTime(props.value)}
      </Text>
    </Pressable>
  );
}

export const timePicker: TimePicker = { TimeField: Platform.OS === "ios" ? IosTimeField : AndroidTimeField };

const styles = StyleSheet.create({
  button: {
    minHeight: controlSizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  pressed: { opacity: opacities.pressed },
  time: { ...textVariants.input, color: colors.text },
});
