import { z } from "zod";

const MAX_PUSH_TOKEN_LENGTH = 4096;

const pushTokenInputSchema = z.object({ token: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH) });

export const registerPushTokenContract = {
  name: "registerPushToken",
  input: pushTokenInputSchema,
  output: z.null(),
};

export const unregisterPushTokenContract = {
  name: "unregisterPushToken",
  input: pushTokenInputSchema,
  output: z.null(),
};

/** The `data` of a notification. `path` is a route of the app; the pattern excludes every external URL. */
export const notificationDataSchema = z.object({ path: z.string().regex(/^\/(?!\/)[\w\-/?=&]*$/) });

export interface NotificationContent {
  title: string;
  body: string;
  /** The route that a tap opens, such as "/buddies". */
  path: string;
}

export interface Reminder extends NotificationContent {
  scheduledAt: number;
}

/** "denied" means that the system no longer shows its prompt, so only its settings can grant the permission. */
export type NotificationPermission = "granted" | "undetermined" | "denied";
