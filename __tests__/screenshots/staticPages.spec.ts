import { captureScreen, expect, test } from "@/__tests__/support/browser";

const PAGES = [
  { name: "terms", route: "/legal/terms", heading: "Terms" },
  { name: "privacy", route: "/legal/privacy", heading: "Privacy" },
  { name: "sync-empty", route: "/sync", heading: "All clear" },
  { name: "not-found", route: "/unknown", heading: "Nothing here" },
];

test("the legal pages, the empty sync list and an unknown link", async ({ musician: { page } }) => {
  for (const { name, route, heading } of PAGES) {
    await page.goto(route);
    await expect(page.getByRole("heading", { name: heading }).first()).toBeVisible();
    await captureScreen(page, name);
  }
});
