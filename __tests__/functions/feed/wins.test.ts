import {
  admin,
  createIsolatedFirestore,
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
  fetchStoredPost,
  listDocumentIds,
  shareWin,
  waitForPointer,
  WIN_TEXT,
} from "@/__tests__/support/feed";
import { POINTER_DELETION_BATCH_SIZE, syncBuddyFeeds } from "@/functions/feed/buddyFeeds";
import { publishPost } from "@/functions/feed/publishPost";
import { PAGE_SIZE } from "@/types/common";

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

  test("removing a buddy deletes more pointers than one batch holds", async () => {
    const firestore = createIsolatedFirestore();
    const feed = firestore.collection("users/owner/feed");
    const batch = firestore.batch();
    for (let index = 0; index <= POINTER_DELETION_BATCH_SIZE; index++)
      batch.create(feed.doc(), { authorId: "author" });
    await batch.commit();

    await syncBuddyFeeds({ ...admin, firestore }, ["owner", "author"]);

    expect((await feed.get()).size).toBe(0);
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
