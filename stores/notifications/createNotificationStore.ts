import { createStore } from "zustand/vanilla";

import { createDerivedStore, type ReadonlyStore } from "@/stores/readonlyStore";
import type { StoreContext } from "@/stores/storeContext";
import type { TimerStore } from "@/stores/timer/createTimerStore";
import type { Unsubscribe } from "@/types/common";
import type { NotificationPermission } from "@/types/notification";
import { logRejection } from "@/utils/logRejection";

import { startPushTokenSync } from "./pushTokenSync";
import { startReminderSync } from "./reminderSync";

/** Keeps the reminders and the push token in step with the system permission and the user's data. */
export async function createNotificationStore(context: StoreContext & { timer: TimerStore }) {
  const { pushGateway, appState } = context.services.device;
  const initialPermission = await pushGateway.getPermission();
  const permission = createStore<NotificationPermission>(() => initialPermission);
  const isTimerRunning = createDerivedStore(
    [context.timer],
    () => context.timer.getState().run?.paused === false,
  );
  const readonlyPermission: ReadonlyStore<NotificationPermission> = permission;
  const syncReminders = startReminderSync(context, permission, isTimerRunning);
  const { syncToken, unregisterToken } = startPushTokenSync(context, permission);
  const suppressedPaths = new Set<string | null>();

  // The permission, the date and the token can all change while the app is in the background.
  async function refreshState(): Promise<void> {
    permission.setState(await pushGateway.getPermission(), true);
    await Promise.all([syncReminders(), syncToken()]);
  }

  context.onDispose(
    appState.subscribe((isForeground) => {
      if (isForeground) logRejection(refreshState(), "refreshing the notification permission");
    }),
  );
  context.onDispose(
    pushGateway.onReceive((path) => ({
      showsBanner: !isTimerRunning.getState() && !suppressedPaths.has(path),
    })),
  );

  return {
    permission: readonlyPermission,

    /** Shows the system prompt if it can. Resolves to whether notifications are allowed. */
    async requestPermission(): Promise<boolean> {
      permission.setState(await pushGateway.requestPermission(), true);
      return permission.getState() === "granted";
    },

    /** Until the returned function is called, a notification that opens `path` shows no banner. */
    suppressBanners(path: string): Unsubscribe {
      suppressedPaths.add(path);
      return () => void suppressedPaths.delete(path);
    },

    unregisterToken,
  };
}
