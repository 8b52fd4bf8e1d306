export const timePicker = {};

export type TimePicker = typeof timePicker;
