import { getBadgeMetrics, listEarnedBadges } from "@/domain/badges";
import { listDates } from "@/domain/calendar";
import { summarizePractice } from "@/domain/practiceSummary";

function listEarnedCodes({ dayCount = 0, daySec = 60, winCount = 0, roomsJoinedCount = 0, recorded = {} }) {
  const secondsByDate = Object.fromEntries(listDates("2027-01-01", dayCount).map((date) => [date, daySec]));
  const metrics = getBadgeMetrics(summarizePractice(secondsByDate, "2028-12-31"), {
    winCount,
    roomsJoinedCount,
  });
  return listEarnedBadges(metrics, recorded).map((badge) => badge.code);
}

test("one minute earns only the first-session badge", () => {
  expect(listEarnedCodes({ dayCount: 1 })).toEqual(["firstSession"]);
});

test.each([
  ["streak7", { dayCount: 6 }, { dayCount: 7 }],
  ["streak30", { dayCount: 29 }, { dayCount: 30 }],
  ["streak100", { dayCount: 99 }, { dayCount: 100 }],
  ["hours10", { dayCount: 10, daySec: 3599 }, { dayCount: 10, daySec: 3600 }],
  ["hours100", { dayCount: 100, daySec: 3599 }, { dayCount: 100, daySec: 3600 }],
  ["rooms5", { roomsJoinedCount: 4 }, { roomsJoinedCount: 5 }],
  ["firstWin", { winCount: 0 }, { winCount: 1 }],
])("%s is earned at its threshold and not before", (code, below, reached) => {
  expect(listEarnedCodes(below)).not.toContain(code);
  expect(listEarnedCodes(reached)).toContain(code);
});

test("a recorded badge stays after its sessions are deleted", () => {
  expect(listEarnedCodes({ recorded: { streak7: 1 } })).toEqual(["streak7"]);
});
