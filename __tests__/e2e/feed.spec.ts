import type { Page } from "@playwright/test";

import { createTestUser } from "@/__tests__/support/backend";
import { expect, getButton, test } from "@/__tests__/support/browser";
import { seedRecording } from "@/__tests__/support/browser/recordings";
import { createUniqueWord, makeBuddies, waitForSearchEntry } from "@/__tests__/support/buddies";
import { shareWin, waitForPointer, WIN_TEXT } from "@/__tests__/support/feed";

const EMPTY_FEED_MESSAGE = "Add buddies to see their progress";

async function searchMusician(page: Page, name: string): Promise<void> {
  await page.goto("/feed");
  await getButton(page, "Discover").click();
  await page.getByRole("searchbox", { name: "Search musicians or pieces" }).fill(name);
}

/** Opens the Feed of `reader` with one win by a new buddy, who is returned. */
async function openFeedWithWin(reader) {
  const author = await createTestUser({ profile: { displayName: "Priya Nair" } });
  await makeBuddies(author, reader);
  const postId = await shareWin(author);
  await waitForPointer(reader, postId);
  await reader.page.goto("/feed");
  await expect(reader.page.getByText(WIN_TEXT)).toBeVisible();
  return { author, postId };
}

test("acceptance 1: Home and the Feed show the empty Feed message, which leads to Discover", async ({
  musician: { page },
}) => {
  await page.goto("/");
  await expect(page.getByText(EMPTY_FEED_MESSAGE)).toBeVisible();

  await page.goto("/feed");
  await expect(page.getByText(EMPTY_FEED_MESSAGE)).toBeVisible();
  await getButton(page, "Discover musicians").click();

  await expect(page).toHaveURL("/discover");
});

test("acceptance 8: new buddies appear in each other's Feed and Discover, and see each other's wins", async ({
  createMusician,
}) => {
  const [nameA, nameB] = [`Ada ${createUniqueWord()}`, `Ben ${createUniqueWord()}`];
  const a = await createMusician({ profile: { displayName: nameA } });
  const b = await createMusician({ profile: { displayName: nameB } });
  await Promise.all([waitForSearchEntry(a), waitForSearchEntry(b)]);

  await searchMusician(a.page, nameB);
  await getButton(a.page, new RegExp(nameB)).click();
  await a.page.getByRole("button", { name: "Request buddy" }).click();
  await b.page.goto("/feed");
  await getButton(b.page, "Buddies, 1 request").click();
  await getButton(b.page, `Accept ${nameA}`).click();
  await expect(getButton(b.page, `Accept ${nameA}`)).toBeHidden();

  for (const [{ page }, otherName] of [
    [a, nameB],
    [b, nameA],
  ] as const) {
    await searchMusician(page, otherName);
    await expect(getButton(page, new RegExp(otherName)).getByText("Buddies", { exact: true })).toBeVisible();
    await page.goto("/feed");
    await expect(page.getByText(`You and ${otherName} are buddies`)).toBeVisible();
  }

  await getButton(a.page, "Share a small win").click();
  await a.page.getByRole("textbox", { name: "What went well?" }).fill(WIN_TEXT);
  await getButton(a.page, "Share").click();
  await expect(a.page.getByRole("article").getByText(WIN_TEXT)).toBeVisible();
  await getButton(b.page, "New posts").click();
  await expect(b.page.getByRole("article", { name: `Post by ${nameA}` })).toContainText(WIN_TEXT);
});

test("acceptance 9: a block removes the blocker's posts from the Feed and from their links", async ({
  musician,
}) => {
  const { page, uid } = musician;
  const { author } = await openFeedWithWin(musician);
  const publicPostId = await shareWin(author, { visibility: "public" });

  await author.api.blocks.blockUser(uid);

  await expect(page.getByText("Priya Nair")).toHaveCount(0);
  await page.goto(`/posts/${publicPostId}`);
  await expect(page.getByText("This post isn’t available")).toBeVisible();
});

