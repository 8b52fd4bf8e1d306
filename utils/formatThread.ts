import { toLocalDate, toLocalTime } from "@/domain/calendar";
import type { LocalDate } from "@/types/common";
import type { Profile } from "@/types/profile";
import type { Thread } from "@/types/thread";

import { formatRelativeDate, formatTime } from "./formatDate";

/** `profile` is undefined while it loads, and null for a user who is suspended or deleted. */
export function formatMemberName(profile: Profile | null | undefined): string {
  return profile === null ? "Unavailable musician" : (profile?.displayName ?? "Musician");
}

export function formatGroupName({ name }: Thread): string {
  return name ?? "Group";
}

export function formatMessageTime(instant: number, timeZone: string): string {
  return formatTime(toLocalTime(new Date(instant), timeZone));
}

/** The time for an instant of `today`, otherwise as formatRelativeDate. */
export function formatActivityTime(instant: number, today: LocalDate, timeZone: string): string {
  const date = toLocalDate(new Date(instant), timeZone);
  return date === today ? formatMessageTime(instant, timeZone) : formatRelativeDate(date, today);
}
