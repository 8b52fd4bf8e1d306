import { millisecondsInMinute } from "date-fns/constants";

import type { LocalDate } from "@/types/common";
import type { Message, OutboxEntry } from "@/types/message";

import { toLocalDate } from "./calendar";

const MAX_RUN_GAP_MS = 5 * millisecondsInMinute;

/** A run is a series of one sender's messages on one date, each within MAX_RUN_GAP_MS of the previous one. */
export interface SentMessageRow {
  type: "sent";
  id: string;
  message: Message;
  /** Null unless the message is the first of its date. */
  headingDate: LocalDate | null;
  isRunStart: boolean;
  isRunEnd: boolean;
}

export type MessageRow = SentMessageRow | { type: "unsent"; id: string; entry: OutboxEntry };

type DatedMessage = { message: Message; date: LocalDate };

function isSameRun(earlier: DatedMessage | undefined, later: DatedMessage | undefined): boolean {
  return (
    earlier !== undefined &&
    later !== undefined &&
    earlier.date === later.date &&
    earlier.message.senderId === later.message.senderId &&
    later.message.sentAt - earlier.message.sentAt <= MAX_RUN_GAP_MS
  );
}

/** `messages` in the server's order, then the entries of `outbox` that are not among them. */
export function listMessageRows(
  messages: readonly Message[],
  outbox: readonly OutboxEntry[],
  timeZone: string,
): MessageRow[] {
  const dated = messages.map((message) => ({
    message,
    date: toLocalDate(new Date(message.sentAt), timeZone),
  }));
  const sentRows = dated.map((current, index): MessageRow => ({
    type: "sent",
    id: current.message.id,
    message: current.message,
    headingDate: dated[index - 1]?.date === current.date ? null : current.date,
    isRunStart: !isSameRun(dated[index - 1], current),
    isRunEnd: !isSameRun(current, dated[index + 1]),
  }));
  const unsentRows = outbox
    .filter((entry) => !messages.some(({ id }) => id === entry.id))
    .map((entry): MessageRow => ({ type: "unsent", id: entry.id, entry }));
  return [...sentRows, ...unsentRows];
}
