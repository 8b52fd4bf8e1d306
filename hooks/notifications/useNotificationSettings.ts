import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";
import { useSettings } from "@/hooks/usePracticeLog";
import type { LocalTime } from "@/types/common";
import type { NotificationKind, Settings } from "@/types/settings";

/** Without the system permission every toggle reads as off, and turning one on requests the permission. */
export function useNotificationSettings() {
  const { device } = useServices();
  const { notifications, practiceLog } = useStores();
  const settings = useSettings();
  const permission = useStore(notifications.permission);
  const isAllowed = permission === "granted";

  const { mutate: updateSettings } = useAction(async (changes: Partial<Settings>) => {
    if (await notifications.requestPermission()) await practiceLog.updateSettings(changes);
  });
  const { mutate: requestPermission } = useAction(notifications.requestPermission);
  const { mutate: openSystemSettings } = useAction(() => device.openSettings());

  return {
    permission,
    reminderTime: isAllowed ? settings.reminderTime : null,
    isKindEnabled: (kind: NotificationKind) => isAllowed && settings.notifications[kind],
    setReminderTime: (reminderTime: LocalTime | null) => updateSettings({ reminderTime }),
    setKindEnabled: (kind: NotificationKind, isEnabled: boolean) =>
      updateSettings({ notifications: { ...settings.notifications, [kind]: isEnabled } }),
    requestPermission: () => requestPermission(),
    openSystemSettings: () => openSystemSettings(),
  };
}
