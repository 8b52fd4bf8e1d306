import type { Message } from "@/types/message";
import { type InboxEntry, MAX_RECENT_MESSAGE_COUNT, type RecentMessage, type Thread } from "@/types/thread";

/** More than one line of a thread's row can show. */
const MAX_EXCERPT_CODE_POINTS = 100;

/** True for a message that the viewer does not see, because of a block or the viewer's own report. */
export type MessageFilter = (threadId: string, message: Pick<Message, "id" | "senderId">) => boolean;

export interface ThreadSummary {
  thread: Thread;
  preview: RecentMessage | null;
  unreadCount: number;
  isMuted: boolean;
}

export function toRecentMessage({ id, senderId, sentAt, text }: Message): RecentMessage {
  const excerpt = [...text.replace(/\s+/g, " ")].slice(0, MAX_EXCERPT_CODE_POINTS).join("");
  return { id, senderId, sentAt, excerpt };
}

/** The value of `Thread.recentMessages` for `messages` in any order. */
export function selectRecentMessages(messages: readonly RecentMessage[]): RecentMessage[] {
  const latest = [...messages]
    .sort((first, second) => first.sentAt - second.sentAt)
    .slice(-MAX_RECENT_MESSAGE_COUNT);
  const latestIdBySender = new Map(latest.map(({ senderId, id }) => [senderId, id]));
  return latest.map((message) =>
    latestIdBySender.get(message.senderId) === message.id ? message : { ...message, excerpt: null },
  );
}

/** The other user of a direct thread. Null for a group. */
export function getPartnerId({ pairUserIds }: Thread, viewerId: string): string | null {
  return pairUserIds.find((uid) => uid !== viewerId) ?? null;
}

export function isHiddenThread({ pairUserIds }: Thread, hiddenUserIds: readonly string[]): boolean {
  return pairUserIds.some((uid) => hiddenUserIds.includes(uid));
}

interface Viewer {
  uid: string;
  hiddenUserIds: readonly string[];
  isHiddenMessage: MessageFilter;
}

function summarizeThread({ thread, receipt }: InboxEntry, { uid, isHiddenMessage }: Viewer): ThreadSummary {
  const messages = thread.recentMessages.filter((message) => !isHiddenMessage(thread.id, message));
  return {
    thread,
    preview: messages.filter(({ excerpt }) => excerpt !== null).at(-1) ?? null,
    unreadCount: messages.filter(({ senderId, sentAt }) => senderId !== uid && sentAt > receipt.lastReadAt)
      .length,
    isMuted: receipt.isMuted,
  };
}

/** A hidden message does not move its thread up the list. */
function getActivityTime({ thread, preview }: ThreadSummary): number {
  return preview?.sentAt ?? thread.updatedAt;
}

/** The rows of the Messages tab, the most recently active first. A direct thread needs a message to appear. */
export function summarizeInbox(entries: readonly InboxEntry[], viewer: Viewer): ThreadSummary[] {
  return entries
    .filter(({ thread }) => thread.kind === "group" || thread.recentMessages.length > 0)
    .filter(({ thread }) => !isHiddenThread(thread, viewer.hiddenUserIds))
    .map((entry) => summarizeThread(entry, viewer))
    .sort((first, second) => getActivityTime(second) - getActivityTime(first));
}

/** Muted threads do not count toward the tab's badge. */
export function sumUnreadCounts(summaries: readonly ThreadSummary[]): number {
  return summaries.reduce((sum, { isMuted, unreadCount }) => (isMuted ? sum : sum + unreadCount), 0);
}
