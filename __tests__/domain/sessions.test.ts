import { createSession, TEST_NOW, TEST_TODAY } from "@/__tests__/support/app/records";
import {
  applySummaryEntry,
  canCountForYesterday,
  createManualSession,
  isLoggableDate,
  isLongRun,
  moveSession,
} from "@/domain/sessions";
import { minutesFieldSchema } from "@/types/sessionForm";

const ENTRY = { localDate: TEST_TODAY, minutes: 20, pieceId: null, note: null, mood: null };
const EMPTY_SUMMARY_ENTRY = { note: null, mood: null, corrections: [] };

describe("Quick log", () => {
  test.each(["2027-03-03", TEST_TODAY])("%s is inside the window", (date) => {
    expect(isLoggableDate(date, TEST_TODAY)).toBe(true);
  });

  test.each(["2027-03-02", "2027-03-11"])("%s is outside the window", (localDate) => {
    expect(() => createManualSession("id", { ...ENTRY, localDate }, TEST_NOW, "UTC")).toThrow(
      "Quick log window",
    );
  });

  test("a log for today ends now", () => {
    expect(createManualSession("id", ENTRY, TEST_NOW, "UTC").startedAt).toBe(Date.parse("2027-03-10T11:40Z"));
  });

  test("a log for today starts no earlier than midnight in the profile's zone", () => {
    const session = createManualSession("id", { ...ENTRY, minutes: 600 }, TEST_NOW, "America/New_York");

    expect(session.startedAt).toBe(Date.parse("2027-03-10T05:00Z"));
  });

  test.each(["", " ", "0", "601", "1.5", "-5", "1e2", "ten", "9".repeat(400)])(
    "minutes case %# is refused",
    (text) => {
      expect(minutesFieldSchema.safeParse(text).error?.issues[0]?.message).toMatch("from 1 to 600");
    },
  );

  test.each([
    ["1", 1],
    [" 600 ", 600],
  ])("minutes %j are accepted", (text, expectedMinutes) => {
    expect(minutesFieldSchema.parse(text)).toBe(expectedMinutes);
  });
});

describe("moving a session", () => {
  test("a new date makes it a manual log that starts on that date", () => {
    expect(moveSession(createSession(), "2027-03-09", TEST_NOW, "UTC")).toMatchObject({
      source: "manual",
      localDate: "2027-03-09",
      startedAt: Date.parse("2027-03-09T12:00Z"),
    });
  });

  test("its own date changes nothing, even outside the window", () => {
    const session = createSession({ localDate: "2026-01-01" });

    expect(moveSession(session, "2026-01-01", TEST_NOW, "UTC")).toBe(session);
  });

  test.each([
    ["2027-03-10T02:59Z", true],
    ["2027-03-10T03:00Z", false],
  ])("a start at %s in Amsterdam can count for yesterday: %s", (instant, isExpected) => {
    const session = createSession({ startedAt: Date.parse(instant) });

    expect(canCountForYesterday(session, TEST_TODAY, "Europe/Amsterdam")).toBe(isExpected);
  });
});

describe("the summary", () => {
  test.each([
    [10_800, false],
    [10_801, true],
  ])("a run of %i seconds is long: %s", (durationSec, isExpected) => {
    expect(isLongRun(createSession({ durationSec }))).toBe(isExpected);
  });

  test("the note goes to the last session only", () => {
    const sessions = [createSession(), createSession()];

    expect(applySummaryEntry(sessions, { ...EMPTY_SUMMARY_ENTRY, note: "Slower" })).toEqual([
      { ...sessions[1], note: "Slower" },
    ]);
  });

  test("an untouched correction keeps the run's seconds", () => {
    const session = createSession({ durationSec: 12_034 });
    const corrections = [{ sessionId: session.id, minutes: 200 }];

    expect(applySummaryEntry([session], { ...EMPTY_SUMMARY_ENTRY, corrections })).toEqual([]);
  });
});
