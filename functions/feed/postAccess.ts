import type { Firestore, Transaction } from "firebase-admin/firestore";

import { hasContent } from "@/domain/posts";
import { areBuddies } from "@/functions/buddies/buddyQueries";
import { fetchAccount } from "@/functions/shared/accounts";
import { parseOptionalDocument } from "@/functions/shared/documents";
import type { Account } from "@/types/account";
import { type Post, storedPostSchema } from "@/types/post";

/** Null for a post that is deleted or does not exist. */
export async function fetchPost(
  firestore: Firestore,
  postId: string,
  transaction?: Transaction,
): Promise<Post | null> {
  const reference = firestore.doc(`posts/${postId}`);
  const post = parseOptionalDocument(
    await (transaction?.get(reference) ?? reference.get()),
    storedPostSchema,
  );
  return post?.kind === "deleted" ? null : post;
}

/** The server's counterpart of `canViewUser` in the security rules. */
export async function canViewUser(firestore: Firestore, viewer: Account, uid: string): Promise<boolean> {
  return !viewer.hiddenUserIds.includes(uid) && (await fetchAccount(firestore, uid))?.status === "active";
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
