import { screen } from "expo-router/testing-library";

import { createSettings } from "@/__tests__/support/app";
import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { NotificationSettingsScreen } from "@/components/settings/NotificationSettingsScreen";
import { FakePushGateway } from "@/dev/fakes/FakePushGateway";

function renderSettings(gatewayFields: Partial<FakePushGateway>, settings = {}) {
  return renderScreen(<NotificationSettingsScreen />, {
    server: { settings: createSettings(settings) },
    device: {
      pushGateway: Object.assign(new FakePushGateway(), gatewayFields),
      timePicker: { TimeField: () => null },
    },
  });
}

test("turning the reminder on and allowing the prompt schedules reminders", async () => {
  const { services } = await renderSettings({ promptResult: "granted" });

  await pressControl("switch", "Daily reminder");

  expect(services.device.pushGateway.reminders).toHaveLength(14);
});

test("declining the prompt keeps the reminder off", async () => {
  const { stores } = await renderSettings({ promptResult: "denied" });

  await pressControl("switch", "Daily reminder");

  expect(stores.practiceLog.settings.getState().reminderTime).toBeNull();
});

test("a stored reminder reads as off once the permission is denied", async () => {
  await renderSettings({ permission: "denied" }, { reminderTime: "19:00" });

  expect(screen.getByRole("switch", { name: "Daily reminder" })).not.toBeChecked();
});

test("a denied permission links to the system settings", async () => {
  const { services } = await renderSettings({ permission: "denied" });

  await pressControl("button", "Open settings");

  expect(services.device.openSettings).toHaveBeenCalled();
});

test("a toggle changes only its own kind", async () => {
  const { stores } = await renderSettings({ permission: "granted" });

  await pressControl("switch", "Messages");

  expect(stores.practiceLog.settings.getState().notifications).toEqual({
    buddyStarted: true,
    buddyRequest: true,
    message: false,
    sharedStreakAtRisk: true,
  });
});
