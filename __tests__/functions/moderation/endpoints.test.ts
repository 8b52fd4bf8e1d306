import { doc, getDoc } from "firebase/firestore";
import { randomUUID } from "node:crypto";

import {
  admin,
  createTestUser,
  readDocument,
  seedTestUser,
  type TestUser,
} from "@/__tests__/support/backend";
import { addComment, createAuthorAndBuddy, shareWin, WIN_TEXT } from "@/__tests__/support/feed";
import { callEndpoint, createModerator, fileReport } from "@/__tests__/support/moderation";
import { deleteAccount } from "@/functions/accountData/deleteAccount";
import { purgeAccount } from "@/functions/accountData/purgeAccount";
import { HIDING_REPORT_COUNT } from "@/types/report";

let moderator: TestUser;

beforeAll(async () => {
  moderator = await createModerator();
});

async function reportWin(reporterCount = 1) {
  const author = await createTestUser();
  const postId = await shareWin(author, { visibility: "public" });
  const reportIds = [];
  for (let index = 0; index < reporterCount; index++) {
    reportIds.push(await fileReport(await createTestUser(), { type: "post", id: postId }));
  }
  return { author, postId, reportIds, reportId: reportIds[0] };
}

async function listOpenReports(limit = 100) {
  const reports = [];
  let cursor = null;
  do {
    const { body } = await callEndpoint(
      moderator,
      `GET /reports?limit=${limit}${cursor ? `&cursor=${cursor}` : ""}`,
    );
    reports.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor !== null);
  return reports;
}

async function findOpenReport(reportId: string) {
  return (await listOpenReports()).find(({ id }) => id === reportId);
}

async function fetchStatus(...parameters: Parameters<typeof callEndpoint>): Promise<number> {
  return (await callEndpoint(...parameters)).status;
}

