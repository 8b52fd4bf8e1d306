import { listReminders } from "@/domain/reminders";

const SCHEDULE = { reminderTime: "19:00", timeZone: "Europe/Amsterdam", hasPracticedToday: false };
const MORNING = new Date("2027-02-09T07:00Z");

function listReminderTimes(overrides: Partial<Parameters<typeof listReminders>[0]>, now: Date): string[] {
  return listReminders({ ...SCHEDULE, ...overrides }, now).map(({ scheduledAt }) =>
    new Date(scheduledAt).toISOString(),
  );
}

test("the first reminder is today's when the user has not practiced", () => {
  expect(listReminderTimes({}, MORNING)[0]).toBe("2027-02-09T18:00:00.000Z");
});

test("a practiced day gets no reminder, and the next day gets exactly one", () => {
  expect(listReminderTimes({ hasPracticedToday: true }, MORNING).slice(0, 2)).toEqual([
    "2027-02-10T18:00:00.000Z",
    "2027-02-11T18:00:00.000Z",
  ]);
});

test("a reminder time that has passed is not scheduled", () => {
  expect(listReminderTimes({}, new Date("2027-02-09T18:00Z"))[0]).toBe("2027-02-10T18:00:00.000Z");
});

test.each([true, false])("14 reminders are scheduled when hasPracticedToday is %s", (hasPracticedToday) => {
  expect(listReminderTimes({ hasPracticedToday }, MORNING)).toHaveLength(14);
});

test("reminders keep their wall-clock time across a daylight-saving change", () => {
  expect(listReminderTimes({}, new Date("2027-03-27T07:00Z")).slice(0, 2)).toEqual([
    "2027-03-27T18:00:00.000Z",
    "2027-03-28T17:00:00.000Z",
  ]);
});

test("nothing is scheduled without a reminder time", () => {
  expect(listReminderTimes({ reminderTime: null }, MORNING)).toEqual([]);
});
