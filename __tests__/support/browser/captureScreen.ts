import type { Page } from "@playwright/test";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { ROOT_DIRECTORY } from "@/scripts/runCommand";

// The default size comes last, so the test continues at it.
const SCREEN_SIZES = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
];

// A running clock or a spinner never gives two equal frames.
const MAX_FRAME_COUNT = 5;

/** Repeats until two frames are equal, which means that layout and transitions have ended. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let frame = await page.screenshot({ animations: "disabled" });
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    frame = await page.screenshot({ animations: "disabled" });
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

/** Writes dist/screenshots/<size>/<name>.png for each size. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const size of SCREEN_SIZES) {
    await page.setViewportSize(size);
    const filePath = path.join(
      ROOT_DIRECTORY,
      "dist/screenshots",
      `${size.width}x${size.height}`,
      `${name}.png`,
    );
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, await takeStableScreenshot(page));
  }
}
