import { createPiece, createSession, TEST_TODAY } from "@/__tests__/support/app/records";
import { listBadgeProgress } from "@/domain/badgeProgress";
import { listHistoryRows, sortSessions } from "@/domain/history";
import { getMonthStart, listMonthDates } from "@/domain/period";
import { listPieceRows } from "@/domain/pieceList";
import { listWeekTotals } from "@/domain/pieceTrend";
import { summarizePractice } from "@/domain/practiceSummary";
import { EMPTY_USER_STATS } from "@/types/userStats";

test("getMonthStart steps back from the 31st into a shorter month", () => {
  expect(getMonthStart("2027-03-31", -1)).toBe("2027-02-01");
});

test("listMonthDates includes a leap day", () => {
  expect(listMonthDates("2028-02-10").at(-1)).toBe("2028-02-29");
});

test("listBadgeProgress puts the nearest badge after the earned ones", () => {
  const badges = listBadgeProgress(summarizePractice({ [TEST_TODAY]: 3000 }, TEST_TODAY), EMPTY_USER_STATS);

  expect(badges.slice(0, 2).map((badge) => badge.code)).toEqual(["firstSession", "fullHour"]);
});

test("listBadgeProgress keeps a recorded badge whose figure has dropped", () => {
  const stats = { ...EMPTY_USER_STATS, badges: { streak7: 5 } };

  expect(listBadgeProgress(stats, stats)[0]).toMatchObject({ code: "streak7", isEarned: true, progress: 1 });
});

test("sortSessions ranks the date above the start time", () => {
  const earlierDate = createSession({ localDate: "2027-03-09", startedAt: 2 });
  const laterDate = createSession({ localDate: "2027-03-10", startedAt: 1 });

  expect(sortSessions([earlierDate, laterDate])).toEqual([laterDate, earlierDate]);
});

test("listHistoryRows heads each date once with its total", () => {
  const rows = listHistoryRows([
    createSession(),
    createSession(),
    createSession({ localDate: "2027-03-09" }),
  ]);

  expect(rows.map((row) => row.totalSec ?? row.kind)).toEqual([1200, "session", "session", 600, "session"]);
});

test("listPieceRows lists archived pieces last", () => {
  const rows = listPieceRows(
    [createPiece({ status: "archived" }), createPiece({ status: "performing" })],
    "",
  );

  expect(rows.map((row) => row.status ?? row.kind)).toEqual(["performing", "piece", "archived", "piece"]);
});

test("listPieceRows finds a composer without accents", () => {
  const piece = createPiece({ composer: "Dvořák" });

  expect(listPieceRows([createPiece(), piece], "dvorak")).toMatchObject([{ pieceCount: 1 }, { piece }]);
});

test("listWeekTotals ends with the current week", () => {
  const weeks = listWeekTotals([createSession(), createSession({ localDate: "2027-03-07" })], TEST_TODAY, 1);

  expect(weeks.slice(-2)).toEqual([
    { startDate: "2027-03-01", durationSec: 600 },
    { startDate: "2027-03-08", durationSec: 600 },
  ]);
});
