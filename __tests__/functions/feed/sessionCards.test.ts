import { Timestamp } from "firebase-admin/firestore";

import { createPiece, createSession } from "@/__tests__/support/app/records";
import {
  admin,
  createDependenciesAt,
  createTestUser,
  readDocument,
  type TestUser,
  waitForAssertion,
} from "@/__tests__/support/backend";
import { findMiddayTimeZone } from "@/__tests__/support/browser/findMiddayTimeZone";
import { createAuthorAndBuddy, fetchFeedItems, waitForPointer } from "@/__tests__/support/feed";
import { addDaysToDate, toLocalDate } from "@/domain/calendar";
import { getSessionCardId } from "@/domain/posts";
import { expireSessionCards } from "@/functions/feed/purge";
import { syncSessionCard } from "@/functions/feed/sessionCards";
import type { Piece } from "@/types/piece";
import type { SessionCardEntry } from "@/types/post";
import type { Session } from "@/types/session";

// The triggers read the system clock, so the authors live where the date cannot change during a test.
const TIME_ZONE = findMiddayTimeZone(new Date());
const TODAY = toLocalDate(new Date(), TIME_ZONE);
const AUTHOR_OPTIONS = { settings: { timeZone: TIME_ZONE } };

async function saveSession({ api, uid }: TestUser, fields: Partial<Session> = {}): Promise<Session> {
  const record = createSession({ localDate: TODAY, source: "manual", ...fields });
  await api.userData.commitWrite(uid, { collection: "sessions", id: record.id, record });
  return record;
}

async function savePiece({ api, uid }: TestUser, fields: Partial<Piece> = {}): Promise<Piece> {
  const record = createPiece(fields);
  await api.userData.commitWrite(uid, { collection: "pieces", id: record.id, record });
  return record;
}

function setSharesActivity({ api, uid, settings }: TestUser, sharesActivity: boolean): Promise<void> {
  return api.userData.commitWrite(uid, {
    collection: "settings",
    id: uid,
    record: { ...settings, sharesActivity },
  });
}

function readCard({ uid }: TestUser, localDate = TODAY) {
  return readDocument(`posts/${getSessionCardId(uid, localDate)}`);
}

function waitForEntries(author: TestUser, expectedEntries: SessionCardEntry[]): Promise<void> {
  return waitForAssertion(async () => expect((await readCard(author))?.entries).toEqual(expectedEntries));
}

/** An author whose card has ten minutes of "Partita No. 2". */
async function createAuthorWithCard() {
  const author = await createTestUser(AUTHOR_OPTIONS);
  const piece = await savePiece(author);
  const session = await saveSession(author, { pieceId: piece.id });
  await waitForEntries(author, [{ pieceTitle: piece.title, durationSec: 600 }]);
  return { author, piece, session };
}

test("a buddy sees the piece and the minutes, and no note, goal or mood", async () => {
  const { author, buddy } = await createAuthorAndBuddy(AUTHOR_OPTIONS);
  const piece = await savePiece(author);

  await saveSession(author, { pieceId: piece.id, note: "Private note", goal: "Private goal", mood: 2 });

  await waitForPointer(buddy, getSessionCardId(author.uid, TODAY));
  expect(await readCard(author)).toEqual({
    authorId: author.uid,
    kind: "session",
    localDate: TODAY,
    entries: [{ pieceTitle: "Partita No. 2", durationSec: 600 }],
    visibility: "buddies",
    hidden: false,
    createdAt: expect.any(Timestamp),
  });
});

test("a replayed session gives one feed item", async () => {
  const { author, session } = await createAuthorWithCard();

  await saveSession(author, session);
  await syncSessionCard(admin, author.uid, TODAY);

  await waitForPointer(author, getSessionCardId(author.uid, TODAY));
  expect(await fetchFeedItems(author, author)).toMatchObject([{ post: { entries: [{ durationSec: 600 }] } }]);
});

test("a session trigger that is delivered twice changes nothing", async () => {
  const { author } = await createAuthorWithCard();
  const expectedCard = await readCard(author);

  await syncSessionCard(admin, author.uid, TODAY);

  expect(await readCard(author)).toEqual(expectedCard);
});

test("a second session joins the card and moves it to the top of the feed", async () => {
  const { author, piece } = await createAuthorWithCard();
  const firstCreatedAt = (await readCard(author))?.createdAt.toMillis();

  await saveSession(author, { pieceId: piece.id });

  await waitForAssertion(async () => {
    const items = await fetchFeedItems(author, author);
    expect(items).toMatchObject([{ post: { entries: [{ durationSec: 1200 }] } }]);
    expect(items[0]?.createdAt).toBeGreaterThan(firstCreatedAt);
  });
});

