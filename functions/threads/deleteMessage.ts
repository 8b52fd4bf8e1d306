import type { FunctionDependencies } from "@/functions/shared/dependencies";

import { getMessageReference, rebuildRecentMessages } from "./threadDocuments";

/** Also takes the message out of the thread's preview and unread counts. A missing message is not an error. */
export function deleteMessage(
  { firestore }: FunctionDependencies,
  threadId: string,
  messageId: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    await rebuildRecentMessages(firestore, transaction, threadId, ({ id }) => id === messageId);
    transaction.delete(getMessageReference(firestore, threadId, messageId));
  });
}
