import { addMonths } from "date-fns/addMonths";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import type { LocalDate } from "@/types/common";

import { listDates } from "./calendar";

/** The seconds practiced on `date`; 0 without a session. */
export type GetDaySec = (date: LocalDate) => number;

export function getYear(date: LocalDate): string {
  return date.slice(0, 4);
}

/** The first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return lightFormat(addMonths(parseISO(date), monthOffset), "yyyy-MM-01");
}

/** Every date of the month that contains `date`. */
export function listMonthDates(date: LocalDate): LocalDate[] {
  return listDates(getMonthStart(date), getDaysInMonth(parseISO(date)));
}

/** Charts add up seconds first and round down last, so a total never loses the days' remainders. */
export function sumDaysSec(dates: readonly LocalDate[], getDaySec: GetDaySec): number {
  return dates.reduce((totalSec, date) => totalSec + getDaySec(date), 0);
}
