import fc from "fast-check";

import { addDaysToDate, listDates, toLocalDate } from "@/domain/calendar";
import { filterDates, summarizePractice, sumSecondsByDate } from "@/domain/practiceSummary";
import { calculateStreak, getDisplayedStreakCount, getStreakStatus } from "@/domain/streak";

function createRun(startDate, dayCount) {
  return Object.fromEntries(listDates(startDate, dayCount).map((date) => [date, 600]));
}

test("calculateStreak is empty without a practiced day", () => {
  expect(calculateStreak({})).toEqual({ current: 0, longest: 0, lastPracticeDate: null });
});

test("a day under 60 s does not count", () => {
  expect(calculateStreak({ "2027-03-01": 60, "2027-03-02": 59 }).lastPracticeDate).toBe("2027-03-01");
});

test("a gap restarts current at 1 and keeps longest", () => {
  expect(calculateStreak({ ...createRun("2027-03-01", 5), "2027-03-07": 600 })).toMatchObject({
    current: 1,
    longest: 5,
  });
});

test("a late log that fills a gap joins the two runs", () => {
  expect(
    calculateStreak({ ...createRun("2027-03-01", 2), ...createRun("2027-03-04", 2), "2027-03-03": 60 })
      .current,
  ).toBe(5);
});

test("a 23-hour day does not break the streak", () => {
  const starts = ["2027-03-27T23:30+01:00", "2027-03-28T23:30+02:00", "2027-03-29T00:10+02:00"];
  const sessions = starts.map((start) => ({
    localDate: toLocalDate(new Date(start), "Europe/Amsterdam"),
    durationSec: 600,
  }));

  expect(calculateStreak(sumSecondsByDate(sessions)).current).toBe(3);
});

test("a move from London to Los Angeles continues the streak", () => {
  const localDate = toLocalDate(new Date("2027-02-10T05:30Z"), "America/Los_Angeles");

  expect(calculateStreak({ ...createRun("2027-02-05", 4), [localDate]: 600 }).current).toBe(5);
});

test("a date after today does not count toward the streak", () => {
  expect(summarizePractice(createRun("2027-03-01", 3), "2027-03-02").streak.current).toBe(2);
});

describe("a streak of 5 that ends on Monday 2027-03-08", () => {
  const streak = calculateStreak(createRun("2027-03-04", 5));

  test.each([
    ["2027-03-08", "23:00", "19:00", 5, "practicedToday"],
    ["2027-03-09", "18:59", "19:00", 5, "pending"],
    ["2027-03-09", "23:59", "19:00", 5, "atRisk"],
    ["2027-03-09", "19:59", null, 5, "pending"],
    ["2027-03-09", "20:00", null, 5, "atRisk"],
    ["2027-03-10", "00:00", "19:00", 0, "lapsed"],
  ])(
    "on %s at %s with reminder %s shows %i, %s",
    (today, time, reminderTime, expectedCount, expectedStatus) => {
      expect(getDisplayedStreakCount(streak, today)).toBe(expectedCount);
      expect(getStreakStatus(streak, { today, time, reminderTime })).toBe(expectedStatus);
    },
  );
});

const dateArbitrary = fc
  .integer({ min: 0, max: 40 })
  .map((dayCount) => addDaysToDate("2027-03-01", dayCount));
const sessionsArbitrary = fc.array(
  fc.record({ localDate: dateArbitrary, durationSec: fc.integer({ min: 1, max: 200 }) }),
  { maxLength: 80, size: "max" },
);

test("the streak does not depend on the order in which sessions arrive", () => {
  const ordersArbitrary = sessionsArbitrary.chain((sessions) =>
    fc.tuple(fc.constant(sessions), fc.shuffledSubarray(sessions, { minLength: sessions.length })),
  );

  fc.assert(
    fc.property(ordersArbitrary, ([sessions, shuffled]) => {
      expect(calculateStreak(sumSecondsByDate(shuffled))).toEqual(
        calculateStreak(sumSecondsByDate(sessions)),
      );
    }),
    { seed: 20270111 },
  );
});

test("a summary built in two parts equals the summary of all dates", () => {
  const today = "2027-12-31";

  fc.assert(
    fc.property(sessionsArbitrary, dateArbitrary, (sessions, splitDate) => {
      const secondsByDate = sumSecondsByDate(sessions);
      const earlierSummary = summarizePractice(
        filterDates(secondsByDate, (date) => date < splitDate),
        today,
      );

      expect(
        summarizePractice(
          filterDates(secondsByDate, (date) => date >= splitDate),
          today,
          earlierSummary,
        ),
      ).toEqual(summarizePractice(secondsByDate, today));
    }),
    { seed: 20270111 },
  );
});
