import {
  admin,
  createTestUser,
  readDocument,
  waitForAssertion,
  waitUntil,
} from "@/__tests__/support/backend";
import {
  addComment,
  createAuthorAndBuddy,
  fetchStoredPost,
  listDocumentIds,
  shareWin,
  waitForPointer,
} from "@/__tests__/support/feed";
import { publishPost } from "@/functions/feed/publishPost";
import { purgeFeedData, purgeTombstones } from "@/functions/feed/purge";

test("a deleted post keeps no content", async () => {
  const author = await createTestUser();
  const postId = await shareWin(author);

  await author.api.posts.deletePost(postId);

  expect(await readDocument(`posts/${postId}`)).toEqual({
    authorId: author.uid,
    kind: "deleted",
    deletedAt: expect.any(Number),
  });
});

test("a deleted post loses its comments, cheers and pointers", async () => {
  const { author, buddy } = await createAuthorAndBuddy();
  const postId = await shareWin(author);
  await Promise.all([
    buddy.api.posts.setCheer(postId, true),
    addComment(buddy, postId),
    waitForPointer(buddy, postId),
  ]);

  await author.api.posts.deletePost(postId);

  await waitForAssertion(async () => {
    expect(await listDocumentIds(`posts/${postId}/comments`)).toEqual([]);
    expect(await listDocumentIds(`posts/${postId}/cheers`)).toEqual([]);
    expect(await listDocumentIds(`users/${buddy.uid}/feed`)).not.toContain(postId);
  });
});

test("a post trigger that arrives after the deletion writes no pointer", async () => {
  const author = await createTestUser();
  const post = await fetchStoredPost(await shareWin(author));
  await author.api.posts.deletePost(post.id);
  await waitUntil(async () => (await listDocumentIds(`users/${author.uid}/feed`)).length === 0);

  await publishPost(admin, post);

  expect(await listDocumentIds(`users/${author.uid}/feed`)).toEqual([]);
});

test("a buddy cannot delete the post", async () => {
  const { author, buddy } = await createAuthorAndBuddy();

  await expect(buddy.api.posts.deletePost(await shareWin(author))).rejects.toMatchObject({
    reason: "permissionDenied",
  });
});

test("the job purges a tombstone after three days", async () => {
  const author = await createTestUser();
  const postId = await shareWin(author);
  await author.api.posts.deletePost(postId);
  await admin.firestore.doc(`posts/${postId}`).update({ deletedAt: Date.parse("2020-01-01") });

  await purgeTombstones(admin, new Date("2020-01-04"));

  expect(await readDocument(`posts/${postId}`)).toBeNull();
});

test.each(["author", "buddy"] as const)("the %s deletes the buddy's comment", async (role) => {
  const users = await createAuthorAndBuddy();
  const postId = await shareWin(users.author);
  const commentId = await addComment(users.buddy, postId);

  await users[role].api.comments.deleteComment({ postId, commentId });

  expect(await listDocumentIds(`posts/${postId}/comments`)).toEqual([]);
});

test("a buddy cannot delete another user's comment", async () => {
  const { author, buddy } = await createAuthorAndBuddy();
  const postId = await shareWin(author);
  const commentId = await addComment(author, postId);

  await expect(buddy.api.comments.deleteComment({ postId, commentId })).rejects.toMatchObject({
    reason: "permissionDenied",
  });
});

test("purgeFeedData deletes a user's posts, comments and cheers", async () => {
  const { author, buddy } = await createAuthorAndBuddy();
  const [postId, buddyPostId] = await Promise.all([shareWin(author), shareWin(buddy)]);
  await Promise.all([buddy.api.posts.setCheer(postId, true), addComment(buddy, postId)]);

  await purgeFeedData(admin, buddy.uid);

  expect(await readDocument(`posts/${buddyPostId}`)).toBeNull();
  expect(await listDocumentIds(`posts/${postId}/comments`)).toEqual([]);
  expect(await listDocumentIds(`posts/${postId}/cheers`)).toEqual([]);
});
