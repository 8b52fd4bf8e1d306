import { randomUUID } from "node:crypto";

import { createPiece, createSession } from "@/__tests__/support/app/records";
import {
  admin,
  createTestUser,
  listPushes,
  readDocument,
  type TestUser,
  waitForAssertion,
  waitUntil,
} from "@/__tests__/support/backend";
import { findMiddayTimeZone } from "@/__tests__/support/browser/findMiddayTimeZone";
import { makeBuddies } from "@/__tests__/support/buddies";
import { createAuthorAndBuddy, listDocumentIds } from "@/__tests__/support/feed";
import { fanOutPracticingNow } from "@/functions/feed/practicingBuddies";
import type { Unsubscribe } from "@/types/common";
import type { Piece } from "@/types/piece";
import type { PracticingNow, RunStatus } from "@/types/practicingNow";

const RUN: RunStatus = { sessionId: "run", pieceId: "piece", elapsedSec: 0, paused: false };

const unsubscribes: Unsubscribe[] = [];
afterEach(() => unsubscribes.splice(0).forEach((unsubscribe) => unsubscribe()));

/** Returns a function that waits until the items that `user` sees match. */
function observePracticingBuddies({ api, uid }: TestUser) {
  let items: PracticingNow[] | Error | undefined;
  unsubscribes.push(
    api.feed.subscribeToPracticingBuddies(uid, {
      onValue: (value) => (items = value),
      onError: (error) => (items = error),
    }),
  );
  return (expectedItems: Partial<PracticingNow>[]) =>
    waitForAssertion(() => expect(items).toMatchObject(expectedItems));
}

function savePiece({ api, uid }: TestUser, fields: Partial<Piece> = {}): Promise<void> {
  return api.userData.commitWrite(uid, {
    collection: "pieces",
    id: "piece",
    record: createPiece({ ...fields, id: "piece" }),
  });
}

function readItem({ uid }: TestUser) {
  return readDocument(`practicingNow/${uid}`);
}

async function registerToken({ api }: TestUser): Promise<string> {
  const token = randomUUID();
  await api.pushTokens.registerToken(token);
  return token;
}

test("a buddy follows a run from its start through a pause to its end", async () => {
  const { author, buddy } = await createAuthorAndBuddy();
  await savePiece(author);
  const waitForItems = observePracticingBuddies(buddy);

  await author.api.feed.updatePracticingNow(RUN);
  await waitForItems([{ id: author.uid, pieceTitle: "Partita No. 2", paused: false }]);

  await author.api.feed.updatePracticingNow({ ...RUN, elapsedSec: 90, paused: true });
  await waitForItems([{ accumulatedSec: 90, paused: true }]);

  await author.api.feed.updatePracticingNow(null);
  await waitForItems([]);
});

test("a new buddy sees a run that has already started", async () => {
  const [author, buddy] = await Promise.all([createTestUser(), createTestUser()]);
  await author.api.feed.updatePracticingNow(RUN);

  await makeBuddies(author, buddy);

  await observePracticingBuddies(buddy)([{ id: author.uid }]);
});

test("a removed buddy no longer sees the run", async () => {
  const { author, buddy } = await createAuthorAndBuddy();
  await author.api.feed.updatePracticingNow(RUN);
  const waitForItems = observePracticingBuddies(buddy);
  await waitForItems([{ id: author.uid }]);

  await author.api.buddies.removeBuddy(buddy.uid);

  await waitForItems([]);
});

test("the title of a piece that is not shown to others is left out", async () => {
  const author = await createTestUser();
  await savePiece(author, { isShownToOthers: false });

  await author.api.feed.updatePracticingNow(RUN);

  expect(await readItem(author)).toMatchObject({ pieceTitle: null });
});

test("a piece that is synced after the start supplies the title", async () => {
  const author = await createTestUser();
  await author.api.feed.updatePracticingNow(RUN);

  await savePiece(author);

  await waitUntil(async () => (await readItem(author))?.pieceTitle === "Partita No. 2");
});

test("no item exists while sharesActivity is off", async () => {
  const author = await createTestUser({ settings: { sharesActivity: false } });

  await author.api.feed.updatePracticingNow(RUN);

  expect(await readItem(author)).toBeNull();
});

test("syncing the session of a run that ended offline removes the item", async () => {
  const author = await createTestUser();
  await author.api.feed.updatePracticingNow(RUN);
  const record = createSession({ id: RUN.sessionId, localDate: "2020-01-01" });

  await author.api.userData.commitWrite(author.uid, { collection: "sessions", id: record.id, record });

  await waitUntil(async () => (await readItem(author)) === null);
});

test("a run past three hours reaches no buddy", async () => {
  const { author, buddy } = await createAuthorAndBuddy();
  await author.api.feed.updatePracticingNow({ ...RUN, elapsedSec: 4 * 3600 });

  await fanOutPracticingNow(admin, author.uid);

  expect(await listDocumentIds(`users/${buddy.uid}/practicingBuddies`)).toEqual([]);
});

describe("the started notification", () => {
  const AUTHOR_OPTIONS = {
    profile: { displayName: "Jonas Weber" },
    settings: { timeZone: findMiddayTimeZone(new Date()) },
  };

  test("names the buddy and opens the Feed", async () => {
    const { author, buddy } = await createAuthorAndBuddy(AUTHOR_OPTIONS);
    const token = await registerToken(buddy);

    await author.api.feed.updatePracticingNow(RUN);

    await waitForAssertion(async () =>
      expect(await listPushes(token)).toMatchObject([
        { title: "Jonas Weber started practicing", data: { kind: "buddyStarted", path: "/feed" } },
      ]),
    );
  });

  test("is sent once a day", async () => {
    const { author, buddy } = await createAuthorAndBuddy(AUTHOR_OPTIONS);
    const token = await registerToken(buddy);
    await author.api.feed.updatePracticingNow(RUN);
    await waitUntil(async () => (await listPushes(token)).length > 0);
    await author.api.feed.updatePracticingNow(null);

    await author.api.feed.updatePracticingNow({ ...RUN, sessionId: "second" });
    await fanOutPracticingNow(admin, author.uid);

    expect(await listPushes(token)).toHaveLength(1);
  });
});
