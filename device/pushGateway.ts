import * as Notifications from "expo-notifications";
import { z } from "zod";

import type { Unsubscribe } from "@/types/common";
import { notificationDataSchema, type NotificationPermission, type Reminder } from "@/types/notification";

/** Decides how a notification is presented while the app is in the foreground. */
export type ReceiveHandler = (path: string | null) => { showsBanner: boolean };

export interface PushGateway {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<NotificationPermission>;
  /** Requests the permission and returns the APNs or FCM token, or null without the permission. */
  register(): Promise<string | null>;
  /** Removes the delivered notifications and invalidates the token on the device. */
  unregister(): Promise<void>;
  /** Replaces all scheduled reminders. */
  scheduleReminders(reminders: Reminder[]): Promise<void>;
  onReceive(handler: ReceiveHandler): Unsubscribe;
  /** Reports the path of each tapped notification, including the one that launched the app. */
  onOpen(handler: (path: string) => void): Unsubscribe;
}

const REMINDER_CHANNEL_ID = "reminders";

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function getPath({ request }: Notifications.Notification): string | null {
  return notificationDataSchema.safeParse(request.content.data).data?.path ?? null;
}

/** Android 13 shows its permission prompt only after a channel exists. On iOS this does nothing. */
async function createReminderChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: "Daily reminder",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<NotificationPermission> {
  const permission = await getPermission();
  if (permission !== "undetermined") return permission;
  await createReminderChannel();
  return toPermission(await Notifications.requestPermissionsAsync());
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createReminderChannel();
  for (const { scheduledAt, title, body, path } of reminders) {
    await Notifications.scheduleNotificationAsync({
      // Without `sound`, iOS delivers the reminder with neither a sound nor a vibration.
      content: { title, body, sound: true, data: { path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: scheduledAt,
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  }
}

export function createPushGateway(): PushGateway {
  let lastReplacement = Promise.resolve();

  return {
    getPermission,
    requestPermission,

    async register() {
      if ((await requestPermission()) !== "granted") return null;
      return z.string().parse((await Notifications.getDevicePushTokenAsync()).data);
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    scheduleReminders(reminders) {
      // Interleaved replacements would leave duplicates, so each starts after the previous one has settled.
      const startReplacement = () => replaceReminders(reminders);
      lastReplacement = lastReplacement.then(startReplacement, startReplacement);
      return lastReplacement;
    },

    onReceive(handler) {
      Notifications.setNotificationHandler({
        async handleNotification(notification) {
          const { showsBanner } = handler(getPath(notification));
          // Android presents a banner only together with a sound.
          return {
            shouldShowBanner: showsBanner,
            shouldPlaySound: showsBanner,
            shouldShowList: true,
            shouldSetBadge: false,
          };
        },
      });
      return () => Notifications.setNotificationHandler(null);
    },

    onOpen(handler) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        if (response === null) return;
        // The next subscriber, such as the next user of the phone, must not open the same path again.
        Notifications.clearLastNotificationResponse();
        const path = getPath(response.notification);
        if (path !== null) handler(path);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
