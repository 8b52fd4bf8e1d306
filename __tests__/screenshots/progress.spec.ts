import { createPiece } from "@/__tests__/support/app/records";
import { captureScreen, expect, test } from "@/__tests__/support/browser";
import { createPastSession, seedPracticeRecords } from "@/__tests__/support/browser/practiceRecords";

const PIECES = [
  createPiece({ title: "Partita No. 2, Allemanda", status: "polishing" }),
  createPiece({
    title: "Violin Concerto in D major, Op. 35: I. Allegro moderato assai",
    composer: "Tchaikovsky",
  }),
  createPiece({ title: "Scales and arpeggios", composer: null, isShownToOthers: false }),
  createPiece({ title: "Méditation", composer: "Massenet", status: "archived" }),
];
const DURATIONS_MIN = [42, 25, 66, 35, 18, 51, 30];
const DAYS_AGO = [0, 0, 1, 2, 3, 4, 5, 6, 7, 9, 10, 12, 15, 18, 21, 24, 27, 33, 120];

function seedPractice(musician) {
  const sessions = DAYS_AGO.map((daysAgo, index) =>
    createPastSession(musician, daysAgo, {
      time: index % 2 === 0 ? "10:15" : "07:40",
      pieceId: PIECES[index % 3].id,
      durationSec: DURATIONS_MIN[index % DURATIONS_MIN.length] * 60,
      goal: index % 3 === 0 ? "Bars 17–32, even sixteenths" : null,
      note: index % 4 === 0 ? "Start at bar 17. The shift is better in third position." : null,
      mood: index % 3 === 2 ? null : 5 - (index % 4),
    }),
  );
  return seedPracticeRecords(musician, { pieces: PIECES, sessions });
}

/** Replaces the camera with a canvas, or with a refusal. */
function installCamera(page, { isAllowed }) {
  return page.addInitScript((isAllowed) => {
    navigator.mediaDevices.getUserMedia = async () => {
      if (!isAllowed) throw new DOMException("Permission denied", "NotAllowedError");
      const canvas = document.createElement("canvas");
      const context = canvas.getContext("2d");
      context.fillStyle = "#3a271f";
      setInterval(() => context.fillRect(0, 0, canvas.width, canvas.height), 100);
      return canvas.captureStream();
    };
  }, isAllowed);
}

test("profile", async ({ createMusician }) => {
  const musician = await createMusician({
    profile: { displayName: "Maya Lindqvist", instruments: ["violin", "piano"] },
    settings: { dailyGoalMin: 30 },
  });
  const { page } = musician;
  await seedPractice(musician);
  await page.goto("/profile");
  await expect(page.getByRole("group", { name: "8 day streak" })).toBeVisible();
  await captureScreen(page, "profile");

  await page.getByRole("button", { name: "Previous week" }).click();
  await page.getByRole("button", { name: /^Thursday/ }).click();
  await page.getByRole("button", { name: "Previous month" }).click();
  await page.getByRole("slider").click({ position: { x: 240, y: 30 } });
  await captureScreen(page, "profile-earlier-periods");

  await page.getByRole("button", { name: /^Show all/ }).click();
  await page.getByRole("button", { name: /^5 rooms/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "profile-badges");

  await page.getByRole("button", { name: /^50 hours/ }).click();
  await captureScreen(page, "profile-badge-details");
});

test("profile on the first day", async ({ createMusician }) => {
  const { page } = await createMusician({ profile: { displayName: "Maximiliana Featherstonehaughs" } });
  await installCamera(page, { isAllowed: false });
  await page.goto("/profile");
  await expect(page.getByRole("group", { name: "0 day streak" })).toBeVisible();
  await captureScreen(page, "profile-empty");

  await page.getByRole("button", { name: "Change photo" }).click();
  await captureScreen(page, "profile-photo-menu");

  await page.getByRole("button", { name: "Take a photo" }).click();
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
  await captureScreen(page, "profile-camera-denied");
});

test("profile camera", async ({ musician: { page } }) => {
  await installCamera(page, { isAllowed: true });
  await page.goto("/profile");
  await page.getByRole("button", { name: "Change photo" }).click();
  await page.getByRole("button", { name: "Take a photo" }).click();
  await expect(page.getByRole("button", { name: "Capture" })).toBeEnabled();
  await captureScreen(page, "profile-camera");
});

test("history and pieces", async ({ musician }) => {
  const { page } = musician;
  await seedPractice(musician);
  await page.goto("/history");
  await expect(page.getByRole("heading", { name: "Yesterday" })).toBeVisible();
  await captureScreen(page, "history");

  await page
    .getByRole("button", { name: /Partita/ })
    .first()
    .click();
  await captureScreen(page, "history-edit");

  await page.goto("/pieces");
  await expect(page.getByRole("heading", { name: "Archived" })).toBeVisible();
  await captureScreen(page, "pieces");

  await page.getByRole("button", { name: /Partita/ }).click();
  await expect(page.getByText(/Latest note/)).toBeVisible();
  await captureScreen(page, "piece");

  await page.getByRole("button", { name: "Piece options" }).click();
  await captureScreen(page, "piece-menu");

  await page.goto(`/pieces/${PIECES[3].id}`);
  await expect(page.getByText(/will gather here/)).toBeVisible();
  await captureScreen(page, "piece-empty");
});

test("empty history and pieces", async ({ musician: { page } }) => {
  await page.goto("/history");
  await expect(page.getByText("No sessions yet")).toBeVisible();
  await captureScreen(page, "history-empty");

  await page.goto("/pieces");
  await expect(page.getByText("Your repertoire starts here")).toBeVisible();
  await captureScreen(page, "pieces-empty");
});

test("history offline", async ({ musician }) => {
  const { page } = musician;
  await seedPracticeRecords(musician, {
    sessions: [createPastSession(musician, 1), createPastSession(musician, 120)],
  });
  await page.goto("/profile");
  await expect(page.getByRole("group", { name: "20 total minutes" })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole("button", { name: "History" }).click();
  await expect(page.getByText(/need a connection/)).toBeVisible();
  await captureScreen(page, "history-offline");
});
