import { collection, doc, limitToLast, orderBy, query, serverTimestamp } from "firebase/firestore";

import {
  type Comment,
  type CommentInput,
  commentInputSchema,
  type CommentKey,
  commentSchema,
  deleteCommentContract,
} from "@/types/comment";
import type { Observer } from "@/types/observer";

import { callFunction } from "./callFunction";
import { createDocumentOnce } from "./createDocumentOnce";
import { subscribeToQuery } from "./documents";
import { type FirebaseClients, getCurrentUid } from "./firebaseClients";

export function createCommentsApi(firebase: FirebaseClients) {
  const { firestore } = firebase;

  return {
    /** The latest `maxCount` comments, the oldest first. */
    subscribeToComments: (postId: string, maxCount: number, observer: Observer<Comment[]>) =>
      subscribeToQuery(
        query(
          collection(firestore, "posts", postId, "comments"),
          orderBy("createdAt"),
          limitToLast(maxCount),
        ),
        commentSchema,
        observer,
      ),

    /** Repeating the call with the same `commentId` creates one comment. */
    createComment: async ({ postId, commentId }: CommentKey, input: CommentInput): Promise<void> =>
      createDocumentOnce(doc(firestore, "posts", postId, "comments", commentId), {
        ...commentInputSchema.parse(input),
        authorId: getCurrentUid(firebase),
        createdAt: serverTimestamp(),
      }),

    deleteComment: (key: CommentKey) => callFunction(firebase, deleteCommentContract, key),
  };
}
