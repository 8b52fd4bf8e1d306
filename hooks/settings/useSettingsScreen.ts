import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { useAction } from "@/hooks/useAction";
import { useOwnProfile, useSettings } from "@/hooks/usePracticeLog";

export function useSettingsScreen() {
  const { device, supportEmail } = useServices();
  const { practiceLog, connection, notifications } = useStores();
  const showToast = useToast();
  const settings = useSettings();
  const canNotify = useStore(notifications.permission) === "granted";
  const update = useAction(practiceLog.updateSettings);
  const supportMail = useMutation({
    mutationFn: () => device.openUrl(`mailto:${supportEmail}`),
    onError: () => showToast(`There’s no mail app here. Write to ${supportEmail}.`),
  });

  return {
    settings,
    profile: useOwnProfile(),
    /** Null until the server has answered. */
    email: useStore(connection, (state) => state.account?.email ?? null),
    reminderTime: canNotify ? settings.reminderTime : null,
    isPasskeySupported: device.passkeys.isSupported(),
    supportEmail,
    updateSettings: update.mutate,
    contactSupport: () => supportMail.mutate(),
  };
}
