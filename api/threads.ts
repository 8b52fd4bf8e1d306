import { collection, doc, limit, orderBy, query, serverTimestamp, setDoc } from "firebase/firestore";

import { type Message, messageSchema, type UnsentMessage } from "@/types/message";
import type { Observer } from "@/types/observer";
import {
  createGroupContract,
  type CreateGroupInput,
  type InboxEntry,
  leaveGroupContract,
  openDirectThreadContract,
  type ReadReceipt,
  renameGroupContract,
  type RenameGroupInput,
  type Thread,
  threadSchema,
} from "@/types/thread";

import { callFunction } from "./callFunction";
import { createDocumentOnce } from "./createDocumentOnce";
import { subscribeToDocument, subscribeToQuery } from "./documents";
import { awaitRequest } from "./errors";
import { type FirebaseClients, getCurrentUid } from "./firebaseClients";
import { getReceiptReference, subscribeToInbox, subscribeToReceipt } from "./inbox";

/** `sentAt` is null for a local write that the server has not acknowledged. */
const snapshotMessageSchema = messageSchema.extend({ sentAt: messageSchema.shape.sentAt.nullable() });

export interface MessageWindow {
  /** Oldest first, by server time. */
  messages: Message[];
  hasEarlierMessages: boolean;
}

export function createThreadsApi(firebase: FirebaseClients) {
  const { firestore } = firebase;

  return {
    subscribeToInbox: (uid: string, maxCount: number, observer: Observer<InboxEntry[]>) =>
      subscribeToInbox(firestore, uid, maxCount, observer),

    /** Fails with "permissionDenied" for a thread that does not exist or that the user is not in. */
    subscribeToThread: (threadId: string, observer: Observer<Thread | null>) =>
      subscribeToDocument(doc(firestore, "threads", threadId), threadSchema, observer),

    subscribeToReceipt: (uid: string, threadId: string, observer: Observer<ReadReceipt>) =>
      subscribeToReceipt(firestore, uid, threadId, observer),

    /** The latest `maxCount` messages. Unacknowledged ones are left out, because the outbox has them. */
    subscribeToMessages: (threadId: string, maxCount: number, observer: Observer<MessageWindow>) =>
      subscribeToQuery(
        query(
          collection(firestore, "threads", threadId, "messages"),
          orderBy("sentAt", "desc"),
          limit(maxCount),
        ),
        snapshotMessageSchema,
        {
          ...observer,
          onValue: (latest) =>
            observer.onValue({
              messages: latest
                .flatMap(({ sentAt, ...message }) => (sentAt === null ? [] : { ...message, sentAt }))
                .reverse(),
              hasEarlierMessages: latest.length === maxCount,
            }),
        },
      ),

    /** Repeating the call with the same `id` creates one message. */
    sendMessage: async ({ id, threadId, text }: UnsentMessage): Promise<void> =>
      createDocumentOnce(doc(firestore, "threads", threadId, "messages", id), {
        senderId: getCurrentUid(firebase),
        text,
        sentAt: serverTimestamp(),
      }),

    updateReceipt: async (threadId: string, fields: Partial<ReadReceipt>): Promise<void> =>
      awaitRequest(
        setDoc(getReceiptReference(firestore, getCurrentUid(firebase), threadId), fields, { merge: true }),
      ),

    openDirectThread: (userId: string) => callFunction(firebase, openDirectThreadContract, { userId }),
    createGroup: (input: CreateGroupInput) => callFunction(firebase, createGroupContract, input),
    renameGroup: (input: RenameGroupInput) => callFunction(firebase, renameGroupContract, input),
    leaveGroup: (threadId: string) => callFunction(firebase, leaveGroupContract, { threadId }),
  };
}
