import * as Notifications from "expo-notifications";

import { createPushGateway } from "@/device/pushGateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const native = jest.mocked(Notifications);

function createReminder(scheduledAt: number) {
  return { scheduledAt, title: "Title", body: "Body", path: "/" };
}

function listOpenedPaths(launchPath: string): string[] {
  const paths: string[] = [];
  native.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { path: launchPath } } } },
  });
  createPushGateway().onOpen((path) => paths.push(path));
  return paths;
}

beforeEach(() => jest.resetAllMocks());

test("register returns null when the user declines the prompt", async () => {
  native.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  native.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await createPushGateway().register()).toBeNull();
});

test("register returns the device token with the permission", async () => {
  native.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  native.getDevicePushTokenAsync.mockResolvedValue({ type: "ios", data: "device-token" });

  expect(await createPushGateway().register()).toBe("device-token");
});

test("overlapping calls of scheduleReminders leave only the last call's reminders", async () => {
  let scheduledTimes: number[] = [];
  native.cancelAllScheduledNotificationsAsync.mockImplementation(async () => void (scheduledTimes = []));
  native.scheduleNotificationAsync.mockImplementation(async ({ trigger }) =>
    String(scheduledTimes.push(trigger.date)),
  );
  const gateway = createPushGateway();

  await Promise.all([
    gateway.scheduleReminders([1, 2].map(createReminder)),
    gateway.scheduleReminders([2, 3].map(createReminder)),
  ]);

  expect(scheduledTimes).toEqual([2, 3]);
});

test("a reminder plays the default sound", async () => {
  await createPushGateway().scheduleReminders([createReminder(1)]);

  expect(native.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ content: expect.objectContaining({ sound: true }) }),
  );
});

test("onOpen reports the notification that launched the app", () => {
  expect(listOpenedPaths("/threads/maya_robin")).toEqual(["/threads/maya_robin"]);
});

test.each(["https://example.test/page", "//example.test", "tel:123"])(
  "onOpen ignores the path %s",
  (path) => {
    expect(listOpenedPaths(path)).toEqual([]);
  },
);
