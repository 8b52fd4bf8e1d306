import { getCalendars } from "expo-localization";

import type { Weekday } from "@/domain/calendar";

const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];
const MONDAY: Weekday = 1;

export interface Locale {
  /** The device's current IANA zone name. Intl may not accept it; Hermes also caches its own zone at launch. */
  getTimeZone(): string;
  getFirstWeekday(): Weekday;
}

export const locale: Locale = {
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",

  getFirstWeekday() {
    // expo-localization numbers the days from 1, for Sunday.
    const { firstWeekday } = getCalendars()[0];
    return WEEKDAYS.find((weekday) => weekday + 1 === firstWeekday) ?? MONDAY;
  },
};
