import {
  admin,
  createTestUser,
  readDocument,
  waitForAssertion,
  waitUntil,
} from "@/__tests__/support/backend";
import { makeBuddies } from "@/__tests__/support/buddies";
import {
  addComment,
  createAuthorAndBuddy,
  fetchFeedItems,
  listDocumentIds,
  shareWin,
  waitForPointer,
  WIN_TEXT,
} from "@/__tests__/support/feed";
import { fetchPost } from "@/functions/feed/postAccess";
import { publishPost } from "@/functions/feed/publishPost";
import { purgeFeedData, purgeTombstones } from "@/functions/feed/purge";
import { PAGE_SIZE } from "@/types/common";

async function fetchStoredPost(postId: string) {
  const post = await fetchPost(admin.firestore, postId);
  if (post === null) throw new Error(`postId ${postId} does not exist`);
  return post;
}

describe("sharing", () => {
  test("a win reaches a buddy's feed", async () => {
    const { author, buddy } = await createAuthorAndBuddy();

    const postId = await shareWin(author);

    await waitForPointer(buddy, postId);
    expect((await fetchFeedItems(buddy, author))[0]).toMatchObject({ id: postId, post: { text: WIN_TEXT } });
  });

  test("a win stays in its author's own feed without an expiry", async () => {
    const author = await createTestUser();

    const postId = await shareWin(author);

    const pointer = await waitUntil(() => readDocument(`users/${author.uid}/feed/${postId}`));
    expect(pointer.expiresAt).toBeNull();
  });

  test("a win of 279 letters and one emoji is stored intact", async () => {
    const author = await createTestUser();
    const text = `${"a".repeat(279)}👩🏽‍🎤`;

    const postId = await shareWin(author, { text });

    expect(await author.api.posts.fetchPost(postId)).toMatchObject({ text });
  });

  test("a retry after a lost acknowledgement succeeds", async () => {
    const author = await createTestUser();
    const postId = await shareWin(author);

    const retry = author.api.posts.createWin(postId, {
      text: WIN_TEXT,
      visibility: "buddies",
      recordingId: null,
    });

    await expect(retry).resolves.toBeUndefined();
  });

  test("the first win awards a badge", async () => {
    const author = await createTestUser();

    await shareWin(author);

    await waitForAssertion(async () =>
      expect(await readDocument(`userStats/${author.uid}`)).toHaveProperty("badges.firstWin"),
    );
  });

  test("a post trigger that is delivered twice changes nothing", async () => {
    const { author, buddy } = await createAuthorAndBuddy();
    const post = await fetchStoredPost(await shareWin(author));
    const readState = () =>
      Promise.all([
        readDocument(`users/${buddy.uid}/feed/${post.id}`),
        readDocument(`userStats/${author.uid}`),
      ]);
    await publishPost(admin, post);
    const expectedState = await readState();

    await publishPost(admin, post);

    expect(await readState()).toEqual(expectedState);
  });

  test("paging returns each pointer once when all have the same time", async () => {
    const { uid, api, profile } = await createTestUser();
    const batch = admin.firestore.batch();
    for (let index = 0; index <= PAGE_SIZE; index++) {
      batch.set(admin.firestore.doc(`users/${uid}/feed/${index}`), {
        kind: "newBuddy",
        authorId: uid,
        createdAt: 1,
      });
    }
    await batch.commit();

    const firstPage = await api.feed.fetchPage(uid, [profile], null);
    const lastPage = await api.feed.fetchPage(uid, [profile], firstPage.nextCursor);

    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 1);
  });
});

describe("buddy links", () => {
  test("a new buddy gets the buddies row above the author's recent posts", async () => {
    const [author, buddy] = await Promise.all([createTestUser(), createTestUser()]);
    const postId = await shareWin(author);
    await waitForPointer(author, postId);

    await makeBuddies(author, buddy);

    await waitForPointer(buddy, postId);
    expect((await fetchFeedItems(buddy, author)).map(({ kind }) => kind)).toEqual(["newBuddy", "post"]);
  });

  test("removing a buddy deletes the pointers to their items", async () => {
    const { author, buddy } = await createAuthorAndBuddy();
    await waitForPointer(buddy, await shareWin(author));

    await author.api.buddies.removeBuddy(buddy.uid);

    await waitForAssertion(async () => expect(await listDocumentIds(`users/${buddy.uid}/feed`)).toEqual([]));
  });

  test("a block makes a public win unreadable at once", async () => {
    const { author, buddy } = await createAuthorAndBuddy();
    const postId = await shareWin(author, { visibility: "public" });

    await author.api.blocks.blockUser(buddy.uid);

    expect(await buddy.api.posts.fetchPost(postId)).toBeNull();
  });

  test("a profile lists public wins and no others", async () => {
    const [author, visitor] = await Promise.all([createTestUser(), createTestUser()]);
    await shareWin(author);
    const publicPostId = await shareWin(author, { visibility: "public" });

    const wins = await visitor.api.posts.fetchPublicWins(author.uid, 10);

    expect(wins.map(({ id }) => id)).toEqual([publicPostId]);
  });
});

describe("reactions", () => {
  test("the author gets the counts", async () => {
    const { author, buddy } = await createAuthorAndBuddy();
    const post = await fetchStoredPost(await shareWin(author));

    await Promise.all([buddy.api.posts.setCheer(post.id, true), addComment(buddy, post.id)]);

    expect(await author.api.posts.fetchReactions(post)).toEqual({
      viewer: "author",
      cheerCount: 1,
      commentCount: 1,
    });
  });

  test("the last of several concurrent cheer changes wins", async () => {
    const { author, buddy } = await createAuthorAndBuddy();
    const post = await fetchStoredPost(await shareWin(author));

    await Promise.all(
      [true, false, true, true].map((isCheered) => buddy.api.posts.setCheer(post.id, isCheered)),
    );

    expect(await buddy.api.posts.fetchReactions(post)).toEqual({ viewer: "reader", isCheered: true });
  });
});

describe("deleting", () => {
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
});
