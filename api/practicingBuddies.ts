import { collection, doc, type Firestore, limit, orderBy, query } from "firebase/firestore";
import { z } from "zod";

import { idSchema, type Unsubscribe } from "@/types/common";
import type { Observer } from "@/types/observer";
import { type PracticingNow, practicingNowSchema } from "@/types/practicingNow";

import { subscribeToDocument, subscribeToQuery } from "./documents";

/** Bounds the listeners, whatever the number of buddies. */
const MAX_PRACTICING_BUDDY_COUNT = 10;

const pointerSchema = z.object({ authorId: idSchema });

/** Listens to the user's pointers and to the item behind each. Reports the latest start first, expired or not. */
export function subscribeToPracticingBuddies(
  firestore: Firestore,
  uid: string,
  observer: Observer<PracticingNow[]>,
): Unsubscribe {
  const unsubscribesByAuthor = new Map<string, Unsubscribe>();
  const itemsByAuthor = new Map<string, PracticingNow>();

  function emitItems(): void {
    observer.onValue([...itemsByAuthor.values()].sort((first, second) => second.startedAt - first.startedAt));
  }

  function setItem(authorId: string, item: PracticingNow | null): void {
    if (item === null) itemsByAuthor.delete(authorId);
    else itemsByAuthor.set(authorId, item);
    emitItems();
  }

  function subscribeToItem(authorId: string): Unsubscribe {
    return subscribeToDocument(doc(firestore, "practicingNow", authorId), practicingNowSchema, {
      onValue: (item) => setItem(authorId, item),
      // The rules end the listener when the author is no longer a buddy.
      onError: (error) =>
        error.reason === "permissionDenied" ? setItem(authorId, null) : observer.onError(error),
    });
  }

  function followAuthors(authorIds: string[]): void {
    for (const [authorId, unsubscribe] of unsubscribesByAuthor) {
      if (authorIds.includes(authorId)) continue;
      unsubscribe();
      unsubscribesByAuthor.delete(authorId);
      itemsByAuthor.delete(authorId);
    }
    for (const authorId of authorIds) {
      if (!unsubscribesByAuthor.has(authorId)) unsubscribesByAuthor.set(authorId, subscribeToItem(authorId));
    }
    emitItems();
  }

  const unsubscribeFromPointers = subscribeToQuery(
    query(
      collection(firestore, "users", uid, "practicingBuddies"),
      orderBy("startedAt", "desc"),
      limit(MAX_PRACTICING_BUDDY_COUNT),
    ),
    pointerSchema,
    { ...observer, onValue: (pointers) => followAuthors(pointers.map(({ authorId }) => authorId)) },
  );

  return () => {
    unsubscribeFromPointers();
    for (const unsubscribe of unsubscribesByAuthor.values()) unsubscribe();
  };
}
