import { createPiece } from "@/__tests__/support/app/records";
import { readDocument, waitUntil } from "@/__tests__/support/backend";
import { expect, test } from "@/__tests__/support/browser";
import { createPastSession, seedPracticeRecords } from "@/__tests__/support/browser/practiceRecords";

test("editing a session older than the cache updates the Profile's total", async ({ musician }) => {
  const { page } = musician;
  await seedPracticeRecords(musician, { sessions: [createPastSession(musician, 200, { note: "Long ago" })] });
  await page.goto("/profile");
  await page.getByRole("button", { name: "History" }).click();

  await page.getByText("Long ago").click();
  await page.getByRole("radio", { name: "45 minutes" }).click();
  await page.getByRole("button", { name: "Save changes" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("group", { name: "45 total minutes" })).toBeVisible();
});

test("scrolling History reaches a second page of older sessions", async ({ musician }) => {
  const { page } = musician;
  const sessions = Array.from({ length: 21 }, (_, index) =>
    createPastSession(musician, 200, { startedAt: index, note: `Note ${index}.` }),
  );
  await seedPracticeRecords(musician, { sessions });
  await page.goto("/history");
  await page.getByText("Note 20.").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText("Note 0.")).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("deleting a piece keeps its minutes", async ({ musician }) => {
  const { page, uid } = musician;
  const piece = createPiece();
  await seedPracticeRecords(musician, {
    pieces: [piece],
    sessions: [createPastSession(musician, 1, { pieceId: piece.id })],
  });
  await page.goto("/profile");
  await page.getByRole("button", { name: "Pieces" }).click();
  await page.getByText(piece.title).last().click();

  await page.getByRole("button", { name: "Piece options" }).click();
  await page.getByRole("button", { name: "Delete piece" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await waitUntil(async () => (await readDocument(`users/${uid}/pieces/${piece.id}`)) === null);
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("group", { name: "10 total minutes" })).toBeVisible();
});

test("a library photo becomes a 512-pixel avatar", async ({ musician: { page, uid } }) => {
  await page.goto("/profile");
  await page.getByRole("button", { name: "Change photo" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from library" }).click();

  await (await fileChooser).setFiles("assets/icon.png");

  const avatar = page.getByRole("button", { name: "Change photo" }).locator(`img[src*="${uid}"]`);
  await expect(avatar.first()).toHaveJSProperty("naturalWidth", 512);
});
