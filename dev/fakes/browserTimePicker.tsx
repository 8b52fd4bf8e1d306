import type { TimePicker } from "@/device/timePicker";

export const browserTimePicker: TimePicker = {};
