import { expect, test } from "@/__tests__/support/browser";
import {
  connectFakeMicrophone,
  countOpenMicrophones,
  denyMicrophone,
} from "@/__tests__/support/browser/microphone";

test("acceptance 10: with the microphone denied, the Tuner shows the settings prompt", async ({
  musician: { page },
}) => {
  await denyMicrophone(page);
  await page.goto("/");

  await page.getByRole("button", { name: "Tuner" }).click();

  await expect(page.getByText("The tuner needs your microphone")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
});

test("a tone played into the Tuner shows its note until the Tuner is left", async ({
  musician: { page },
}) => {
  await connectFakeMicrophone(page, { frequencyHz: 196 });
  await page.goto("/");

  await page.getByRole("button", { name: "Tuner" }).click();
  await expect(page.getByRole("img", { name: "G 3" })).toBeVisible();
  await expect(page.getByText("0 cents · 196.0 Hz")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await expect.poll(() => countOpenMicrophones(page)).toBe(0);
});

test("the metronome keeps playing on the Timer and is stopped there", async ({ musician: { page } }) => {
  await page.goto("/practice");
  await page.getByRole("button", { name: "Metronome" }).click();
  await page.getByRole("button", { name: "Increase tempo" }).click();
  await page.getByRole("button", { name: "Start", exact: true }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("button", { name: "Stop metronome, 73 BPM" }).click();

  await expect(page.getByRole("button", { name: "Metronome", exact: true })).toBeVisible();
});

test("a quarter turn of the dial adds 75 BPM", async ({ musician: { page } }) => {
  await page.goto("/metronome");
  const box = await page.getByTestId("tempo-dial").boundingBox();
  if (box === null) throw new Error("tempo-dial has no bounding box");
  const ringInset = 11;

  await page.mouse.move(box.x + box.width / 2, box.y + ringInset);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - ringInset, box.y + box.height / 2, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole("status", { name: "147 BPM, Allegro" })).toBeVisible();
});
