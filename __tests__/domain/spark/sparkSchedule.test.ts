import { toLocalDate } from "@/domain/calendar";
import { countUsedSwaps, getNextSparkTime } from "@/domain/spark/sparkSchedule";

describe("getNextSparkTime", () => {
  test("is 00:05 of the next local date", () => {
    expect(getNextSparkTime(new Date("2027-02-09T03:00Z"), "Asia/Tokyo")).toEqual(
      new Date("2027-02-09T15:05Z"),
    );
  });

  test("is 01:05 on a date whose 00:05 daylight saving skips", () => {
    expect(getNextSparkTime(new Date("2027-03-13T12:00Z"), "America/Havana")).toEqual(
      new Date("2027-03-14T05:05Z"),
    );
  });

  test.each(["America/Havana", "America/Santiago", "Asia/Beirut", "Australia/Lord_Howe"])(
    "falls on each date of a year exactly once in %s",
    (timeZone) => {
      let dueTime = new Date("2026-12-31T12:00Z");
      const dates = Array.from({ length: 365 }, () => {
        dueTime = getNextSparkTime(dueTime, timeZone);
        return toLocalDate(dueTime, timeZone);
      });

      expect([new Set(dates).size, dates[0], dates.at(-1)]).toEqual([365, "2027-01-01", "2027-12-31"]);
    },
  );
});

describe("countUsedSwaps", () => {
  const account = { swapsUsedToday: 3, lastSwapDate: "2027-02-09" };

  test("restarts at 0 on the next date", () => {
    expect(countUsedSwaps(account, "2027-02-10")).toBe(0);
  });

  test("keeps the count after a move to a time zone with an earlier date", () => {
    expect(countUsedSwaps(account, "2027-02-08")).toBe(3);
  });
});
