import type { Firestore } from "firebase-admin/firestore";

import { selectRecentMessages, toRecentMessage } from "@/domain/threads";
import { notifyUsers } from "@/functions/notifications/notifyUser";
import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { fetchProfile } from "@/functions/shared/users";
import { type Message, messageSchema } from "@/types/message";
import { readReceiptSchema, type Thread } from "@/types/thread";

import { fetchThread, getMessageReference, getReceiptReference, getThreadReference } from "./threadDocuments";

/** Null when `recentMessages` already has the message or has moved past it, as on a second delivery. */
function addToRecentMessages(firestore: Firestore, threadId: string, messageId: string) {
  return firestore.runTransaction(async (transaction) => {
    const [thread, messageSnapshot] = await Promise.all([
      fetchThread(firestore, threadId, transaction),
      transaction.get(getMessageReference(firestore, threadId, messageId)),
    ]);
    const message = parseOptionalDocument(messageSnapshot, messageSchema);
    if (thread === null || message === null) return null;
    if (thread.recentMessages.some(({ id }) => id === messageId)) return null;
    if (isDeletedAccount(await fetchAccount(firestore, message.senderId, transaction))) return null;

    const recentMessages = selectRecentMessages([...thread.recentMessages, toRecentMessage(message)]);
    if (!recentMessages.some(({ id }) => id === messageId)) return null;
    transaction.update(getThreadReference(firestore, threadId), {
      recentMessages,
      updatedAt: Math.max(thread.updatedAt, message.sentAt),
    });
    return { thread, message };
  });
}

async function listRecipientIds(firestore: Firestore, thread: Thread, senderId: string): Promise<string[]> {
  const otherIds = thread.memberIds.filter((uid) => uid !== senderId);
  if (otherIds.length === 0) return [];
  const receipts = await firestore.getAll(
    ...otherIds.map((uid) => getReceiptReference(firestore, thread.id, uid)),
  );
  return otherIds.filter((_, index) => !parseOptionalDocument(receipts[index], readReceiptSchema)?.isMuted);
}

async function notifyMembers(
  dependencies: FunctionDependencies,
  thread: Thread,
  { senderId, text }: Message,
): Promise<void> {
  const { firestore } = dependencies;
  const [recipientIds, sender] = await Promise.all([
    listRecipientIds(firestore, thread, senderId),
    fetchProfile(firestore, senderId),
  ]);
  if (sender === null) return;
  await notifyUsers(dependencies, {
    recipientIds,
    senderId,
    kind: "message",
    title: thread.name ?? sender.displayName,
    body: thread.name === null ? text : `${sender.displayName}: ${text}`,
    path: `/threads/${thread.id}`,
  });
}

/** Updates the thread's preview and unread counts, then notifies its members at most once. */
export async function deliverMessage(
  dependencies: FunctionDependencies,
  threadId: string,
  messageId: string,
): Promise<void> {
  const added = await addToRecentMessages(dependencies.firestore, threadId, messageId);
  if (added !== null) await notifyMembers(dependencies, added.thread, added.message);
}
