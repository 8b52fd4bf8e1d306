import { admin, createTestUser, waitUntil } from "@/__tests__/support/backend";
import { captureScreen, expect, test } from "@/__tests__/support/browser";
import { makeBuddies } from "@/__tests__/support/buddies";
import { listDocumentIds, shareWin, waitForPointer } from "@/__tests__/support/feed";
import { seedPiece, seedSession } from "@/__tests__/support/practice";
import { seedWin } from "@/dev/seed/seedWin";
import type { InstrumentId } from "@/types/instrument";

const LONG_NAME = "Maximiliana Featherstonehaughs";
const LONG_TITLE = "Concerto for Violoncello in B minor, Op. 104, Adagio ma non t";

async function createBuddy(musician, displayName: string, instrument: InstrumentId) {
  const { timeZone } = musician.settings;
  const buddy = await createTestUser({
    profile: { displayName, instruments: [instrument] },
    settings: { timeZone },
  });
  await makeBuddies(buddy, musician);
  return buddy;
}

/** Moves the "are buddies" rows two days back, below the posts. */
async function backdateBuddyRows({ uid }, buddyCount: number): Promise<void> {
  await waitUntil(async () => (await listDocumentIds(`users/${uid}/feed`)).length === buddyCount);
  const { docs } = await admin.firestore.collection(`users/${uid}/feed`).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ createdAt: Date.now() - 2 * 24 * 3600 * 1000 })));
}

async function seedRecording({ uid }): Promise<string> {
  const { id } = await admin.firestore.collection(`users/${uid}/recordings`).add({
    kind: "audio",
    fileId: "take",
    durationSec: 134,
    title: "Prélude, from memory",
    pieceId: null,
    sessionId: null,
    createdAt: Date.now(),
    levels: Array.from({ length: 80 }, (_, index) => 20 + ((index * index * 37) % 75)),
    isUploaded: true,
  });
  return id;
}

async function startRun(user, title: string, elapsedSec: number, paused = false): Promise<void> {
  const pieceId = await seedPiece(user, { title });
  await user.api.feed.updatePracticingNow({ sessionId: "run", pieceId, elapsedSec, paused });
}

test("the Feed without buddies", async ({ musician: { page } }) => {
  await page.goto("/feed");
  await expect(page.getByText("Add buddies to see their progress")).toBeVisible();
  await captureScreen(page, "feed-empty");
});

test("the Feed, a post and the report sheet", async ({ createMusician }) => {
  const maya = await createMusician({ profile: { displayName: "Maya Okafor", instruments: ["cello"] } });
  const { page } = maya;
  const jonas = await createBuddy(maya, "Jonas Weber", "violin");
  const priya = await createBuddy(maya, "Priya Nair", "cello");
  const aiko = await createBuddy(maya, "Aiko Tanaka", "clarinet");
  await backdateBuddyRows(maya, 3);
  await startRun(jonas, "Clair de lune", 1450);
  await seedSession(aiko, { daysAgo: 0, pieceId: await seedPiece(aiko, { title: "Long tones" }) });
  await seedSession(aiko, {
    daysAgo: 0,
    durationSec: 2100,
    pieceId: await seedPiece(aiko, { title: "Concerto in A, Adagio" }),
  });
  const postId = await seedWin(admin, {
    authorId: priya.uid,
    text: "Played the whole Prélude from memory for the first time. Only took since March.",
    visibility: "public",
    recordingId: await seedRecording(priya),
    minutesAgo: 70,
    cheererIds: [maya.uid],
    comments: [
      [jonas.uid, "That last page is no joke. Bravo!"],
      [maya.uid, "Which fingering did you settle on for the chromatic run near the end?"],
    ],
  });
  await waitForPointer(maya, postId);

  await page.goto("/feed");
  await expect(page.getByText("Cheered")).toBeVisible();
  await expect(page.getByText("Jonas is practicing")).toBeVisible();
  await captureScreen(page, "feed");

  await shareWin(jonas);
  await expect(page.getByRole("button", { name: "New posts" })).toBeVisible();
  await captureScreen(page, "feed-new-posts");

  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByText("Practicing now").scrollIntoViewIfNeeded();
  await captureScreen(page, "home-practicing-now");

  await page.getByRole("tab", { name: "Feed" }).click();
  await page.context().setOffline(true);
  await expect(page.getByText("This is your saved feed.")).toBeVisible();
  await captureScreen(page, "feed-offline");
  await page.context().setOffline(false);

  await page.goto(`/posts/${postId}`);
  await expect(page.getByText("That last page is no joke.")).toBeVisible();
  await captureScreen(page, "post");

  await page.getByRole("button", { name: "Post options" }).click();
  await page.getByRole("button", { name: "Report post" }).click();
  await page.getByRole("radio", { name: "Spam or advertising" }).click();
  await captureScreen(page, "report");
});

test("the Feed with long text and the user's own win", async ({ musician }) => {
  const { page, uid } = musician;
  const buddy = await createBuddy(musician, LONG_NAME, "classicalGuitar");
  await startRun(buddy, LONG_TITLE, 4000, true);
  const postId = await seedWin(admin, {
    authorId: uid,
    text: "The shift in bar 17 landed ten times in a row.",
    minutesAgo: 0,
    cheererIds: [buddy.uid],
    comments: [[buddy.uid, "Wonderful!"]],
  });
  await waitForPointer(musician, postId);

  await page.goto("/feed");
  await expect(page.getByText("1 cheer")).toBeVisible();
  await expect(page.getByText("Paused")).toBeVisible();
  await captureScreen(page, "feed-own-win");
});

test("a hidden post and one that is not available", async ({ musician }) => {
  const { page } = musician;
  const postId = await shareWin(musician);
  await admin.firestore.doc(`posts/${postId}`).update({ hidden: true });

  await page.goto(`/posts/${postId}`);
  await expect(page.getByText("No comments yet.")).toBeVisible();
  await captureScreen(page, "post-hidden");

  await page.goto("/posts/unknown");
  await expect(page.getByText("This post isn’t available")).toBeVisible();
  await captureScreen(page, "post-unavailable");
});

test("the win composer", async ({ musician }) => {
  const { page } = musician;
  await seedRecording(musician);

  await page.goto("/posts/new");
  await expect(page.getByRole("button", { name: "Add a recording" })).toBeVisible();
  await captureScreen(page, "win-composer-empty");

  await page.getByRole("textbox").fill("Played the whole Prélude from memory for the first time.");
  await page.getByRole("button", { name: "Add a recording" }).click();
  await page.getByRole("radio", { name: /Prélude, from memory/ }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureScreen(page, "win-composer");
});
