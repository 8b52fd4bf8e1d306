import type { Page } from "@playwright/test";

import { admin, injectUploadFailure, waitUntil } from "@/__tests__/support/backend";
import { expect, test } from "@/__tests__/support/browser";
import {
  connectFakeMediaDevices,
  countStoredFiles,
  listServerRecordings,
  recordTake,
  seedRecording,
} from "@/__tests__/support/browser/recordings";

/** Plays "Take 1" until the media element has decoded its first second. */
async function expectPlayback(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Play Take 1" }).click();
  await page.waitForFunction(() => Number(document.querySelector("[role=slider]")?.ariaValueNow) >= 1);
}

async function expectUploaded(uid: string): Promise<void> {
  await expect.poll(() => listServerRecordings(uid)).toMatchObject([{ isUploaded: true }]);
}

for (const kind of ["audio", "video"]) {
  test(`${kind} uploads through an injected failure, and plays on both devices`, async ({
    browser,
    musician: { page, uid },
  }) => {
    await injectUploadFailure({ nameIncludes: uid, count: 3, status: 403 });
    await connectFakeMediaDevices(page);
    await page.goto("/journal");
    await page.getByRole("button", { name: `Record ${kind}` }).click();

    await recordTake(page);

    await expect(page.getByRole("img", { name: "Upload will retry" })).toBeVisible();
    await expectUploaded(uid);
    await expectPlayback(page);

    // The storage state has the sign-in, but not the local files.
    const secondDevice = await browser.newPage({ storageState: await page.context().storageState() });
    await secondDevice.goto("/journal");
    const download = secondDevice.waitForRequest(/alt=media/);
    await expectPlayback(secondDevice);
    await download;
    await secondDevice.close();
  });
}

test("a take that was recorded offline uploads after a restart", async ({ musician: { page, uid } }) => {
  await connectFakeMediaDevices(page);
  await page.goto("/journal");
  await page.getByRole("button", { name: "Record audio" }).click();
  await page.context().setOffline(true);
  await recordTake(page);
  await expect(page.getByRole("img", { name: "Waiting to upload" })).toBeVisible();

  await page.close();
  await page.context().setOffline(false);
  await (await page.context().newPage()).goto("/journal");

  await expectUploaded(uid);
  expect(await countStoredFiles(uid)).toBe(1);
});

test("a tap on the waveform seeks", async ({ musician: { page, uid } }) => {
  await seedRecording(uid, { durationSec: 200 });
  await page.goto("/journal");
  await page.getByRole("button", { name: "Play First read" }).click();
  await expect(page.getByText(/^0:0\d$/)).toBeVisible();

  await page.getByRole("slider").click();

  await expect(page.getByText(/^1:4[1-9]$/)).toBeVisible();
});

test("a recording is renamed, and then deleted with its file", async ({ musician: { page, uid } }) => {
  await seedRecording(uid);
  await page.goto("/journal");

  await page.getByRole("button", { name: "Options for First read" }).click();
  await page.getByRole("button", { name: "Rename" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Bars 17–32");
  await page.getByRole("button", { name: "Save" }).click();
  await expect.poll(() => listServerRecordings(uid)).toMatchObject([{ title: "Bars 17–32" }]);

  await page.getByRole("button", { name: "Options for Bars 17–32" }).click();
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("Hear yourself grow")).toBeVisible();
  await expect.poll(() => countStoredFiles(uid)).toBe(0);
});

test("a take from the Timer and one chosen in the summary belong to the session", async ({
  musician: { page, uid },
}) => {
  await seedRecording(uid);
  await connectFakeMediaDevices(page);
  await page.clock.install();
  await page.goto("/practice");
  await page.getByRole("button", { name: "Start", exact: true }).click();
  await page.getByRole("button", { name: "Record", exact: true }).click();
  await recordTake(page);
  await page.getByRole("button", { name: "Done" }).click();

  await page.clock.fastForward("03:00");
  await page.getByRole("button", { name: "Reset" }).click();
  await page.getByRole("button", { name: "1 recording" }).click();
  await page.getByRole("checkbox", { name: /First read/ }).click();

  const sessions = admin.firestore.collection(`users/${uid}/sessions`);
  const sessionId = await waitUntil(async () => (await sessions.get()).docs[0]?.id);
  await expect.poll(() => listServerRecordings(uid)).toMatchObject([{ sessionId }, { sessionId }]);
});
