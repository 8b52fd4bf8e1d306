import {
  createSession,
  createSettings,
  createTestServices,
  createTestStores,
  flushPromises,
} from "@/__tests__/support/app";
import { FakePushGateway } from "@/dev/fakes/FakePushGateway";
import { AppError } from "@/types/appError";
import type { NotificationPermission } from "@/types/notification";

const TODAY_REMINDER = "2027-03-10T19:00:00.000Z";
const TOMORROW_REMINDER = "2027-03-11T19:00:00.000Z";

async function createFixture({ permission = "granted" as NotificationPermission, isOnline = true } = {}) {
  const pushGateway = Object.assign(new FakePushGateway(), { permission });
  const pushTokens = { registerToken: jest.fn(async () => null), unregisterToken: jest.fn(async () => null) };
  const services = createTestServices({
    isOnline,
    now: new Date("2027-03-10T08:00Z"),
    server: { settings: createSettings({ reminderTime: "19:00" }) },
    api: { pushTokens },
    device: { pushGateway },
  });
  return { services, pushGateway, pushTokens, stores: await createTestStores(services) };
}

async function listReminderTimes(pushGateway: FakePushGateway): Promise<string[]> {
  await flushPromises();
  return pushGateway.reminders.map(({ scheduledAt }) => new Date(scheduledAt).toISOString());
}

describe("reminders", () => {
  test("a launch schedules today's reminder", async () => {
    const { pushGateway } = await createFixture();

    expect((await listReminderTimes(pushGateway))[0]).toBe(TODAY_REMINDER);
  });

  test("an offline session at 08:00 leaves none today and exactly one tomorrow", async () => {
    const { stores, pushGateway } = await createFixture({ isOnline: false });

    await stores.practiceLog.saveSession(createSession());

    expect((await listReminderTimes(pushGateway)).filter((time) => time < "2027-03-12")).toEqual([
      TOMORROW_REMINDER,
    ]);
  });

  test("a session from another phone removes today's reminder", async () => {
    const { services, pushGateway } = await createFixture();

    services.server.sessions.emit([createSession()]);

    expect((await listReminderTimes(pushGateway))[0]).toBe(TOMORROW_REMINDER);
  });

  test("a running timer removes today's reminder", async () => {
    const { stores, pushGateway } = await createFixture();

    await stores.timer.start();

    expect((await listReminderTimes(pushGateway))[0]).toBe(TOMORROW_REMINDER);
  });

  test("a discarded run restores today's reminder", async () => {
    const { stores, pushGateway } = await createFixture();
    await stores.timer.start();

    await stores.timer.reset();

    expect((await listReminderTimes(pushGateway))[0]).toBe(TODAY_REMINDER);
  });

  test("a time zone change moves the reminders", async () => {
    const { stores, pushGateway } = await createFixture();

    await stores.practiceLog.updateSettings({ timeZone: "Asia/Tokyo" });

    expect((await listReminderTimes(pushGateway))[0]).toBe("2027-03-10T10:00:00.000Z");
  });

  test("returning to the foreground extends the schedule to 14 days", async () => {
    const { services, pushGateway } = await createFixture();
    services.clock.now = new Date("2027-03-15T08:00Z");

    services.device.appState.emit(true);

    expect((await listReminderTimes(pushGateway)).at(-1)).toBe("2027-03-28T19:00:00.000Z");
  });

  test("an unrelated settings change does not reschedule", async () => {
    const { stores, pushGateway } = await createFixture();
    pushGateway.calls.length = 0;

    await stores.practiceLog.updateSettings({ dailyGoalMin: 45 });
    await flushPromises();

    expect(pushGateway.calls).not.toContain("scheduleReminders");
  });

  test("a denied permission schedules nothing", async () => {
    const { pushGateway } = await createFixture({ permission: "denied" });

    expect(await listReminderTimes(pushGateway)).toEqual([]);
  });

  test("sign-out cancels the reminders", async () => {
    const { stores, pushGateway } = await createFixture();

    await stores.dispose();

    expect(await listReminderTimes(pushGateway)).toEqual([]);
  });
});

describe("the push token", () => {
  test("is registered once at launch", async () => {
    const { services, pushGateway, pushTokens } = await createFixture();

    services.device.appState.emit(true);
    await flushPromises();

    expect(pushTokens.registerToken.mock.calls).toEqual([[pushGateway.token]]);
  });

  test("never causes the permission prompt", async () => {
    const { pushGateway } = await createFixture({ permission: "undetermined" });

    expect(pushGateway.calls).not.toContain("requestPermission");
  });

  test("is registered after the user allows notifications in the system settings", async () => {
    const { services, pushGateway, pushTokens } = await createFixture({ permission: "denied" });
    pushGateway.permission = "granted";

    services.device.appState.emit(true);
    await flushPromises();

    expect(pushTokens.registerToken).toHaveBeenCalledTimes(1);
  });

  test("is registered on reconnect after an offline launch", async () => {
    const { services, pushTokens } = await createFixture({ isOnline: false });

    services.setOnline(true);
    await flushPromises();

    expect(pushTokens.registerToken).toHaveBeenCalledTimes(1);
  });

  test("is unregistered on the server by unregisterToken", async () => {
    const { stores, pushGateway, pushTokens } = await createFixture();

    await stores.notifications.unregisterToken();

    expect(pushTokens.unregisterToken).toHaveBeenCalledWith(pushGateway.token);
  });

  test("does not block sign-out when the server fails", async () => {
    const { stores, pushTokens } = await createFixture();
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    pushTokens.unregisterToken.mockRejectedValue(new AppError("timeout", "request exceeded timeoutMs"));

    await expect(stores.notifications.unregisterToken()).resolves.toBeUndefined();
  });

  test("is invalidated on the device by an offline sign-out", async () => {
    const { stores, pushGateway } = await createFixture({ isOnline: false });

    await stores.dispose();

    expect(pushGateway.calls).toContain("unregister");
  });
});

describe("a notification in the foreground", () => {
  test("shows a banner while the timer is idle", async () => {
    const { pushGateway } = await createFixture();

    expect(pushGateway.receiveNotification("/feed")).toEqual({ showsBanner: true });
  });

  test("shows no banner while the timer runs", async () => {
    const { stores, pushGateway } = await createFixture();

    await stores.timer.start();

    expect(pushGateway.receiveNotification("/feed")).toEqual({ showsBanner: false });
  });
});
