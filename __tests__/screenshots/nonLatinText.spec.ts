import type { Page } from "@playwright/test";

import { admin, createTestUser } from "@/__tests__/support/backend";
import { captureScreen, expect, test } from "@/__tests__/support/browser";
import { makeBuddies } from "@/__tests__/support/buddies";
import { waitForPointer } from "@/__tests__/support/feed";
import { seedPiece, seedSession } from "@/__tests__/support/practice";
import { seedRoom } from "@/__tests__/support/rooms";
import { seedWin } from "@/dev/seed/seedWin";

// Japanese has no spaces to wrap at, Arabic runs right to left, and Newsreader has none of the three scripts.
const JAPANESE = {
  name: "長谷川さくらこ",
  title: "無伴奏ヴァイオリンのためのパルティータ第二番ニ短調より「シャコンヌ」",
};
const ARABIC = { name: "عبد الرحمن بن محمد الخطيب", text: "عزفت المقطوعة كاملة من الذاكرة لأول مرة اليوم" };
const RUSSIAN = { name: "Александра Преображенская", text: "Вечерние гаммы и этюды" };

async function captureRoute(page: Page, route: string, expectedText: string, name: string): Promise<void> {
  await page.goto(route);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `non-latin-${name}`);
}

test("the user's own screens in Japanese", async ({ createMusician }) => {
  const musician = await createMusician({ profile: { displayName: JAPANESE.name } });
  const { page } = musician;
  const pieceId = await seedPiece(musician, { title: JAPANESE.title, composer: "バッハ" });
  await seedSession(musician, { daysAgo: 0, pieceId, note: ARABIC.text });

  await captureRoute(page, "/", JAPANESE.name, "home");
  await captureRoute(page, "/profile", JAPANESE.name, "profile");
  await captureRoute(page, `/pieces/${pieceId}`, ARABIC.text, "piece");
});

test("the Feed and a room with Arabic and Russian buddies", async ({ musician }) => {
  const { page } = musician;
  const author = await createTestUser({ profile: { displayName: ARABIC.name } });
  const host = await createTestUser({ profile: { displayName: RUSSIAN.name } });
  await makeBuddies(author, musician);
  const postId = await seedWin(admin, { authorId: author.uid, text: ARABIC.text, minutesAgo: 0 });
  await waitForPointer(musician, postId);
  const roomId = await seedRoom([host, author], { name: RUSSIAN.text, topic: JAPANESE.title });
  await author.api.rooms.sendMessage(roomId, { id: "first", text: ARABIC.text });

  await captureRoute(page, "/feed", ARABIC.text, "feed");
  await captureRoute(page, "/rooms", RUSSIAN.text, "rooms");
  await page.getByRole("button", { name: `Join ${RUSSIAN.text}` }).click();
  await expect(page.getByText(ARABIC.text)).toBeVisible();
  await captureScreen(page, "non-latin-room");
});
