import { captureScreen, expect, test } from "@/__tests__/support/browser";
import { connectFakeMicrophone, denyMicrophone } from "@/__tests__/support/browser/microphone";

test("tuner", async ({ musician: { page } }) => {
  await connectFakeMicrophone(page, { frequencyHz: 440.4, vibratoCents: 3 });
  await page.goto("/tuner");
  await page.getByRole("radio", { name: "Concert pitch" }).click();
  await expect(page.getByText("In tune")).toBeVisible();
  await captureScreen(page, "tuner-in-tune");

  await page.getByRole("button", { name: "Play a drone" }).click();
  await page.getByRole("radio", { name: "E flat", exact: true }).click();
  await expect(page.getByRole("img", { name: "E flat 3" })).toBeVisible();
  await captureScreen(page, "tuner-drone");
});

test("tuner with a flat note", async ({ musician: { page } }) => {
  await connectFakeMicrophone(page, { frequencyHz: 230, vibratoCents: 12 });
  await page.goto("/tuner");
  await page.getByRole("radio", { name: "Concert pitch" }).click();
  await expect(page.getByText("Flat", { exact: true })).toBeVisible();
  await captureScreen(page, "tuner-flat");
});

test("tuner in silence", async ({ musician: { page } }) => {
  await connectFakeMicrophone(page, { frequencyHz: 0 });
  await page.goto("/tuner");
  await page.getByRole("radio", { name: "Concert pitch" }).click();
  await expect(page.getByText("Listening…")).toBeVisible();
  await captureScreen(page, "tuner-listening");
});

test("tuner without the microphone permission", async ({ musician: { page } }) => {
  await denyMicrophone(page);
  await page.goto("/tuner");
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
  await captureScreen(page, "tuner-denied");
});

test("metronome", async ({ musician: { page } }) => {
  await page.goto("/metronome");
  await page.getByRole("radio", { name: "8ths" }).click();
  await page.getByRole("button", { name: "Start" }).click();
  await captureScreen(page, "metronome-playing");

  await page.getByRole("button", { name: "Speed up gradually" }).click();
  await page.getByRole("switch", { name: "Speed up" }).click();
  await captureScreen(page, "metronome-speed-up");

  await page.getByRole("button", { name: "Done" }).click();
  for (let beatCount = 4; beatCount < 12; beatCount++) {
    await page.getByRole("button", { name: "Increase Beats per bar" }).click();
  }
  await page.getByRole("button", { name: "Tap tempo" }).dblclick({ delay: 20 });
  await captureScreen(page, "metronome-twelve-beats");
});
