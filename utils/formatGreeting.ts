import type { StreakStatus } from "@/domain/streak";
import type { LocalTime } from "@/types/common";

export function formatGreeting(streakStatus: StreakStatus, time: LocalTime): string {
  if (streakStatus === "notStarted") return "Welcome";
  if (streakStatus === "lapsed") return "Welcome back";
  if (time < "04:00" || time >= "18:00") return "Good evening";
  return time < "12:00" ? "Good morning" : "Good afternoon";
}
