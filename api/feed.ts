import { collection, documentId, limit, orderBy, query, startAfter } from "firebase/firestore";

import { PAGE_SIZE } from "@/types/common";
import { type FeedItem, type FeedPage, type FeedPointer, feedPointerSchema } from "@/types/feed";
import type { Observer } from "@/types/observer";
import { type PracticingNow, type RunStatus, updatePracticingNowContract } from "@/types/practicingNow";
import type { Profile } from "@/types/profile";

import { callFunction } from "./callFunction";
import { fetchDocuments, subscribeToQuery } from "./documents";
import type { FirebaseClients } from "./firebaseClients";
import { fetchPost } from "./posts";
import { subscribeToPracticingBuddies } from "./practicingBuddies";

export function createFeedApi(firebase: FirebaseClients) {
  const { firestore } = firebase;

  function queryPointers(uid: string) {
    return query(
      collection(firestore, "users", uid, "feed"),
      orderBy("createdAt", "desc"),
      orderBy(documentId(), "desc"),
    );
  }

  async function resolvePointer(pointer: FeedPointer, authors: readonly Profile[]): Promise<FeedItem[]> {
    const { id, kind, createdAt } = pointer;
    const author = authors.find((profile) => profile.id === pointer.authorId);
    if (author === undefined) return [];
    if (kind === "newBuddy") return [{ id, kind, createdAt, author }];
    const post = await fetchPost(firestore, id);
    return post === null ? [] : [{ id, kind, createdAt, author, post }];
  }

  return {
    /**
     * `authors` are the user and their buddies, whose profiles the app already holds. A page leaves out every post
     * that the user may not read, so it can be empty although `nextCursor` is not null.
     */
    async fetchPage(uid: string, authors: readonly Profile[], cursor: FeedPointer | null): Promise<FeedPage> {
      const start = cursor === null ? [] : [startAfter(cursor.createdAt, cursor.id)];
      const pointers = await fetchDocuments(
        query(queryPointers(uid), ...start, limit(PAGE_SIZE)),
        feedPointerSchema,
      );
      const items = await Promise.all(pointers.map((pointer) => resolvePointer(pointer, authors)));
      return {
        items: items.flat(),
        newestCreatedAt: pointers[0]?.createdAt ?? 0,
        nextCursor: pointers[PAGE_SIZE - 1] ?? null,
      };
    },

    /** Reports a list with the newest pointer, or an empty one. */
    subscribeToNewestPointer: (uid: string, observer: Observer<FeedPointer[]>) =>
      subscribeToQuery(query(queryPointers(uid), limit(1)), feedPointerSchema, observer),

    subscribeToPracticingBuddies: (uid: string, observer: Observer<PracticingNow[]>) =>
      subscribeToPracticingBuddies(firestore, uid, observer),

    /** Null means that the timer has stopped. */
    updatePracticingNow: (run: RunStatus | null) =>
      callFunction(firebase, updatePracticingNowContract, { run }),
  };
}
