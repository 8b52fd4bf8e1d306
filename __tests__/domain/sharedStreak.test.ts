import {
  activateStreak,
  createInvitation,
  getNextCheckTime,
  getRolloverTime,
  isAtRisk,
  resolveSharedStreak,
  type StreakMember,
} from "@/domain/sharedStreak";

const TOKYO = "Asia/Tokyo";
const LOS_ANGELES = "America/Los_Angeles";

const invitation = createInvitation("ana", "ben", new Date(0));
const streak = activateStreak(invitation, ["UTC"], new Date("2027-02-06T12:00Z"));

/** A member who practiced on the given days of February 2027. */
function createMember(uid: string, days: number[], fields: Partial<StreakMember> = {}): StreakMember {
  const dates = days.map((day) => `2027-02-${String(day).padStart(2, "0")}`);
  const secondsByDate = Object.fromEntries(dates.map((date) => [date, 60]));
  return { uid, timeZone: "UTC", reminderTime: null, secondsByDate, ...fields };
}

function resolveStreakAt(instant: string, anaDays: number[], benDays: number[], storedStreak = streak) {
  const members = [createMember("ana", anaDays), createMember("ben", benDays)];
  return resolveSharedStreak(storedStreak, members, new Date(instant));
}

describe("getRolloverTime", () => {
  test("resolves 2027-02-09 for Tokyo and Los Angeles at 2027-02-10T08:00Z", () => {
    expect(getRolloverTime("2027-02-09", [TOKYO, LOS_ANGELES])).toEqual(new Date("2027-02-10T08:00Z"));
  });

  test("follows a daylight-saving change", () => {
    expect(getRolloverTime("2027-03-14", [LOS_ANGELES, TOKYO])).toEqual(new Date("2027-03-15T07:00Z"));
  });

  test("refuses an empty list of zones", () => {
    expect(() => getRolloverTime("2027-02-09", [])).toThrow(RangeError);
  });
});

describe("resolveSharedStreak", () => {
  const distantMembers = [
    createMember("ana", [6, 7, 8, 9], { timeZone: TOKYO }),
    createMember("ben", [6, 7, 8, 9], { timeZone: LOS_ANGELES }),
  ];

  test.each([
    ["2027-02-10T07:59Z", 3],
    ["2027-02-10T08:00Z", 4],
  ])("at %s a streak between Tokyo and Los Angeles reads %i", (instant, expectedCount) => {
    expect(resolveSharedStreak(streak, distantMembers, new Date(instant)).current).toBe(expectedCount);
  });

  test("reports who has practiced on the open date", () => {
    const { practicedDates } = resolveStreakAt("2027-02-08T12:00Z", [6, 7, 8], [6, 7]);

    expect(practicedDates).toEqual({ ana: ["2027-02-08"], ben: [] });
  });

  test("the acceptance date cannot break the streak", () => {
    expect(resolveStreakAt("2027-02-08T00:00Z", [7], [6, 7])).toMatchObject({ status: "active", current: 1 });
  });

  test("a date that one user missed breaks the streak, which keeps its count", () => {
    expect(resolveStreakAt("2027-02-10T00:00Z", [6, 7, 8, 9], [6, 7, 9])).toMatchObject({
      status: "broken",
      current: 2,
      lastBothDate: "2027-02-07",
    });
  });

  test("a late session restores a broken streak", () => {
    const brokenStreak = resolveStreakAt("2027-02-09T00:00Z", [6, 7, 8], [6, 7]);

    expect(resolveStreakAt("2027-02-09T06:00Z", [6, 7, 8], [6, 7, 8], brokenStreak)).toMatchObject({
      status: "active",
      current: 3,
    });
  });

  test("a resolved date stays counted after a move to an earlier zone", () => {
    const resolvedStreak = resolveStreakAt("2027-02-10T01:00Z", [6, 7, 8, 9], [6, 7, 8, 9]);

    expect(resolveSharedStreak(resolvedStreak, distantMembers, new Date("2027-02-10T02:00Z")).current).toBe(
      4,
    );
  });
});

test("activateStreak starts on the later of the two users' dates", () => {
  const { startDate } = activateStreak(invitation, [LOS_ANGELES, TOKYO], new Date("2027-02-09T20:00Z"));

  expect(startDate).toBe("2027-02-10");
});

test.each([
  ["is false before 20:00 without a reminder", "2027-02-07T19:59Z", createMember("ana", []), false],
  ["is true from 20:00 without a reminder", "2027-02-07T20:00Z", createMember("ana", []), true],
  [
    "follows the reminder time",
    "2027-02-07T09:00Z",
    createMember("ana", [], { reminderTime: "09:00" }),
    true,
  ],
  ["follows the own zone", "2027-02-07T11:00Z", createMember("ana", [], { timeZone: TOKYO }), true],
  ["is false after practice", "2027-02-07T21:00Z", createMember("ana", [7]), false],
  ["is false on the acceptance date", "2027-02-06T21:00Z", createMember("ana", []), false],
])("isAtRisk %s", (_, instant, member, expected) => {
  expect(isAtRisk(streak, member, new Date(instant))).toBe(expected);
});

test.each([
  ["2027-02-09T09:00Z", "2027-02-09T11:00Z"],
  ["2027-02-09T11:00Z", "2027-02-10T04:00Z"],
  ["2027-02-10T04:00Z", "2027-02-10T08:00Z"],
])("getNextCheckTime for Tokyo and Los Angeles at %s is %s", (instant, expectedInstant) => {
  const members = [
    createMember("ana", [], { timeZone: TOKYO }),
    createMember("ben", [], { timeZone: LOS_ANGELES }),
  ];

  expect(getNextCheckTime(members, new Date(instant))).toEqual(new Date(expectedInstant));
});
