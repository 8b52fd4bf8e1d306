import { doc, getDoc } from "firebase/firestore";

import {
  admin,
  createDependenciesAt,
  createTestClient,
  createTestUser,
  readDocument,
  readSignInCode,
  seedTestUser,
} from "@/__tests__/support/backend";
import { waitForSearchEntry } from "@/__tests__/support/buddies";
import { createAuthorAndBuddy, fetchFeedItems, shareWin } from "@/__tests__/support/feed";
import { BUDDY_TEXT, populateAccount } from "@/__tests__/support/populateAccount";
import { findPathsContaining } from "@/__tests__/support/scanBackend";
import { deleteAccount, PURGE_DELAY_MS } from "@/functions/accountData/deleteAccount";
import { purgeAccount, purgeDeletedAccounts } from "@/functions/accountData/purgeAccount";

const POPULATION_TIMEOUT_MS = 240_000;

async function signInByEmail(email: string): Promise<string> {
  const { api, firebase } = createTestClient();
  await api.auth.requestSignInCode(email);
  await api.auth.signInWithCode(email, await readSignInCode(email));
  return firebase.auth.currentUser.uid;
}

describe("before the purge", () => {
  test("an existing ID token reads nothing", async () => {
    const { api, firebase, uid } = await createTestUser();

    await api.accountData.deleteAccount();

    await expect(getDoc(doc(firebase.firestore, `users/${uid}`))).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("an existing ID token calls no function", async () => {
    const { api } = await createTestUser();

    await api.accountData.deleteAccount();

    await expect(api.accountData.fetchExport("json")).rejects.toMatchObject({ reason: "accountInactive" });
  });

  test("a sign-in with the same email is refused", async () => {
    const { uid, email } = await seedTestUser();

    await deleteAccount(admin, uid);

    await expect(signInByEmail(email)).rejects.toMatchObject({ reason: "accountInactive" });
  });

  test("a buddy no longer reads the user's posts", async () => {
    const { author, buddy } = await createAuthorAndBuddy();
    const postId = await shareWin(author, { visibility: "public" });

    await author.api.accountData.deleteAccount();

    await expect(getDoc(doc(buddy.firebase.firestore, `posts/${postId}`))).rejects.toMatchObject({
      code: "permission-denied",
    });
  });
});

describe("the purge job", () => {
  /** Deletes an account so far in the past that the job at `purgeTime` meets no account of another test. */
  async function seedDeletedAccount(deletionDate: string) {
    const user = await seedTestUser();
    await deleteAccount(createDependenciesAt(new Date(deletionDate)), user.uid);
    return { ...user, purgeTime: new Date(Date.parse(deletionDate) + PURGE_DELAY_MS) };
  }

  const failingAuth = { deleteUsers: () => Promise.reject(new Error("unavailable")) };

  test("waits for PURGE_DELAY_MS", async () => {
    const { uid, purgeTime } = await seedDeletedAccount("2020-04-01");

    await purgeDeletedAccounts(admin, new Date(purgeTime.getTime() - 1));

    expect(await readDocument(`users/${uid}`)).not.toBeNull();
  });

  test("resumes after a failure", async () => {
    const { uid, email, purgeTime } = await seedDeletedAccount("2020-03-01");
    await expect(purgeDeletedAccounts({ ...admin, auth: failingAuth }, purgeTime)).rejects.toThrow(
      "unavailable",
    );

    await purgeDeletedAccounts(admin, purgeTime);

    expect(await findPathsContaining([uid, email])).toEqual([]);
  });

  test("keeps the account document until every step has succeeded", async () => {
    const { uid } = await seedDeletedAccount("2020-05-01");

    await expect(purgeAccount({ ...admin, auth: failingAuth }, uid)).rejects.toThrow("unavailable");

    expect(await readDocument(`accounts/${uid}`)).toMatchObject({ status: "deleted" });
  });

  test("leaves alone an account that took the email during the purge", async () => {
    const { uid, email, purgeTime } = await seedDeletedAccount("2020-02-01");
    await admin.auth.deleteUser(uid);
    const newUid = await signInByEmail(email);

    await purgeDeletedAccounts(admin, purgeTime);

    expect(await findPathsContaining([uid, email])).toEqual([`accounts/${newUid}`]);
  });
});

describe("after the purge of an account with records in every collection", () => {
  let account: Awaited<ReturnType<typeof populateAccount>>;
  let pathsBeforeDeletion: string[];

  beforeAll(async () => {
    account = await populateAccount();
    const { uid, api } = account.user;
    pathsBeforeDeletion = await findPathsContaining([uid]);
    await api.accountData.deleteAccount();
    await purgeAccount(admin, uid);
    // The emulator runs triggers in order, so the purge's triggers precede those of this user.
    await waitForSearchEntry(await seedTestUser());
  }, POPULATION_TIMEOUT_MS);

  test("the scan found the uid in each collection before the deletion", () => {
    const getCollectionIds = (path: string) =>
      path
        .split("/")
        .filter((_, index) => index % 2 === 0)
        .join("/");
    const expectedCollections =
      `accounts auditLog blocks buddies buddyLists handles passkeyChallenges passkeys posts
      posts/cheers posts/comments practicingNow profiles pushTokens reportedTargets reports roomMemberships rooms
      rooms/messages rooms/presence searchIndex sharedStreakReminders sharedStreakSchedules sharedStreaks threads
      threads/messages userStats userStats/joinedRooms userStats/wins userStats/yearlyTotals users users/feed
      users/pieceStats users/pieces users/practicingBuddies users/recordings users/sessions users/sparks
      users/threadReadReceipts`.split(/\s+/);
    const documentPaths = pathsBeforeDeletion.filter((path) => !path.startsWith("bucket/"));

    expect(new Set(documentPaths.map(getCollectionIds))).toEqual(new Set(expectedCollections));
  });

  test("the scan found the user's files before the deletion", () => {
    expect(pathsBeforeDeletion.filter((path) => path.startsWith("bucket/"))).toHaveLength(3);
  });

  test("no document or file contains the uid, email, handle, name or text", async () => {
    const { user, marker } = account;

    expect(await findPathsContaining([user.uid, user.email, user.profile.handle, marker])).toEqual([]);
  });

  test("the Auth user is gone", async () => {
    await expect(admin.auth.getUser(account.user.uid)).rejects.toMatchObject({ code: "auth/user-not-found" });
  });

  test("the user's report about someone else keeps that content", async () => {
    expect(await readDocument(`reports/${account.reportByUserId}`)).toMatchObject({
      reporterId: null,
      authorId: account.buddy.uid,
      content: BUDDY_TEXT,
      state: "open",
    });
  });

  test("the audit record keeps the decision", async () => {
    expect(await readDocument(`auditLog/${account.auditRecordId}`)).toMatchObject({
      action: "resolve",
      subjectId: null,
    });
  });

  test("the buddy's feed still loads", async () => {
    const { buddy, buddyPostId } = account;

    expect(await fetchFeedItems(buddy, buddy)).toMatchObject([{ id: buddyPostId }]);
  });

  test("the buddy still reads the group, with their own message", async () => {
    const { buddy, groupId } = account;

    const { messages } = await new Promise((onValue, onError) =>
      buddy.api.threads.subscribeToMessages(groupId, 20, { onValue, onError }),
    );

    expect(messages).toMatchObject([{ text: BUDDY_TEXT }]);
  });

  test("the buddy's inbox lists only the group", async () => {
    const { buddy, groupId } = account;

    const entries = await new Promise((onValue, onError) =>
      buddy.api.threads.subscribeToInbox(buddy.uid, 20, { onValue, onError }),
    );

    expect(entries).toMatchObject([{ thread: { id: groupId } }]);
  });

  test("the buddy hosts the user's room", async () => {
    const { buddy, roomId } = account;

    const room = await getDoc(doc(buddy.firebase.firestore, `rooms/${roomId}`));

    expect(room.data()).toMatchObject({ hostId: buddy.uid, state: "open" });
  });

  test("the same email creates an account with a new uid", async () => {
    expect(await signInByEmail(account.user.email)).not.toBe(account.user.uid);
  });
});
