import { useState } from "react";

import type { LocalDate } from "@/types/common";

type ChartPagerOptions = {
  unit: "week" | "month";
  /** The dates of the period that is `offset` periods after the current one. */
  listPeriodDates: (offset: number) => LocalDate[];
  /** The date of the first session. No earlier period can be opened. */
  firstDate: LocalDate | null;
};

/** The period that a chart shows, and the day selected in it. */
export function useChartPager({ unit, listPeriodDates, firstDate }: ChartPagerOptions) {
  const [offset, setOffset] = useState(0);
  const [selectedDate, selectDate] = useState<LocalDate | null>(null);
  const dates = listPeriodDates(offset);

  return {
    unit,
    offset,
    dates,
    selectedDate: dates.find((date) => date === selectedDate) ?? null,
    selectDate,
    hasPrevious: firstDate !== null && dates.every((date) => date > firstDate),
    hasNext: offset < 0,
    turnPage(direction: -1 | 1) {
      setOffset(offset + direction);
      selectDate(null);
    },
  };
}

export type ChartPager = ReturnType<typeof useChartPager>;
