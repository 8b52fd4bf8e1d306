import { secondsInMinute } from "date-fns/constants";

import { type GetDaySec, getMonthStart, listMonthDates, sumDaysSec } from "@/domain/period";
import { useChartPager } from "@/hooks/charts/useChartPager";
import type { LocalDate } from "@/types/common";
import { formatDayTotal, formatMonth } from "@/utils/formatChart";
import { formatMinutes } from "@/utils/formatDuration";

import { ChartCard } from "./ChartCard";
import { GoalLegend } from "./GoalLegend";
import { LineChart } from "./LineChart";

type MonthChartProps = {
  today: LocalDate;
  firstDate: LocalDate | null;
  getDaySec: GetDaySec;
  dailyGoalMin: number | null;
};

export function MonthChart({ today, firstDate, getDaySec, dailyGoalMin }: MonthChartProps) {
  const pager = useChartPager({
    unit: "month",
    listPeriodDates: (offset) => listMonthDates(getMonthStart(today, offset)),
    firstDate,
  });
  const { offset, dates, selectedDate, selectDate } = pager;
  const elapsedDates = dates.filter((date) => date <= today);
  const title = formatMonth(getMonthStart(today, offset), today);
  const detail =
    selectedDate === null
      ? formatMinutes(sumDaysSec(elapsedDates, getDaySec))
      : formatDayTotal(selectedDate, getDaySec(selectedDate));

  return (
    <ChartCard title={title} detail={detail} pager={pager}>
      <LineChart
        label={`Daily minutes in ${title}`}
        valueText={detail}
        valuesSec={elapsedDates.map(getDaySec)}
        dayCount={dates.length}
        goalSec={dailyGoalMin === null ? null : dailyGoalMin * secondsInMinute}
        selectedIndex={selectedDate === null ? null : dates.indexOf(selectedDate)}
        onSelect={(index) => selectDate(dates[index] ?? null)}
      />
      {dailyGoalMin !== null && <GoalLegend dailyGoalMin={dailyGoalMin} />}
    </ChartCard>
  );
}
