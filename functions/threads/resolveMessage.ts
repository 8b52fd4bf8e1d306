import type { Firestore } from "firebase-admin/firestore";

import type { ResolvedTarget } from "@/functions/reports/resolvedTarget";
import { parseOptionalDocument } from "@/functions/shared/documents";
import type { Account } from "@/types/account";
import { messageSchema } from "@/types/message";

import { fetchThread, getMessageReference } from "./threadDocuments";

/** Only a member of the thread can report a message. */
export async function resolveMessage(
  firestore: Firestore,
  reporter: Account,
  threadId: string,
  messageId: string,
): Promise<ResolvedTarget> {
  const thread = await fetchThread(firestore, threadId);
  if (!thread?.memberIds.includes(reporter.id)) return null;
  const snapshot = await getMessageReference(firestore, threadId, messageId).get();
  const message = parseOptionalDocument(snapshot, messageSchema);
  return message && { authorId: message.senderId, content: message.text };
}
