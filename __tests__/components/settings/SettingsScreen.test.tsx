import { screen } from "expo-router/testing-library";

import { createSession, createSettings } from "@/__tests__/support/app";
import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { SettingsScreen } from "@/components/settings/SettingsScreen";

test.each([
  ["Appear in Discover", "switch", { isDiscoverable: false }],
  ["Share my practice", "switch", { sharesActivity: false }],
  ["Increase daily goal", "button", { dailyGoalMin: 25 }],
])("%s changes its setting, offline too", async (name, role, expectedChange) => {
  const { stores } = await renderScreen(<SettingsScreen />, { isOnline: false });

  await pressControl(role, name);

  expect(stores.practiceLog.settings.getState()).toEqual(createSettings(expectedChange));
});

test("the reminder reads as off without the notification permission", async () => {
  await renderScreen(<SettingsScreen />, { server: { settings: createSettings({ reminderTime: "19:00" }) } });

  expect(screen.getByText("Daily reminder is off")).toBeOnTheScreen();
});

test("Passkeys is hidden without support", async () => {
  await renderScreen(<SettingsScreen />);

  expect(screen.queryByText("Passkeys")).toBeNull();
});

test("without a mail app the support address is shown", async () => {
  await renderScreen(<SettingsScreen />, {
    device: { openUrl: () => Promise.reject(new Error("no handler")) },
  });

  await pressControl("button", /Contact support/);

  expect(screen.getByText(/Write to support@example.test/)).toBeOnTheScreen();
});

test("sign-out warns about unsynced data", async () => {
  const { stores } = await renderScreen(<SettingsScreen />, { isOnline: false });
  await stores.practiceLog.saveSession(createSession());

  await pressControl("button", "Sign out");

  expect(screen.getByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
});

test("sign-out pauses a running timer", async () => {
  const { stores } = await renderScreen(<SettingsScreen />, { isOnline: false });
  await stores.timer.start();
  await pressControl("button", "Sign out");

  await pressControl("button", "Sign out");

  expect(stores.timer.getState().run.paused).toBe(true);
});

test("canceling the question keeps the user signed in", async () => {
  const { services } = await renderScreen(<SettingsScreen />);
  await pressControl("button", "Sign out");

  await pressControl("button", "Cancel");

  expect(services.api.auth.signOut).not.toHaveBeenCalled();
});