test("the author sees a buddy's cheer and comment, and deletes the post", async ({ createMusician }) => {
  const [author, buddy] = [await createMusician(), await createMusician()];
  await makeBuddies(author, buddy);
  await waitForPointer(buddy, await shareWin(author));

  await buddy.page.goto("/feed");
  await buddy.page.getByRole("checkbox", { name: "Cheer" }).click();
  await getButton(buddy.page, "Comment").click();
  await buddy.page.getByRole("textbox", { name: "Comment" }).fill("Bravo!");
  await getButton(buddy.page, "Send comment").click();
  await expect(buddy.page.getByRole("textbox", { name: "Comment" })).toHaveValue("");

  await author.page.goto("/feed");
  await expect(author.page.getByText("1 cheer")).toBeVisible();
  await expect(buddy.page.getByText("1 cheer")).toHaveCount(0);
  await getButton(author.page, "1 comment").click();
  await expect(author.page.getByText("Bravo!")).toBeVisible();
  await getButton(author.page, "Post options").click();
  await getButton(author.page, "Delete post").click();
  await getButton(author.page, "Delete").click();

  await expect(author.page).toHaveURL("/feed");
  await expect(author.page.getByText(WIN_TEXT)).toHaveCount(0);
});

test("a buddy plays the recording that the author adds to a win", async ({ createMusician }) => {
  const [author, buddy] = [await createMusician(), await createMusician()];
  await makeBuddies(author, buddy);
  await seedRecording(author.uid, { title: "Exposition" });
  await buddy.page.goto("/feed");
  await expect(buddy.page.getByText(/are buddies/)).toBeVisible();

  await author.page.goto("/posts/new");
  await author.page.getByRole("textbox", { name: "What went well?" }).fill(WIN_TEXT);
  await getButton(author.page, "Add a recording").click();
  await author.page.getByRole("radio", { name: /Exposition/ }).click();
  await getButton(author.page, "Share").click();
  await getButton(buddy.page, "New posts").click();
  await getButton(buddy.page, "Play recording").click();

  await expect(buddy.page.getByRole("slider")).toHaveAttribute("aria-valuenow", /^[1-9]/);
});

test("a reported post leaves the reporter's Feed", async ({ musician }) => {
  const { page } = musician;
  await openFeedWithWin(musician);

  await getButton(page, "Post options").click();
  await getButton(page, "Report post").click();
  await page.getByRole("radio", { name: "Spam or advertising" }).click();
  await getButton(page, "Send report").click();

  await expect(page.getByText("Thank you. A moderator will take a look.")).toBeVisible();
  await expect(page.getByText(WIN_TEXT)).toHaveCount(0);
});

test("a buddy's timer shows live in the Feed and becomes a session card", async ({ createMusician }) => {
  const [player, buddy] = [
    await createMusician({ profile: { displayName: "Jonas Weber" } }),
    await createMusician(),
  ];
  await makeBuddies(player, buddy);
  await buddy.page.goto("/feed");
  await expect(buddy.page.getByText("You and Jonas Weber are buddies")).toBeVisible();
  await player.page.clock.install();
  await player.page.goto("/practice");

  await getButton(player.page, "Start").click();
  await expect(buddy.page.getByText("Jonas is practicing")).toBeVisible();

  await player.page.clock.fastForward("03:00");
  await getButton(player.page, "Reset").click();
  await expect(buddy.page.getByText("Jonas is practicing")).toBeHidden();
  await getButton(buddy.page, "New posts").click();
  await expect(buddy.page.getByRole("article")).toContainText("3 min");
});

test("a public win from the session summary appears in the Feed and on the author's profile", async ({
  musician: { page },
}) => {
  await page.clock.install();
  await page.goto("/practice");
  await getButton(page, "Start").click();
  await expect(page.getByRole("timer")).toBeVisible();
  await page.clock.fastForward("03:00");
  await getButton(page, "Reset").click();

  await getButton(page, "Share a win").click();
  await page.getByRole("textbox", { name: "What went well?" }).fill(WIN_TEXT);
  await page.getByRole("radio", { name: "Everyone" }).click();
  await getButton(page, "Share").click();

  await expect(page).toHaveURL("/feed");
  await expect(page.getByRole("article").getByText(WIN_TEXT)).toBeVisible();
  await page.goto("/profile");
  await expect(page.getByRole("article").getByText(WIN_TEXT)).toBeVisible();
});
