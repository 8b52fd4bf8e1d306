import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import type { Account } from "@/types/account";
import { AppError } from "@/types/appError";
import { type CommentKey, commentSchema } from "@/types/comment";
import type { PostInput, Tombstone } from "@/types/post";

import { fetchPost } from "./postAccess";

/** Replaces the post with a tombstone, whose trigger purges its comments, cheers and pointers. */
export function deletePost({ firestore, clock }: FunctionDependencies, postId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const post = await fetchPost(firestore, postId, transaction);
    if (post === null) return;
    transaction.set(firestore.doc(`posts/${postId}`), {
      authorId: post.authorId,
      kind: "deleted",
      deletedAt: clock.getNow().getTime(),
    } satisfies Omit<Tombstone, "id">);
  });
}

/** Only open reports count toward hiding, so resolve the post's reports too. */
export function restorePost({ firestore }: FunctionDependencies, postId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const post = await fetchPost(firestore, postId, transaction);
    if (post?.hidden) transaction.update(firestore.doc(`posts/${postId}`), { hidden: false });
  });
}

export async function deleteComment(
  { firestore }: FunctionDependencies,
  { postId, commentId }: CommentKey,
): Promise<void> {
  await firestore.doc(`posts/${postId}/comments/${commentId}`).delete();
}

export async function deleteOwnPost(
  dependencies: FunctionDependencies,
  caller: Account,
  { postId }: PostInput,
): Promise<void> {
  if (!postId.startsWith(`${caller.id}_`)) {
    throw new AppError("permissionDenied", `postId ${postId} does not belong to the caller`);
  }
  await deletePost(dependencies, postId);
}

/** The comment's author and the post's author may delete it. */
export async function deleteCommentAsAuthor(
  dependencies: FunctionDependencies,
  caller: Account,
  { postId, commentId }: CommentKey,
): Promise<void> {
  const { firestore } = dependencies;
  const [post, commentSnapshot] = await Promise.all([
    fetchPost(firestore, postId),
    firestore.doc(`posts/${postId}/comments/${commentId}`).get(),
  ]);
  const comment = parseOptionalDocument(commentSnapshot, commentSchema);
  if (comment === null) return;
  if (caller.id !== comment.authorId && caller.id !== post?.authorId) {
    throw new AppError("permissionDenied", `the caller wrote neither commentId ${commentId} nor its post`);
  }
  await deleteComment(dependencies, { postId, commentId });
}
