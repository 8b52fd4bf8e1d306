import { isDeepStrictEqual } from "node:util";
import { millisecondsInDay } from "date-fns/constants";
import { Timestamp } from "firebase-admin/firestore";

import { getSessionCardId, isCurrentSession, listSessionCardEntries } from "@/domain/posts";
import { sumDurationSec } from "@/domain/practiceSummary";
import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { forEachDocument, parseDocument, parseOptionalDocument } from "@/functions/shared/documents";
import { fetchSettings } from "@/functions/shared/users";
import type { LocalDate } from "@/types/common";
import { sessionCardSchema, storedPostSchema } from "@/types/post";
import { sessionSchema } from "@/types/session";

import { fetchPieces } from "./fetchPieces";

/** Bounds the reads of one save. */
const MAX_CARD_SESSION_COUNT = 100;
/** A date further from now is not current in any time zone, and neither is a run that started on it. */
const MAX_CURRENT_DATE_DISTANCE_MS = 3 * millisecondsInDay;

/**
 * Recomputes the card of one date from its sessions. Only current practice creates a card or moves it to the top
 * of the feeds; a change to a past date only corrects an existing card.
 */
export function syncSessionCard(
  { firestore, clock }: FunctionDependencies,
  uid: string,
  localDate: LocalDate,
): Promise<void> {
  const reference = firestore.doc(`posts/${getSessionCardId(uid, localDate)}`);
  const sessionsQuery = firestore
    .collection(`users/${uid}/sessions`)
    .where("localDate", "==", localDate)
    .limit(MAX_CARD_SESSION_COUNT);

  return firestore.runTransaction(async (transaction) => {
    const now = clock.getNow();
    const card = parseOptionalDocument(await transaction.get(reference), storedPostSchema);
    if (card !== null && card.kind !== "session") return;
    if (card === null && Math.abs(now.getTime() - Date.parse(localDate)) > MAX_CURRENT_DATE_DISTANCE_MS)
      return;

    const [account, settings, sessionSnapshots] = await Promise.all([
      fetchAccount(firestore, uid, transaction),
      fetchSettings(firestore, uid, transaction),
      transaction.get(sessionsQuery),
    ]);
    if (isDeletedAccount(account) || settings === null) return;
    const sessions = settings.sharesActivity
      ? sessionSnapshots.docs.map((snapshot) => parseDocument(snapshot, sessionSchema))
      : [];
    const pieceIds = sessions.map(({ pieceId }) => pieceId);
    const entries = listSessionCardEntries(
      sessions,
      await fetchPieces(firestore, transaction, uid, pieceIds),
    );
    const isCurrent = sessions.some((session) => isCurrentSession(session, now, settings.timeZone));
    const createdAt = Timestamp.fromDate(now);

    if (card === null) {
      if (!isCurrent) return;
      transaction.create(reference, {
        authorId: uid,
        kind: "session",
        localDate,
        entries,
        visibility: "buddies",
        hidden: false,
        createdAt,
      });
    } else if (!isDeepStrictEqual(entries, card.entries)) {
      const hasNewPractice = isCurrent && sumDurationSec(entries) > sumDurationSec(card.entries);
      transaction.update(reference, hasNewPractice ? { entries, createdAt } : { entries });
    }
  });
}

/** Cards expire after FEED_RETENTION_DAYS, which bounds this work. */
export function syncAllSessionCards(dependencies: FunctionDependencies, uid: string): Promise<void> {
  const cards = dependencies.firestore
    .collection("posts")
    .where("authorId", "==", uid)
    .where("kind", "==", "session");
  return forEachDocument(cards, (snapshot) =>
    syncSessionCard(dependencies, uid, parseDocument(snapshot, sessionCardSchema).localDate),
  );
}
