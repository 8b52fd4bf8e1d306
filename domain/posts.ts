import { millisecondsInSecond } from "date-fns/constants";

import type { LocalDate } from "@/types/common";
import type { Piece } from "@/types/piece";
import type { Post, SessionCardEntry } from "@/types/post";
import type { Session } from "@/types/session";

import { toLocalDate } from "./calendar";

/** Keeps a card readable; the time of any further pieces joins the entry without a title. */
const MAX_TITLED_ENTRY_COUNT = 6;

export function getWinId(authorId: string, uniqueId: string): string {
  return `${authorId}_win-${uniqueId}`;
}

export function getSessionCardId(authorId: string, localDate: LocalDate): string {
  return `${authorId}_session-${localDate}`;
}

/** A session card without entries is kept, with its comments, but shown to nobody. */
export function hasContent(post: Post): boolean {
  return post.kind === "win" || post.entries.length > 0;
}

/** The title that other users may see. */
export function getSharedTitle(piece: Piece | null | undefined): string | null {
  return piece?.isShownToOthers ? piece.title : null;
}

/** Whether a session is news today. A timer run that crossed midnight is, although it belongs to yesterday. */
export function isCurrentSession(session: Session, now: Date, timeZone: string): boolean {
  const today = toLocalDate(now, timeZone);
  const endedAt = new Date(session.startedAt + session.durationSec * millisecondsInSecond);
  return (
    session.localDate === today || (session.source === "timer" && toLocalDate(endedAt, timeZone) === today)
  );
}

/** One entry for each shared title, in the order of practice, and then one for all other time. */
export function listSessionCardEntries(
  sessions: readonly Session[],
  pieces: readonly Piece[],
): SessionCardEntry[] {
  const secondsByTitle = new Map<string, number>();
  let untitledSec = 0;
  for (const { pieceId, durationSec } of [...sessions].sort((a, b) => a.startedAt - b.startedAt)) {
    const title = getSharedTitle(pieces.find(({ id }) => id === pieceId));
    if (title !== null && (secondsByTitle.has(title) || secondsByTitle.size < MAX_TITLED_ENTRY_COUNT)) {
      secondsByTitle.set(title, (secondsByTitle.get(title) ?? 0) + durationSec);
    } else {
      untitledSec += durationSec;
    }
  }
  const titledEntries = [...secondsByTitle].map(([pieceTitle, durationSec]) => ({ pieceTitle, durationSec }));
  return untitledSec === 0
    ? titledEntries
    : [...titledEntries, { pieceTitle: null, durationSec: untitledSec }];
}
