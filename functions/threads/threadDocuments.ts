import type { DocumentReference, Firestore, Transaction } from "firebase-admin/firestore";

import { selectRecentMessages, toRecentMessage } from "@/domain/threads";
import { fetchDocument, parseDocument } from "@/functions/shared/documents";
import { hashKey } from "@/functions/shared/hash";
import { type Message, messageSchema } from "@/types/message";
import { MAX_RECENT_MESSAGE_COUNT, type Thread, threadSchema } from "@/types/thread";

/** The same `key` gives the same id. The hash keeps uids out of the paths that receipts and reports store. */
export function getThreadId(key: string): string {
  return hashKey(key).slice(0, 32);
}

export function getThreadReference(firestore: Firestore, threadId: string): DocumentReference {
  return firestore.doc(`threads/${threadId}`);
}

export function getMessageReference(firestore: Firestore, threadId: string, messageId: string) {
  return firestore.doc(`threads/${threadId}/messages/${messageId}`);
}

export function getReceiptReference(firestore: Firestore, threadId: string, uid: string) {
  return firestore.doc(`users/${uid}/threadReadReceipts/${threadId}`);
}

export function fetchThread(
  firestore: Firestore,
  threadId: string,
  transaction?: Transaction,
): Promise<Thread | null> {
  return fetchDocument(getThreadReference(firestore, threadId), threadSchema, transaction);
}

/** Recomputes `recentMessages` from the stored messages, without those that the caller is about to delete. */
export async function rebuildRecentMessages(
  firestore: Firestore,
  transaction: Transaction,
  threadId: string,
  isDeleted: (message: Message) => boolean,
): Promise<void> {
  const reference = getThreadReference(firestore, threadId);
  const [thread, latest] = await Promise.all([
    transaction.get(reference),
    transaction.get(
      reference
        .collection("messages")
        .orderBy("sentAt", "desc")
        .limit(MAX_RECENT_MESSAGE_COUNT + 1),
    ),
  ]);
  if (!thread.exists) return;
  const messages = latest.docs.map((snapshot) => parseDocument(snapshot, messageSchema)).reverse();
  transaction.update(reference, {
    recentMessages: selectRecentMessages(
      messages.filter((message) => !isDeleted(message)).map(toRecentMessage),
    ),
  });
}
