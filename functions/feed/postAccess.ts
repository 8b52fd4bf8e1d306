import type { Firestore, Transaction } from "firebase-admin/firestore";

import { hasContent } from "@/domain/posts";
import { areBuddies } from "@/functions/buddies/buddyQueries";
import { canViewUser } from "@/functions/shared/accounts";
import { fetchDocument } from "@/functions/shared/documents";
import type { Account } from "@/types/account";
import { type Post, storedPostSchema } from "@/types/post";

/** Null for a post that is deleted or does not exist. */
export async function fetchPost(
  firestore: Firestore,
  postId: string,
  transaction?: Transaction,
): Promise<Post | null> {
  const post = await fetchDocument(firestore.doc(`posts/${postId}`), storedPostSchema, transaction);
  return post?.kind === "deleted" ? null : post;
}

/** Null unless `viewer` may read the post. The server's counterpart of `canReadPost` in the security rules. */
export async function fetchReadablePost(
  firestore: Firestore,
  viewer: Account,
  postId: string,
): Promise<Post | null> {
  const post = await fetchPost(firestore, postId);
  if (post === null || !hasContent(post)) return null;
  if (post.authorId === viewer.id) return post;
  const isReadable =
    !post.hidden &&
    (await canViewUser(firestore, viewer, post.authorId)) &&
    (post.visibility === "public" || (await areBuddies(firestore, viewer.id, post.authorId)));
  return isReadable ? post : null;
}
