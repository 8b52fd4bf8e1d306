import {
  addDaysToDate,
  countDaysBetween,
  getDayEnd,
  isSupportedTimeZone,
  listWeekDates,
  toInstant,
  toLocalDate,
  toLocalTime,
} from "@/domain/calendar";

test.each([
  ["America/Los_Angeles", "2027-02-09"],
  ["Europe/London", "2027-02-10"],
  ["Pacific/Kiritimati", "2027-02-10"],
])("toLocalDate of 2027-02-10T05:30Z in %s is %s", (timeZone, expectedDate) => {
  expect(toLocalDate(new Date("2027-02-10T05:30Z"), timeZone)).toBe(expectedDate);
});

test("toLocalTime writes the first hour of the day as 00", () => {
  expect(toLocalTime(new Date("2027-02-09T18:35Z"), "Asia/Kolkata")).toBe("00:05");
});

test("toLocalTime writes 00 where Intl reports the hour 24", () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts").mockReturnValueOnce([
    { type: "hour", value: "24" },
    { type: "minute", value: "05" },
  ]);

  expect(toLocalTime(new Date("2027-02-10T00:05Z"), "UTC")).toBe("00:05");
});

test("toInstant moves a time that daylight saving skips forward by the gap", () => {
  expect(toInstant("2027-03-28", "02:30", "Europe/Amsterdam")).toEqual(new Date("2027-03-28T01:30Z"));
});

test("toInstant takes the earlier instant of a time that occurs twice", () => {
  expect(toInstant("2027-10-31", "02:30", "Europe/Amsterdam")).toEqual(new Date("2027-10-31T00:30Z"));
});

test("getDayEnd is the clock change where daylight saving skips midnight", () => {
  expect(getDayEnd("2027-03-13", "America/Havana")).toEqual(new Date("2027-03-14T05:00Z"));
});

test("getDayEnd includes the repeated hour where clocks go back at midnight", () => {
  expect(getDayEnd("2027-04-03", "America/Santiago")).toEqual(new Date("2027-04-04T04:00Z"));
});

test("addDaysToDate reaches February 29 in a leap year", () => {
  expect(addDaysToDate("2028-03-01", -1)).toBe("2028-02-29");
});

test("countDaysBetween counts a 23-hour day as one day", () => {
  expect(countDaysBetween("2027-03-27", "2027-03-29")).toBe(2);
});

test.each([
  [0, "2027-03-07"],
  [1, "2027-03-08"],
  [6, "2027-03-06"],
])("listWeekDates with firstWeekday %i starts on %s", (firstWeekday, expectedDate) => {
  expect(listWeekDates("2027-03-10", firstWeekday)[0]).toBe(expectedDate);
});

test("isSupportedTimeZone is false for a name that Intl rejects", () => {
  expect(isSupportedTimeZone("Mars/Olympus_Mons")).toBe(false);
});
