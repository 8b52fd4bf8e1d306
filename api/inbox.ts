import {
  collection,
  doc,
  documentId,
  type Firestore,
  limit,
  orderBy,
  query,
  where,
} from "firebase/firestore";

import type { Unsubscribe } from "@/types/common";
import type { Observer } from "@/types/observer";
import {
  EMPTY_READ_RECEIPT,
  type InboxEntry,
  type ReadReceipt,
  readReceiptSchema,
  type Thread,
  threadSchema,
} from "@/types/thread";

import { subscribeToQuery } from "./documents";

export function getReceiptReference(firestore: Firestore, uid: string, threadId: string) {
  return doc(firestore, "users", uid, "threadReadReceipts", threadId);
}

/**
 * A query, not a document listener: the SDK re-dates a missing document at each snapshot, and on the emulator
 * that can outdate the first receipt, which is written while the thread's listeners attach.
 */
export function subscribeToReceipt(
  firestore: Firestore,
  uid: string,
  threadId: string,
  observer: Observer<ReadReceipt>,
): Unsubscribe {
  const receipts = getReceiptReference(firestore, uid, threadId).parent;
  return subscribeToQuery(query(receipts, where(documentId(), "==", threadId)), readReceiptSchema, {
    ...observer,
    onValue: ([receipt]) => observer.onValue(receipt ?? EMPTY_READ_RECEIPT),
  });
}

/** The `maxCount` most recently active threads, each with its receipt: two reads a thread, and no message. */
export function subscribeToInbox(
  firestore: Firestore,
  uid: string,
  maxCount: number,
  observer: Observer<InboxEntry[]>,
): Unsubscribe {
  const receipts = new Map<string, ReadReceipt>();
  const receiptSubscriptions = new Map<string, Unsubscribe>();
  let threads: Thread[] = [];

  // A thread without its receipt would show every message as unread.
  function publishWhenComplete(): void {
    const entries = threads.flatMap((thread) => {
      const receipt = receipts.get(thread.id);
      return receipt === undefined ? [] : { thread, receipt };
    });
    if (entries.length === threads.length) observer.onValue(entries);
  }

  function followReceipt(threadId: string): Unsubscribe {
    return subscribeToReceipt(firestore, uid, threadId, {
      onValue(receipt) {
        receipts.set(threadId, receipt);
        publishWhenComplete();
      },
      onError: observer.onError,
    });
  }

  const unsubscribeFromThreads = subscribeToQuery(
    query(
      collection(firestore, "threads"),
      where("memberIds", "array-contains", uid),
      orderBy("updatedAt", "desc"),
      limit(maxCount),
    ),
    threadSchema,
    {
      ...observer,
      onValue(value) {
        threads = value;
        for (const { id } of threads) {
          if (!receiptSubscriptions.has(id)) receiptSubscriptions.set(id, followReceipt(id));
        }
        publishWhenComplete();
      },
    },
  );

  return () => {
    unsubscribeFromThreads();
    for (const unsubscribe of receiptSubscriptions.values()) unsubscribe();
  };
}
