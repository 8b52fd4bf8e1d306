import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from "firebase/firestore";
import { z } from "zod";

import {
  deletePostContract,
  getPostRecordingUrlContract,
  type Post,
  type PostReactions,
  postSchema,
  type Win,
  type WinInput,
  winInputSchema,
  winSchema,
} from "@/types/post";

import { callFunction } from "./callFunction";
import { createDocumentOnce } from "./createDocumentOnce";
import { fetchDocument, fetchDocuments, fetchVisibleDocument } from "./documents";
import { awaitRequest } from "./errors";
import { type FirebaseClients, getCurrentUid } from "./firebaseClients";

/** Null for a post that is deleted, hidden or not shared with the user. */
export function fetchPost(firestore: Firestore, postId: string): Promise<Post | null> {
  return fetchVisibleDocument(doc(firestore, "posts", postId), postSchema);
}

export function createPostsApi(firebase: FirebaseClients) {
  const { firestore } = firebase;

  function getOwnCheerReference(postId: string) {
    return doc(firestore, "posts", postId, "cheers", getCurrentUid(firebase));
  }

  async function countDocuments(path: string): Promise<number> {
    return (await awaitRequest(getCountFromServer(collection(firestore, path)))).data().count;
  }

  return {
    fetchPost: (postId: string) => fetchPost(firestore, postId),

    /** The newest first. */
    fetchPublicWins: (authorId: string, maxCount: number): Promise<Win[]> =>
      fetchDocuments(
        query(
          collection(firestore, "posts"),
          where("authorId", "==", authorId),
          where("visibility", "==", "public"),
          where("hidden", "==", false),
          orderBy("createdAt", "desc"),
          limit(maxCount),
        ),
        winSchema,
      ),

    /** `postId` comes from getWinId. Repeating the call with the same id creates one win. */
    createWin: async (postId: string, input: WinInput): Promise<void> =>
      createDocumentOnce(doc(firestore, "posts", postId), {
        ...winInputSchema.parse(input),
        authorId: getCurrentUid(firebase),
        kind: "win",
        recordingPreview: null,
        hidden: false,
        createdAt: serverTimestamp(),
      }),

    deletePost: (postId: string) => callFunction(firebase, deletePostContract, { postId }),

    async fetchReactions({ id, authorId }: Pick<Post, "id" | "authorId">): Promise<PostReactions> {
      if (authorId !== getCurrentUid(firebase)) {
        const cheer = await fetchDocument(getOwnCheerReference(id), z.object({}));
        return { viewer: "reader", isCheered: cheer !== null };
      }
      const [cheerCount, commentCount] = await Promise.all([
        countDocuments(`posts/${id}/cheers`),
        countDocuments(`posts/${id}/comments`),
      ]);
      return { viewer: "author", cheerCount, commentCount };
    },

    setCheer(postId: string, isCheered: boolean): Promise<void> {
      const reference = getOwnCheerReference(postId);
      return awaitRequest(
        isCheered
          ? setDoc(reference, { userId: reference.id, createdAt: serverTimestamp() })
          : deleteDoc(reference),
      );
    },

    /** The URL is valid for 10 minutes. */
    fetchRecordingUrl: async (postId: string): Promise<string> =>
      (await callFunction(firebase, getPostRecordingUrlContract, { postId })).url,
  };
}
