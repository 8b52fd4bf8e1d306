import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from "firebase/firestore";

import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  createSignedOutFirestore,
  seedDocuments,
} from "@/__tests__/support/rules";
import { getPairId } from "@/domain/pairId";
import { getSessionCardId, getWinId } from "@/domain/posts";

type RulesUser = Awaited<ReturnType<typeof createRulesUser>>;

function createWinFields(authorId: string, fields = {}) {
  return {
    authorId,
    kind: "win",
    text: "From memory",
    recordingId: null,
    recordingPreview: null,
    visibility: "buddies",
    hidden: false,
    createdAt: serverTimestamp(),
    ...fields,
  };
}

async function seedPost(fields = {}, authorAccount = {}) {
  const author = await createRulesUser(authorAccount);
  const path = `posts/${getWinId(author.uid, "a")}`;
  await seedDocuments({ [path]: createWinFields(author.uid, fields) });
  return { author, path };
}

async function createLinkedUser(author: RulesUser, status: string, account = {}) {
  const user = await createRulesUser(account);
  await seedDocuments({ [`buddies/${getPairId(author.uid, user.uid)}`]: { status } });
  return user;
}

const createBuddy = (author: RulesUser) => createLinkedUser(author, "accepted");
const createBlockedUser = (author: RulesUser) =>
  createLinkedUser(author, "removed", { hiddenUserIds: [author.uid] });

const readDocument = ({ firestore }: RulesUser, path: string) => getDoc(doc(firestore, path));
const readCollection = ({ firestore }: RulesUser, path: string) => getDocs(collection(firestore, path));

function writeCheer({ firestore, uid }: RulesUser, postPath: string, cheerId = uid, fields = {}) {
  return setDoc(doc(firestore, `${postPath}/cheers/${cheerId}`), {
    userId: cheerId,
    createdAt: serverTimestamp(),
    ...fields,
  });
}

function writeComment({ firestore, uid }: RulesUser, postPath: string, fields = {}) {
  return setDoc(doc(firestore, `${postPath}/comments/a`), {
    authorId: uid,
    text: "Bravo!",
    createdAt: serverTimestamp(),
    ...fields,
  });
}

describe("a buddy", () => {
  test.each([
    ["reads a buddies-only post", readDocument],
    ["reads its comments", (user, path) => readCollection(user, `${path}/comments`)],
    ["cheers it", writeCheer],
    ["comments on it", writeComment],
  ])("%s", async (_, request) => {
    const { author, path } = await seedPost();

    await assertSucceeds(request(await createBuddy(author), path));
  });
});

describe.each([
  ["a non-buddy", () => createRulesUser()],
  ["a user with a pending request", (author) => createLinkedUser(author, "pending")],
  ["a removed buddy", (author) => createLinkedUser(author, "removed")],
  ["a blocked user", createBlockedUser],
  ["a suspended buddy", (author) => createLinkedUser(author, "accepted", { status: "suspended" })],
])("%s", (_, createUser) => {
  test.each([
    ["read a buddies-only post", readDocument],
    ["read its comments", (user, path) => readCollection(user, `${path}/comments`)],
    ["cheer it", writeCheer],
    ["comment on it", writeComment],
  ])("cannot %s", async (__, request) => {
    const { author, path } = await seedPost();

    await assertFails(request(await createUser(author), path));
  });

  test("cannot read the author's practicing-now item", async () => {
    const author = await createRulesUser();

    await assertFails(readDocument(await createUser(author), `practicingNow/${author.uid}`));
  });
});

describe("reading posts", () => {
  function listPublicWins({ firestore }: RulesUser, authorId: string) {
    return getDocs(
      query(
        collection(firestore, "posts"),
        where("authorId", "==", authorId),
        where("visibility", "==", "public"),
        where("hidden", "==", false),
      ),
    );
  }

  test("a non-buddy reads a public win", async () => {
    const { path } = await seedPost({ visibility: "public" });

    await assertSucceeds(readDocument(await createRulesUser(), path));
  });

  test("a signed-out user cannot read a public win", async () => {
    const { path } = await seedPost({ visibility: "public" });

    await assertFails(getDoc(doc(await createSignedOutFirestore(), path)));
  });

  test("a blocked user cannot read a public win", async () => {
    const { author, path } = await seedPost({ visibility: "public" });

    await assertFails(readDocument(await createBlockedUser(author), path));
  });

  test("a non-buddy lists one author's public wins", async () => {
    const { author } = await seedPost({ visibility: "public" });

    expect((await listPublicWins(await createRulesUser(), author.uid)).size).toBe(1);
  });

  test("a blocked user cannot list the author's public wins", async () => {
    const { author } = await seedPost({ visibility: "public" });

    await assertFails(listPublicWins(await createBlockedUser(author), author.uid));
  });

  test("a list that could include a buddies-only post is denied", async () => {
    const { author } = await seedPost();
    const { firestore } = await createRulesUser();

    await assertFails(getDocs(query(collection(firestore, "posts"), where("authorId", "==", author.uid))));
  });

  test.each([
    ["a hidden post", { hidden: true }, {}],
    ["a tombstone", { kind: "deleted" }, {}],
    ["a session card without entries", { kind: "session", entries: [] }, {}],
    ["the post of a deleted account", {}, { status: "deleted" }],
  ])("a buddy cannot read %s", async (_, fields, authorAccount) => {
    const { author, path } = await seedPost(fields, authorAccount);

    await assertFails(readDocument(await createBuddy(author), path));
  });

  test("the author reads their hidden post", async () => {
    const { author, path } = await seedPost({ hidden: true });

    await assertSucceeds(readDocument(author, path));
  });
});

