import { millisecondsInDay } from "date-fns/constants";

import { createPiece, createSession } from "@/__tests__/support/app/records";
import { injectUploadFailure } from "@/__tests__/support/backend";
import { captureScreen, expect, test } from "@/__tests__/support/browser";
import type { Musician } from "@/__tests__/support/browser/fixtures";
import { denyMicrophone } from "@/__tests__/support/browser/microphone";
import {
  connectFakeMediaDevices,
  recordTake,
  seedRecording,
  startRecording,
} from "@/__tests__/support/browser/recordings";

const LONG_TITLE = "Sonata for Violin and Piano in A major, Recitativo-Fantasia";
const LEVELS = Array.from({ length: 80 }, (_, index) =>
  Math.round(15 + 60 * Math.abs(Math.sin(index / 2.3) * Math.cos(index / 9))),
);

async function seedJournal({ uid, api }: Musician): Promise<void> {
  for (const [id, title] of [
    ["bach", "Partita No. 2, Allemanda"],
    ["franck", LONG_TITLE],
  ]) {
    await api.userData.commitWrite(uid, { collection: "pieces", id, record: createPiece({ id, title }) });
  }
  const session = createSession({
    id: "session",
    pieceId: "bach",
    localDate: new Date().toISOString().slice(0, 10),
  });
  await api.userData.commitWrite(uid, { collection: "sessions", id: session.id, record: session });

  const takes = [
    { title: "Take 7, full run", pieceId: "bach", ageDays: 0, durationSec: 252, sessionId: session.id },
    { title: "Bars 17–32", pieceId: "bach", ageDays: 9, durationSec: 68 },
    { title: "First read", pieceId: "bach", ageDays: 57, durationSec: 340 },
    { title: "Bow arm check", pieceId: "franck", ageDays: 14, durationSec: 48, kind: "video" as const },
    { title: LONG_TITLE, pieceId: "franck", ageDays: 20, isUploaded: false },
  ];
  for (const { ageDays, ...fields } of takes) {
    await seedRecording(uid, {
      ...fields,
      levels: LEVELS,
      createdAt: Date.now() - ageDays * millisecondsInDay,
    });
  }
}

test("journal", async ({ musician }) => {
  const { page } = musician;
  await seedJournal(musician);
  await page.goto("/journal");
  await page.getByRole("button", { name: "Play Take 7, full run" }).click();
  await expect(page.getByText(/^0:0\d$/)).toBeVisible();
  await page.getByRole("slider").click();
  await captureScreen(page, "journal-playing");

  await page.getByRole("button", { name: /Then and now, Partita/ }).click();
  await page.getByRole("button", { name: "Play both" }).click();
  await captureScreen(page, "journal-then-and-now");
  await page.keyboard.press("Escape");

  await page.getByRole("button", { name: "Options for Take 7, full run" }).click();
  await captureScreen(page, "journal-menu");
  await page.getByRole("button", { name: "Rename" }).click();
  await expect(page.getByRole("textbox")).toBeVisible();
  await captureScreen(page, "journal-rename");
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByRole("button", { name: "Options for Take 7, full run" }).click();
  await page.getByRole("button", { name: "Attach to a session" }).click();
  await expect(page.getByRole("radio")).toBeVisible();
  await captureScreen(page, "journal-session-picker");

  await page.goto("/journal/attach?sessionId=session");
  await expect(page.getByRole("checkbox").first()).toBeVisible();
  await captureScreen(page, "journal-attach");
});

test("empty journal and denied permissions", async ({ musician: { page } }) => {
  await denyMicrophone(page);
  await page.goto("/journal");
  await expect(page.getByText("Hear yourself grow")).toBeVisible();
  await captureScreen(page, "journal-empty");

  await page.getByRole("button", { name: "Upload settings" }).click();
  await captureScreen(page, "journal-upload-settings");
  await page.keyboard.press("Escape");

  await page.getByRole("button", { name: "Record audio" }).click();
  await expect(page.getByText("Recording needs the microphone")).toBeVisible();
  await captureScreen(page, "recorder-microphone-denied");

  await page.getByRole("radio", { name: "Video" }).click();
  await expect(page.getByText("Video needs the camera")).toBeVisible();
  await captureScreen(page, "recorder-camera-denied");
});

test("audio recorder", async ({ musician }) => {
  const { page } = musician;
  await seedJournal(musician);
  await connectFakeMediaDevices(page);
  await page.goto("/journal/record?kind=audio&pieceId=franck");
  await page.getByRole("radio", { name: "Audio" }).click();
  await expect(page.getByRole("button", { name: "Start recording" })).toBeVisible();
  await captureScreen(page, "recorder-audio-ready");

  await startRecording(page, 7);
  await captureScreen(page, "recorder-audio-recording");

  // A request that is never answered keeps the upload in progress.
  await page.route(/\/o\?name=recordings/, () => undefined);
  await page.getByRole("button", { name: "Stop recording" }).click();
  await expect(page.getByRole("progressbar", { name: "Uploading" })).toBeVisible();
  await captureScreen(page, "recorder-saved");
});

test("video recorder and delayed uploads", async ({ musician: { page, uid } }) => {
  await injectUploadFailure({ nameIncludes: uid, count: 100, status: 403 });
  await connectFakeMediaDevices(page);
  await page.goto("/journal");
  await page.getByRole("button", { name: "Record video" }).click();
  await recordTake(page);
  await page.getByRole("button", { name: "Another take" }).click();
  await expect(page.getByRole("button", { name: "Start recording" })).toBeEnabled();
  await captureScreen(page, "recorder-video-ready");

  await startRecording(page);
  await captureScreen(page, "recorder-video-recording");
  await page.getByRole("button", { name: "Stop recording" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Play Take 2" }).click();
  await captureScreen(page, "journal-video-retrying");

  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Play Take 1" }).click();
  await captureScreen(page, "journal-offline");
});

test("a session's recordings in History", async ({ musician }) => {
  const { page, uid } = musician;
  await seedJournal(musician);
  await seedRecording(uid, {
    title: "After the lesson",
    sessionId: "session",
    levels: LEVELS,
    createdAt: Date.now(),
  });
  await page.goto("/history");
  const sessionCard = page.getByRole("button", { name: /\d recording/ });
  await expect(sessionCard).toBeVisible();
  await captureScreen(page, "history-recordings");

  await sessionCard.click();
  await page.getByRole("button", { name: "Play After the lesson" }).click();
  await expect(page.getByRole("button", { name: /^Speed/ })).toBeVisible();
  await captureScreen(page, "history-edit-recordings");
});
