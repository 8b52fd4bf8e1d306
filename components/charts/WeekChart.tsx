import { addDaysToDate, DAYS_PER_WEEK, listDates } from "@/domain/calendar";
import { type GetDaySec, sumDaysSec } from "@/domain/period";
import { useChartPager } from "@/hooks/charts/useChartPager";
import type { LocalDate } from "@/types/common";
import { formatDayTotal, formatWeek } from "@/utils/formatChart";
import { formatDate } from "@/utils/formatDate";
import { formatMinutes } from "@/utils/formatDuration";

import { BarChart } from "./BarChart";
import { ChartCard } from "./ChartCard";

const TITLES_BY_OFFSET: Record<number, string> = { 0: "This week", [-1]: "Last week" };

type WeekChartProps = {
  today: LocalDate;
  /** The first date of the current week. */
  weekStart: LocalDate;
  firstDate: LocalDate | null;
  getDaySec: GetDaySec;
};

export function WeekChart({ today, weekStart, firstDate, getDaySec }: WeekChartProps) {
  const getStartDate = (offset: number) => addDaysToDate(weekStart, offset * DAYS_PER_WEEK);
  const pager = useChartPager({
    unit: "week",
    listPeriodDates: (offset) => listDates(getStartDate(offset), DAYS_PER_WEEK),
    firstDate,
  });
  const { offset, dates, selectedDate, selectDate } = pager;

  return (
    <ChartCard
      title={TITLES_BY_OFFSET[offset] ?? formatWeek(getStartDate(offset), today)}
      detail={
        selectedDate === null
          ? formatMinutes(sumDaysSec(dates, getDaySec))
          : formatDayTotal(selectedDate, getDaySec(selectedDate))
      }
      pager={pager}
    >
      <BarChart
        bars={dates.map((date) => ({
          key: date,
          label: formatDate(date, { weekday: "narrow" }),
          name: formatDate(date, { weekday: "long" }),
          durationSec: getDaySec(date),
        }))}
        highlightedKey={selectedDate ?? today}
        onSelect={(date) => selectDate(date === selectedDate ? null : date)}
      />
    </ChartCard>
  );
}