describe("access", () => {
  const ENDPOINTS = [
    "GET /reports",
    "GET /audit",
    "POST /reports/a/resolve",
    "POST /reports/a/restore",
    "POST /reports/a/remove",
    "POST /users/a/suspend",
    "POST /users/a/reinstate",
  ];

  test.each(ENDPOINTS)("%s answers 401 without a token", async (endpoint) => {
    expect(await fetchStatus(null, endpoint)).toBe(401);
  });

  test.each(ENDPOINTS)("%s answers 403 to a musician", async (endpoint) => {
    expect(await fetchStatus(await createTestUser(), endpoint)).toBe(403);
  });

  test("a malformed token gets 401", async () => {
    expect(await fetchStatus("not-a-token", "GET /reports")).toBe(401);
  });

  test.each([{ role: "musician" }, { status: "suspended" }])(
    "an existing token gets 403 after %j",
    async (change) => {
      const formerModerator = await createModerator();

      await admin.firestore.doc(`accounts/${formerModerator.uid}`).update(change);

      expect(await fetchStatus(formerModerator, "GET /reports")).toBe(403);
    },
  );

  test("a moderator's client cannot read the audit log", async () => {
    const { body } = await callEndpoint(moderator, `POST /users/${(await seedTestUser()).uid}/suspend`);

    await expect(getDoc(doc(moderator.firebase.firestore, `auditLog/${body.id}`))).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test.each([
    ["GET /reports?limit=101", undefined, 400],
    ["GET /reports?cursor=nonsense", undefined, 400],
    ["POST /reports/a%2Fb/resolve", undefined, 400],
    ["POST /users/a/suspend", { note: 5 }, 400],
    ["POST /reports/unknown/resolve", undefined, 404],
    ["POST /users/unknown/suspend", undefined, 404],
    ["GET /users/a/suspend", undefined, 404],
  ])("%s with body %j answers %i", async (endpoint, body, expectedStatus) => {
    expect(await fetchStatus(moderator, endpoint, body)).toBe(expectedStatus);
  });
});

describe("the report list", () => {
  test("pages through each open report once, the oldest first", async () => {
    const { reportIds } = await reportWin(HIDING_REPORT_COUNT);

    const listedIds = (await listOpenReports(2)).map(({ id }) => id);

    expect(listedIds.filter((id) => reportIds.includes(id))).toEqual(reportIds);
  });

  test("shows the content of a post that its author has deleted", async () => {
    const { author, postId, reportId } = await reportWin();

    await author.api.posts.deletePost(postId);

    expect(await findOpenReport(reportId)).toMatchObject({ content: WIN_TEXT, targetState: "deleted" });
  });

  test("keeps a report open, and resolvable, after its reporter and target are purged", async () => {
    const { author, buddy } = await createAuthorAndBuddy();
    const postId = await shareWin(author);
    const reportId = await fileReport(author, {
      type: "comment",
      parentId: postId,
      id: await addComment(buddy, postId),
    });
    await deleteAccount(admin, author.uid);
    await purgeAccount(admin, author.uid);
    expect(await findOpenReport(reportId)).toMatchObject({ content: "Bravo!", target: null });

    await callEndpoint(moderator, `POST /reports/${reportId}/resolve`);

    expect(await findOpenReport(reportId)).toBeUndefined();
  });
});

describe("report actions", () => {
  test("resolve closes every report of the target", async () => {
    const { reportIds } = await reportWin(2);

    await callEndpoint(moderator, `POST /reports/${reportIds[0]}/resolve`);

    expect(await readDocument(`reports/${reportIds[1]}`)).toMatchObject({ state: "resolved" });
  });

  test("resolve is refused for a hidden post", async () => {
    const { reportId } = await reportWin(HIDING_REPORT_COUNT);

    expect(await fetchStatus(moderator, `POST /reports/${reportId}/resolve`)).toBe(400);
  });

  test("a restored post stays visible after one more report", async () => {
    const { postId, reportId } = await reportWin(HIDING_REPORT_COUNT);

    await callEndpoint(moderator, `POST /reports/${reportId}/restore`);
    await fileReport(await createTestUser(), { type: "post", id: postId });

    expect(await readDocument(`posts/${postId}`)).toMatchObject({ hidden: false });
  });

  test("remove deletes a post", async () => {
    const { postId, reportId } = await reportWin();

    await callEndpoint(moderator, `POST /reports/${reportId}/remove`);

    expect(await readDocument(`posts/${postId}`)).toMatchObject({ kind: "deleted" });
  });

  async function createRoom(host: TestUser, guest: TestUser): Promise<string> {
    const roomId = randomUUID();
    await host.api.rooms.createRoom(roomId, {
      name: "Scales",
      topic: null,
      capacity: 2,
      visibility: "buddies",
    });
    await guest.api.rooms.joinRoom(roomId);
    return roomId;
  }

  const CREATORS_BY_TYPE = {
    async comment(author, buddy) {
      const parentId = await shareWin(buddy);
      return { parentId, id: await addComment(author, parentId) };
    },
    async message(author, buddy) {
      const { threadId } = await author.api.threads.openDirectThread(buddy.uid);
      await author.api.threads.sendMessage({ id: "spam", threadId, text: "Buy strings" });
      return { parentId: threadId, id: "spam" };
    },
    async roomMessage(author, buddy) {
      const parentId = await createRoom(author, buddy);
      await author.api.rooms.sendMessage(parentId, { id: "spam", text: "Buy strings" });
      return { parentId, id: "spam" };
    },
  };

  test.each(Object.keys(CREATORS_BY_TYPE))("remove deletes a %s", async (type) => {
    const { author, buddy } = await createAuthorAndBuddy();
    const reportId = await fileReport(buddy, { type, ...(await CREATORS_BY_TYPE[type](author, buddy)) });

    await callEndpoint(moderator, `POST /reports/${reportId}/remove`);

    const { targetPath } = await readDocument(`reports/${reportId}`);
    expect(await readDocument(targetPath)).toBeNull();
  });

  test("remove closes a room", async () => {
    const { author, buddy } = await createAuthorAndBuddy();
    const roomId = await createRoom(author, buddy);

    await callEndpoint(
      moderator,
      `POST /reports/${await fileReport(buddy, { type: "room", id: roomId })}/remove`,
    );

    expect(await readDocument(`rooms/${roomId}`)).toMatchObject({ state: "closed" });
  });

  test.each(["remove", "restore"])("%s is refused for a reported user", async (action) => {
    const reportId = await fileReport(await createTestUser(), {
      type: "user",
      id: (await seedTestUser()).uid,
    });

    expect(await fetchStatus(moderator, `POST /reports/${reportId}/${action}`)).toBe(400);
  });

  test("a moderator cannot resolve a report about themselves", async () => {
    const reportId = await fileReport(await createTestUser(), { type: "user", id: moderator.uid });

    expect(await fetchStatus(moderator, `POST /reports/${reportId}/resolve`)).toBe(403);
  });

  test("the audit log names the action, moderator, author, report and note", async () => {
    const { author, reportId } = await reportWin();

    await callEndpoint(moderator, `POST /reports/${reportId}/remove`, { note: "Advertising" });

    expect((await callEndpoint(moderator, "GET /audit")).body.items).toContainEqual(
      expect.objectContaining({
        action: "remove",
        actorId: moderator.uid,
        subjectId: author.uid,
        reportId,
        note: "Advertising",
      }),
    );
  });
});

describe("user actions", () => {
  test("suspend stops an existing token", async () => {
    const { uid, api } = await createTestUser();

    await callEndpoint(moderator, `POST /users/${uid}/suspend`);

    await expect(api.passkeys.listPasskeys()).rejects.toMatchObject({ reason: "accountInactive" });
  });

  test("reinstate makes the same token work again", async () => {
    const { uid, api } = await createTestUser({ account: { status: "suspended" } });

    await callEndpoint(moderator, `POST /users/${uid}/reinstate`);

    await expect(api.passkeys.listPasskeys()).resolves.toEqual([]);
  });

  test.each(["suspend", "reinstate"])("%s writes an audit record", async (action) => {
    const { uid } = await seedTestUser();

    const { body } = await callEndpoint(moderator, `POST /users/${uid}/${action}`);

    expect(await readDocument(`auditLog/${body.id}`)).toMatchObject({
      action,
      actorId: moderator.uid,
      subjectId: uid,
    });
  });

  test.each(["suspend", "reinstate"])("%s does not change a deleted account", async (action) => {
    const { uid } = await seedTestUser({ account: { status: "deleted" } });

    await callEndpoint(moderator, `POST /users/${uid}/${action}`);

    expect(await readDocument(`accounts/${uid}`)).toMatchObject({ status: "deleted" });
  });

  test("a moderator cannot be suspended", async () => {
    const { uid } = await seedTestUser({ account: { role: "moderator" } });

    expect(await fetchStatus(moderator, `POST /users/${uid}/suspend`)).toBe(403);
  });
});
