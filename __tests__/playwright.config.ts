import { defineConfig } from "@playwright/test";

import { getLoopbackUrl } from "@/dev/environment";
import { findChromium } from "@/dev/launcher/prerequisites";
import { LOOPBACK_HOST } from "@/dev/project";

import { findMiddayTimeZone } from "./support/browser/findMiddayTimeZone";

export default defineConfig({
  outputDir: "../dist/test-results",
  projects: [
    { name: "e2e", testDir: "e2e" },
    { name: "screenshots", testDir: "screenshots" },
  ],
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: getLoopbackUrl("app"),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: "dark",
    locale: "en-US",
    timezoneId: findMiddayTimeZone(new Date()),
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // No host name resolves except loopback's, so neither Chromium nor the app reaches another machine.
      args: [
        "--disable-gpu",
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}, EXCLUDE localhost`,
      ],
    },
  },
});
