import type { ReactNode } from "react";

import { MonthChart } from "@/components/charts/MonthChart";
import { WeekChart } from "@/components/charts/WeekChart";
import { Row } from "@/components/ui/Row";
import { StatTile } from "@/components/ui/StatTile";
import { useServices } from "@/context/ServicesContext";
import { listWeekDates } from "@/domain/calendar";
import { type GetDaySec, sumDaysSec } from "@/domain/period";
import { getDisplayedStreakCount } from "@/domain/streak";
import type { LocalDate } from "@/types/common";
import type { PracticeSummary } from "@/types/userStats";
import { formatCount, toWholeMinutes } from "@/utils/formatDuration";

type PracticeOverviewProps = {
  summary: PracticeSummary;
  today: LocalDate;
  getDaySec: GetDaySec;
  /** The charts page back to this date. Null without any practice. */
  firstDate: LocalDate | null;
  /** A goal is private, so only the own profile passes it. */
  dailyGoalMin?: number | null;
  /** Shown between the tiles and the charts. */
  children?: ReactNode;
};

/** The stat tiles and charts of a profile. */
export function PracticeOverview({
  summary,
  dailyGoalMin = null,
  children,
  ...chartProps
}: PracticeOverviewProps) {
  const { today, getDaySec } = chartProps;
  const weekDates = listWeekDates(today, useServices().device.locale.getFirstWeekday());

  return (
    <>
      <Row gap="sm" hasEqualWidths>
        <StatTile
          value={formatCount(getDisplayedStreakCount(summary.streak, today))}
          label="day streak"
          tone="accent"
        />
        <StatTile
          value={formatCount(toWholeMinutes(sumDaysSec(weekDates, getDaySec)))}
          label="min this week"
        />
        <StatTile value={formatCount(toWholeMinutes(summary.totalDurationSec))} label="total minutes" />
      </Row>
      {children}
      <WeekChart {...chartProps} weekStart={weekDates[0] ?? today} />
      <MonthChart {...chartProps} dailyGoalMin={dailyGoalMin} />
    </>
  );
}
