import { millisecondsInMinute } from "date-fns/constants";

import { useServices } from "@/context/ServicesContext";
import { listWeekDates, toLocalDate, toLocalTime } from "@/domain/calendar";
import { getDaySec } from "@/domain/practiceTotals";
import { getDisplayedStreakCount, getStreakStatus } from "@/domain/streak";
import { useNow } from "@/hooks/useNow";
import { usePracticeSummary, usePracticeTotals, useSettings } from "@/hooks/usePracticeLog";

export function useTodayProgress() {
  const { device } = useServices();
  const { timeZone, dailyGoalMin, reminderTime } = useSettings();
  const now = useNow(millisecondsInMinute);
  const today = toLocalDate(now, timeZone);
  const time = toLocalTime(now, timeZone);
  const totals = usePracticeTotals();
  const { streak } = usePracticeSummary(today);

  return {
    today,
    time,
    todaySec: getDaySec(totals, today),
    dailyGoalMin,
    streakCount: getDisplayedStreakCount(streak, today),
    longestStreakCount: streak.longest,
    streakStatus: getStreakStatus(streak, { today, time, reminderTime }),
    weekDays: listWeekDates(today, device.locale.getFirstWeekday()).map((date) => ({
      date,
      durationSec: getDaySec(totals, date),
    })),
  };
}

export type TodayProgress = ReturnType<typeof useTodayProgress>;
