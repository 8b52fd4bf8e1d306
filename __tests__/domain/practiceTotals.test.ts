import fc from "fast-check";

import { addDaysToDate } from "@/domain/calendar";
import { filterDates, summarizePractice } from "@/domain/practiceSummary";
import {
  createTotalsArchive,
  extendTotalsArchive,
  getDaySec,
  getFirstDate,
  getPracticeSummary,
} from "@/domain/practiceTotals";

const TODAY = "2027-04-10";
const OPTIONS = { seed: 3 };

const anyDate = fc.integer({ min: -30, max: 0 }).map((offset) => addDaysToDate(TODAY, offset));
const anyHistory = fc.dictionary(anyDate, fc.integer({ min: 60, max: 7200 }), { maxKeys: 25 });

/** The totals of an archive that was cached on one day and is used with the sessions of another. */
const anyCase = fc.tuple(anyHistory, anyDate, anyDate).map(([history, cachedEndDate, sessionsStartDate]) => {
  const earlier = extendTotalsArchive(createTotalsArchive(history, cachedEndDate), sessionsStartDate);
  const recentSecondsByDate = filterDates(history, (date) => date >= earlier.endDate);
  return { history, totals: { earlier, recentSecondsByDate } };
});

test("the summary does not depend on where the archive ends", () => {
  fc.assert(
    fc.property(anyCase, ({ history, totals }) => {
      expect(getPracticeSummary(totals, TODAY)).toEqual(summarizePractice(history, TODAY));
    }),
    OPTIONS,
  );
});

test("a day's seconds do not depend on where the archive ends", () => {
  fc.assert(
    fc.property(anyCase, anyDate, ({ history, totals }, date) => {
      expect(getDaySec(totals, date)).toBe(history[date] ?? 0);
    }),
    OPTIONS,
  );
});

test("the first date does not depend on where the archive ends", () => {
  fc.assert(
    fc.property(anyCase, ({ history, totals }) => {
      expect(getFirstDate(totals)).toBe(Object.keys(history).sort()[0] ?? null);
    }),
    OPTIONS,
  );
});
