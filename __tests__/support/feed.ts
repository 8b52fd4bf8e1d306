import { randomUUID } from "node:crypto";

import { getWinId } from "@/domain/posts";
import { fetchPost } from "@/functions/feed/postAccess";
import type { FeedItem } from "@/types/feed";
import type { WinInput } from "@/types/post";

import { admin, createTestUser, type TestUser, type TestUserOptions, waitUntil } from "./backend";
import { makeBuddies } from "./buddies";

export const WIN_TEXT = "Played the whole Prélude from memory";

/** Two signed-in users who are buddies. */
export async function createAuthorAndBuddy(authorOptions?: TestUserOptions) {
  const [author, buddy] = await Promise.all([createTestUser(authorOptions), createTestUser()]);
  await makeBuddies(author, buddy);
  return { author, buddy };
}

/** Returns the post's id. */
export async function shareWin(author: TestUser, input: Partial<WinInput> = {}): Promise<string> {
  const postId = getWinId(author.uid, randomUUID());
  await author.api.posts.createWin(postId, {
    text: WIN_TEXT,
    visibility: "buddies",
    recordingId: null,
    ...input,
  });
  return postId;
}

/** Returns the comment's id. */
export async function addComment(author: TestUser, postId: string, text = "Bravo!"): Promise<string> {
  const commentId = randomUUID();
  await author.api.comments.createComment({ postId, commentId }, { text });
  return commentId;
}

export async function listDocumentIds(collectionPath: string): Promise<string[]> {
  return (await admin.firestore.collection(collectionPath).get()).docs.map(({ id }) => id);
}

export async function waitForPointer({ uid }: { uid: string }, pointerId: string): Promise<void> {
  await waitUntil(async () => (await listDocumentIds(`users/${uid}/feed`)).includes(pointerId));
}

/** The first page of the items by `author` in the feed of `reader`. */
export async function fetchFeedItems(
  reader: TestUser,
  author: Pick<TestUser, "profile">,
): Promise<FeedItem[]> {
  return (await reader.api.feed.fetchPage(reader.uid, [author.profile], null)).items;
}

export async function fetchStoredPost(postId: string) {
  const post = await fetchPost(admin.firestore, postId);
  if (post === null) throw new Error(`postId ${postId} does not exist`);
  return post;
}