describe("writing posts", () => {
  function writeWin({ firestore, uid }: RulesUser, fields = {}, postId = getWinId(uid, "a")) {
    return setDoc(doc(firestore, "posts", postId), createWinFields(uid, fields));
  }

  test("a user creates a win", async () => {
    await assertSucceeds(writeWin(await createRulesUser()));
  });

  test.each([
    ["blank text", { text: "   " }],
    ["text over ten times the limit", { text: "a".repeat(2801) }],
    ["another author", { authorId: "other" }],
    ["the kind session", { kind: "session" }],
    ["an unknown visibility", { visibility: "world" }],
    ["a time of its own choice", { createdAt: Timestamp.fromMillis(4e12) }],
    ["a URL as recordingId", { recordingId: "https://example.test/a.m4a" }],
    ["a recording preview", { recordingPreview: { kind: "audio", durationSec: 1, levels: [] } }],
    ["an extra field", { cheerCount: 9 }],
  ])("a win with %s is denied", async (_, fields) => {
    await assertFails(writeWin(await createRulesUser(), fields));
  });

  test.each([
    ["another user's id", () => getWinId("other", "a")],
    ["the id of a session card", (uid) => getSessionCardId(uid, "2027-03-10")],
  ])("a win cannot take %s", async (_, getPostId) => {
    const user = await createRulesUser();

    await assertFails(writeWin(user, {}, getPostId(user.uid)));
  });

  test("the author cannot unhide a post", async () => {
    const { author, path } = await seedPost({ hidden: true });

    await assertFails(updateDoc(doc(author.firestore, path), { hidden: false }));
  });

  test("the author cannot delete a post without leaving a tombstone", async () => {
    const { author, path } = await seedPost();

    await assertFails(deleteDoc(doc(author.firestore, path)));
  });

  test("the id of a tombstone cannot be reused", async () => {
    const { author } = await seedPost({ kind: "deleted" });

    await assertFails(writeWin(author));
  });
});

describe("cheers", () => {
  const countCheers = ({ firestore }: RulesUser, path: string) =>
    getCountFromServer(collection(firestore, `${path}/cheers`));

  test("the author counts them", async () => {
    const { author, path } = await seedPost();
    await writeCheer(await createBuddy(author), path);

    expect((await countCheers(author, path)).data().count).toBe(1);
  });

  test("a buddy cannot count them", async () => {
    const { author, path } = await seedPost();

    await assertFails(countCheers(await createBuddy(author), path));
  });

  test("a buddy cannot read another user's cheer", async () => {
    const { author, path } = await seedPost();

    await assertFails(readDocument(await createBuddy(author), `${path}/cheers/other`));
  });

  test("a buddy cannot cheer in another user's name", async () => {
    const { author, path } = await seedPost();

    await assertFails(writeCheer(await createBuddy(author), path, "other"));
  });

  test("a cheer with an extra field is denied", async () => {
    const { author, path } = await seedPost();
    const buddy = await createBuddy(author);

    await assertFails(writeCheer(buddy, path, buddy.uid, { weight: 100 }));
  });

  test("the author cannot cheer their own post", async () => {
    const { author, path } = await seedPost();

    await assertFails(writeCheer(author, path));
  });
});

describe("comments", () => {
  test.each([
    ["blank text", { text: " " }],
    ["text over ten times the limit", { text: "a".repeat(5001) }],
    ["another author", { authorId: "other" }],
    ["a time of its own choice", { createdAt: Timestamp.fromMillis(0) }],
    ["an extra field", { isPinned: true }],
  ])("a comment with %s is denied", async (_, fields) => {
    const { author, path } = await seedPost();

    await assertFails(writeComment(await createBuddy(author), path, fields));
  });

  test("a comment cannot be replaced", async () => {
    const { author, path } = await seedPost();
    await writeComment(await createBuddy(author), path);

    await assertFails(writeComment(author, path));
  });

  test("a hidden post takes no comments", async () => {
    const { author, path } = await seedPost({ hidden: true });

    await assertFails(writeComment(author, path));
  });
});

describe("server-written documents", () => {
  const OWN_PATHS = ["users/{uid}/feed/a", "users/{uid}/practicingBuddies/a", "reportedTargets/{uid}"];

  test.each(OWN_PATHS)("another user cannot read %s", async (path) => {
    await assertFails(readDocument(await createRulesUser(), path.replace("{uid}", "other")));
  });

  test.each([...OWN_PATHS, "practicingNow/{uid}", "reports/{uid}"])(
    "a user cannot write %s",
    async (path) => {
      const { firestore, uid } = await createRulesUser();

      await assertFails(setDoc(doc(firestore, path.replace("{uid}", uid)), { authorId: uid }));
    },
  );

  test("a reporter cannot read their report", async () => {
    const user = await createRulesUser();
    await seedDocuments({ [`reports/${user.uid}`]: { reporterId: user.uid } });

    await assertFails(readDocument(user, `reports/${user.uid}`));
  });
});
