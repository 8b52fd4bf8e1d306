import { isDeepStrictEqual } from "node:util";

import type { Firestore, Transaction } from "firebase-admin/firestore";

import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { fetchDocument, forEachDocument } from "@/functions/shared/documents";
import { type Post, recordingPreviewSchema } from "@/types/post";
import { type Recording, recordingSchema } from "@/types/recording";

import { fetchPost } from "./postAccess";

/** Null unless the post names a recording of its own author whose file is uploaded. */
export async function fetchPostRecording(
  firestore: Firestore,
  post: Post,
  transaction?: Transaction,
): Promise<Recording | null> {
  if (post.kind !== "win" || post.recordingId === null) return null;
  const reference = firestore.doc(`users/${post.authorId}/recordings/${post.recordingId}`);
  const recording = await fetchDocument(reference, recordingSchema, transaction);
  return recording?.isUploaded ? recording : null;
}

export function syncRecordingPreview({ firestore }: FunctionDependencies, postId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const post = await fetchPost(firestore, postId, transaction);
    if (post?.kind !== "win") return;
    const [account, recording] = await Promise.all([
      fetchAccount(firestore, post.authorId, transaction),
      fetchPostRecording(firestore, post, transaction),
    ]);
    const recordingPreview = recording && recordingPreviewSchema.parse(recording);
    if (isDeletedAccount(account) || isDeepStrictEqual(recordingPreview, post.recordingPreview)) return;
    transaction.update(firestore.doc(`posts/${postId}`), { recordingPreview });
  });
}

export function syncPreviewsOfRecording(
  dependencies: FunctionDependencies,
  uid: string,
  recordingId: string,
): Promise<void> {
  const posts = dependencies.firestore
    .collection("posts")
    .where("authorId", "==", uid)
    .where("recordingId", "==", recordingId);
  return forEachDocument(posts, ({ id }) => syncRecordingPreview(dependencies, id));
}
