import type { LocalDate, LocalTime, SecondsByDate } from "@/types/common";
import type { SharedStreak } from "@/types/sharedStreak";

import { addDaysToDate, getDayEnd, listDates, toInstant, toLocalDate } from "./calendar";
import { DEFAULT_AT_RISK_TIME, isPracticedDay } from "./streak";

/** Time zones span 26 hours, so at most three dates have started for one user and not ended for both. */
const MAX_OPEN_DATE_COUNT = 3;

export interface StreakMember {
  uid: string;
  timeZone: string;
  reminderTime: LocalTime | null;
  secondsByDate: SecondsByDate;
}

type AcceptedSharedStreak = SharedStreak & { status: "active" | "broken"; startDate: LocalDate };

export function isAcceptedStreak(streak: SharedStreak | null): streak is AcceptedSharedStreak {
  return (streak?.status === "active" || streak?.status === "broken") && streak.startDate !== null;
}

export function getPartnerId({ userIds: [firstUid, secondUid] }: SharedStreak, uid: string): string {
  return firstUid === uid ? secondUid : firstUid;
}

/** The first instant at which `date` has ended in every zone of `timeZones`. */
export function getRolloverTime(date: LocalDate, timeZones: string[]): Date {
  if (timeZones.length === 0) throw new RangeError("timeZones must not be empty");
  return new Date(Math.max(...timeZones.map((timeZone) => getDayEnd(date, timeZone).getTime())));
}

function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

/** The earliest date that has not ended in every zone. */
function getOpenDate(timeZones: string[], now: Date): LocalDate {
  return timeZones.map((timeZone) => toLocalDate(now, timeZone)).reduce(getEarlierDate);
}

export function createInvitation(inviterId: string, inviteeId: string, now: Date): SharedStreak {
  return {
    userIds: [inviterId, inviteeId],
    inviterId,
    status: "pending",
    startDate: null,
    resolvedDate: null,
    current: 0,
    lastBothDate: null,
    practicedDates: {},
    createdAt: now.getTime(),
  };
}

/** Starts on the later of the users' dates, so no date that was already under way can break the streak. */
export function activateStreak(streak: SharedStreak, timeZones: string[], now: Date): AcceptedSharedStreak {
  const startDate = timeZones.map((timeZone) => toLocalDate(now, timeZone)).reduce(getLaterDate);
  return { ...streak, status: "active", startDate, resolvedDate: null, current: 0, lastBothDate: null };
}

function countSharedDates(startDate: LocalDate, resolvedDate: LocalDate, members: StreakMember[]) {
  let current = 0;
  let lastBothDate: LocalDate | null = null;
  for (let date = startDate; date <= resolvedDate; date = addDaysToDate(date, 1)) {
    if (members.every(({ secondsByDate }) => isPracticedDay(secondsByDate[date]))) {
      current += 1;
      lastBothDate = date;
    } else if (date !== startDate) {
      return { status: "broken" as const, current, lastBothDate };
    }
  }
  return { status: "active" as const, current, lastBothDate };
}

/** Counts again from `startDate`, so a session that syncs late restores a broken streak. */
export function resolveSharedStreak(
  streak: AcceptedSharedStreak,
  members: StreakMember[],
  now: Date,
): AcceptedSharedStreak {
  const timeZones = members.map(({ timeZone }) => timeZone);
  const lastEndedDate = addDaysToDate(getOpenDate(timeZones, now), -1);
  // A user who travels west does not reopen a date that has already counted.
  const resolvedDate = getLaterDate(lastEndedDate, streak.resolvedDate ?? lastEndedDate);
  const openDates = listDates(addDaysToDate(resolvedDate, 1), MAX_OPEN_DATE_COUNT);
  const practicedDates = Object.fromEntries(
    members.map(({ uid, secondsByDate }) => [
      uid,
      openDates.filter((date) => isPracticedDay(secondsByDate[date])),
    ]),
  );
  return {
    ...streak,
    ...countSharedDates(streak.startDate, resolvedDate, members),
    resolvedDate,
    practicedDates,
  };
}

function getAtRiskTime({ reminderTime, timeZone }: StreakMember, date: LocalDate): Date {
  return toInstant(date, reminderTime ?? DEFAULT_AT_RISK_TIME, timeZone);
}

/** Whether `member` is past their "at risk" time without practice, on a date that can break `streak`. */
export function isAtRisk(streak: AcceptedSharedStreak, member: StreakMember, now: Date): boolean {
  const today = toLocalDate(now, member.timeZone);
  return (
    streak.status === "active" &&
    today > streak.startDate &&
    !isPracticedDay(member.secondsByDate[today]) &&
    now >= getAtRiskTime(member, today)
  );
}

/** The next rollover or "at risk" time of either member, whichever comes first. */
export function getNextCheckTime(members: StreakMember[], now: Date): Date {
  const timeZones = members.map(({ timeZone }) => timeZone);
  const atRiskTimes = members.flatMap((member) =>
    listDates(toLocalDate(now, member.timeZone), 2).map((date) => getAtRiskTime(member, date)),
  );
  const times = [getRolloverTime(getOpenDate(timeZones, now), timeZones), ...atRiskTimes];
  return new Date(Math.min(...times.filter((time) => time > now).map((time) => time.getTime())));
}