test("a session on a past date creates no card", async () => {
  const author = await createTestUser(AUTHOR_OPTIONS);
  const yesterday = addDaysToDate(TODAY, -1);
  await saveSession(author, { localDate: yesterday });

  await syncSessionCard(admin, author.uid, yesterday);

  expect(await readCard(author, yesterday)).toBeNull();
});

test("a run that is dated far in the future creates no card", async () => {
  const author = await createTestUser(AUTHOR_OPTIONS);
  await saveSession(author, { source: "timer", startedAt: Date.now(), localDate: "2099-01-01" });

  await syncSessionCard(admin, author.uid, "2099-01-01");

  expect(await readCard(author, "2099-01-01")).toBeNull();
});

test("a session creates no card while sharesActivity is off", async () => {
  const author = await createTestUser({ settings: { timeZone: TIME_ZONE, sharesActivity: false } });
  await saveSession(author);

  await syncSessionCard(admin, author.uid, TODAY);

  expect(await readCard(author)).toBeNull();
});

test("the card follows an edited session", async () => {
  const { author, session } = await createAuthorWithCard();

  await saveSession(author, { ...session, durationSec: 300 });

  await waitForEntries(author, [{ pieceTitle: "Partita No. 2", durationSec: 300 }]);
});

test("deleting the only session empties the card", async () => {
  const { author, session } = await createAuthorWithCard();

  await author.api.userData.commitWrite(author.uid, { collection: "sessions", id: session.id, record: null });

  await waitForEntries(author, []);
});

test("turning isShownToOthers off removes the title from an existing card", async () => {
  const { author, piece } = await createAuthorWithCard();

  await savePiece(author, { ...piece, isShownToOthers: false });

  await waitForEntries(author, [{ pieceTitle: null, durationSec: 600 }]);
});

test("a piece that is synced after its session gives the card its title", async () => {
  const author = await createTestUser(AUTHOR_OPTIONS);
  await saveSession(author, { pieceId: "late" });
  await waitForEntries(author, [{ pieceTitle: null, durationSec: 600 }]);

  await savePiece(author, { id: "late" });

  await waitForEntries(author, [{ pieceTitle: "Partita No. 2", durationSec: 600 }]);
});

test("sharesActivity empties an existing card while it is off", async () => {
  const { author } = await createAuthorWithCard();

  await setSharesActivity(author, false);
  await waitForEntries(author, []);

  await setSharesActivity(author, true);
  await waitForEntries(author, [{ pieceTitle: "Partita No. 2", durationSec: 600 }]);
});

test("a deleted card does not return with the next session", async () => {
  const { author } = await createAuthorWithCard();
  await author.api.posts.deletePost(getSessionCardId(author.uid, TODAY));
  await saveSession(author);

  await syncSessionCard(admin, author.uid, TODAY);

  expect(await readCard(author)).toMatchObject({ kind: "deleted" });
});

test("a time zone that Intl rejects gets the card of the UTC date", async () => {
  const author = await createTestUser({ settings: { timeZone: "Mars/Olympus" } });
  await saveSession(author, { localDate: "2024-06-01" });

  await syncSessionCard(createDependenciesAt(new Date("2024-06-01T12:00Z")), author.uid, "2024-06-01");

  expect(await readCard(author, "2024-06-01")).toMatchObject({ entries: [{ durationSec: 600 }] });
});

test("a deleted account gets no card", async () => {
  const author = await createTestUser();
  await saveSession(author, { localDate: "2020-01-01" });
  await admin.firestore.doc(`accounts/${author.uid}`).update({ status: "deleted" });

  await syncSessionCard(createDependenciesAt(new Date("2020-01-01T12:00Z")), author.uid, "2020-01-01");

  expect(await readCard(author, "2020-01-01")).toBeNull();
});

test("the job deletes a card after 60 days", async () => {
  const { author } = await createAuthorWithCard();
  const reference = admin.firestore.doc(`posts/${getSessionCardId(author.uid, TODAY)}`);
  await reference.update({ createdAt: Timestamp.fromDate(new Date("2020-01-01")) });

  await expireSessionCards(admin, new Date("2020-03-01"));

  expect(await readCard(author)).toMatchObject({ kind: "deleted" });
});
