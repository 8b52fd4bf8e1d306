import { setTimeout as sleep } from "node:timers/promises";

import type { Firestore } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";

import type { FunctionDependencies, PushSender } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { accountSchema } from "@/types/account";
import type { NotificationContent } from "@/types/notification";
import { type NotificationKind, settingsSchema } from "@/types/settings";

import { fetchPushTokens } from "./pushTokens";

const RETRY_DELAYS_MS = [250, 1000];

/** APNs and FCM refuse a payload over 4 KB, and a code point takes up to 4 bytes. */
const MAX_TEXT_CODE_POINTS = 240;

interface Notification extends NotificationContent {
  /** The user whom the notification is about. A block between sender and recipient suppresses it. */
  senderId: string;
  kind: NotificationKind;
}

type NotifyDependencies = Pick<FunctionDependencies, "firestore" | "pushSender">;

function truncateText(text: string): string {
  const codePoints = [...text];
  return codePoints.length <= MAX_TEXT_CODE_POINTS
    ? text
    : `${codePoints.slice(0, MAX_TEXT_CODE_POINTS - 1).join("")}…`;
}

async function sendWithRetries(
  pushSender: PushSender,
  token: string,
  notification: Notification,
): Promise<void> {
  const { kind, title, body, path } = notification;
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await pushSender.send(token, truncateText(title), truncateText(body), { kind, path });
    } catch (error) {
      const retryDelayMs = RETRY_DELAYS_MS[retryCount];
      if (retryDelayMs === undefined) {
        return warn(`Dropped a ${kind} notification after ${retryCount} retries: ${String(error)}`);
      }
      await sleep(retryDelayMs);
    }
  }
}

async function filterRecipients(
  firestore: Firestore,
  userIds: string[],
  { senderId, kind }: Notification,
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const [accountSnapshots, settingsSnapshots] = await Promise.all([
    firestore.getAll(...userIds.map((uid) => firestore.doc(`accounts/${uid}`))),
    firestore.getAll(...userIds.map((uid) => firestore.doc(`users/${uid}`))),
  ]);
  return userIds.filter((_, index) => {
    const account = parseOptionalDocument(accountSnapshots[index], accountSchema);
    const settings = parseOptionalDocument(settingsSnapshots[index], settingsSchema);
    return (
      account?.status === "active" &&
      !account.hiddenUserIds.includes(senderId) &&
      settings?.notifications[kind] === true
    );
  });
}

/**
 * Sends to every device of each recipient who is active, has `kind` turned on and has no block with the
 * sender. A failed send is retried twice and then dropped, so it never makes the calling trigger run again.
 * It does not deduplicate: call it after the write that makes the caller idempotent.
 */
export async function notifyUsers(
  { firestore, pushSender }: NotifyDependencies,
  { recipientIds, ...notification }: Notification & { recipientIds: string[] },
): Promise<void> {
  const pushTokens = await fetchPushTokens(firestore, [...new Set(recipientIds)]);
  const tokenOwnerIds = [...new Set(pushTokens.map(({ userId }) => userId))];
  const allowedIds = new Set(await filterRecipients(firestore, tokenOwnerIds, notification));
  await Promise.all(
    pushTokens
      .filter(({ userId }) => allowedIds.has(userId))
      .map(({ token }) => sendWithRetries(pushSender, token, notification)),
  );
}

export function notifyUser(
  dependencies: NotifyDependencies,
  { recipientId, ...notification }: Notification & { recipientId: string },
): Promise<void> {
  return notifyUsers(dependencies, { ...notification, recipientIds: [recipientId] });
}
