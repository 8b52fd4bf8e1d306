import type { Page } from "@playwright/test";

import { admin, seedTestUser } from "@/__tests__/support/backend";
import { expect, getButton, test } from "@/__tests__/support/browser";
import { makeBuddies } from "@/__tests__/support/buddies";
import { seedDirectThread, seedGroup } from "@/__tests__/support/threads";
import { type SeedMessage, seedMessages } from "@/dev/seed/seedThreads";

const ANA = { profile: { displayName: "Ana Silva" } };
const BEN = { profile: { displayName: "Ben Okoro" } };
const CORA = { profile: { displayName: "Cora Lind" } };

function getMessagesTab(page: Page) {
  return page.getByRole("tab", { name: /^Messages/ });
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await getButton(page, "Send message").click();
  await expect(getVisibleText(page, text)).toBeVisible();
  await expect(getVisibleText(page, /^Sent \d/)).toBeVisible();
}

/** The list recycles its rows, so their order in the DOM is not their order on screen. */
async function getTop(page: Page, text: string): Promise<number> {
  await expect(getVisibleText(page, text)).toBeVisible();
  return getVisibleText(page, text).evaluate((element) => element.getBoundingClientRect().top);
}

test("two buddies hold a direct conversation, which a removal makes read-only", async ({
  createMusician,
}) => {
  const [ana, ben] = [await createMusician(ANA), await createMusician(BEN)];
  await makeBuddies(ana, ben);
  await ben.page.goto("/messages");

  await ana.page.goto(`/musicians/${ben.uid}`);
  await getButton(ana.page, "Message").click();
  await sendMessage(ana.page, "Duets on Sunday?");

  await expect(getMessagesTab(ben.page)).toHaveAccessibleName("Messages, 1 unread");
  await getButton(ben.page, /^Ana Silva, 1 unread, Duets on Sunday\?/).click();
  await sendMessage(ben.page, "Yes, at four");
  await expect(getButton(ana.page, "Ben: Yes, at four")).toBeVisible();
  await getButton(ben.page, "Back").click();
  await expect(getMessagesTab(ben.page)).toHaveAccessibleName("Messages");

  await ben.api.buddies.removeBuddy(ana.uid);
  await expect(getVisibleText(ana.page, /^Only buddies can write/)).toBeVisible();
  await expect(getButton(ana.page, "Ben: Yes, at four")).toBeVisible();
});

test("a group is created, written in, renamed, muted and left", async ({ createMusician }) => {
  const [ana, ben, cora] = [await createMusician(ANA), await createMusician(BEN), await seedTestUser(CORA)];
  await makeBuddies(ana, ben);
  await makeBuddies(ana, cora);
  await ben.page.goto("/messages");

  await ana.page.goto("/messages");
  await getButton(ana.page, "New message").click();
  await getButton(ana.page, "New group").click();
  await ana.page.getByRole("textbox", { name: "Group name" }).fill("Trio");
  await ana.page.getByRole("checkbox", { name: "Ben Okoro" }).click();
  await ana.page.getByRole("checkbox", { name: "Cora Lind" }).click();
  await getButton(ana.page, "Create group").click();
  await sendMessage(ana.page, "Welcome, both");

  await getButton(ben.page, /^Trio, 1 unread, Ana: Welcome, both/).click();
  await sendMessage(ben.page, "Glad to be here");
  await expect(getButton(ana.page, "Ben: Glad to be here")).toBeVisible();

  await getButton(ana.page, "Group details").click();
  await getButton(ana.page, "Rename group").click();
  await ana.page.getByRole("textbox", { name: "Group name" }).fill("Dumky Trio");
  await getButton(ana.page, "Save").click();
  await expect(ben.page.getByRole("heading", { name: "Dumky Trio" })).toBeVisible();

  await getButton(ben.page, "Group details").click();
  await ben.page.getByRole("switch", { name: /^Mute/ }).click();
  await getButton(ben.page, "Back").click();
  await getButton(ben.page, "Back").click();
  await getButton(ben.page, /^Dumky Trio, muted/).click();

  await getButton(ben.page, "Group details").click();
  await getButton(ben.page, "Leave group").click();
  await getButton(ben.page, "Leave").click();
  await expect(getVisibleText(ben.page, "No messages yet")).toBeVisible();
  await expect(getVisibleText(ana.page, "2 members")).toBeVisible();
});

test("acceptance 9: after A blocks B, A vanishes from B's threads, previews and unread counts", async ({
  createMusician,
}) => {
  const [ana, ben, cora] = [await createMusician(ANA), await createMusician(BEN), await seedTestUser(CORA)];
  const directId = await seedDirectThread(ana, ben);
  const groupId = await seedGroup(cora, [ana, ben]);
  await seedMessages(admin, directId, [[ana, 3, "Just for you"]]);
  await seedMessages(admin, groupId, [
    [cora, 2, "From Cora"],
    [ana, 1, "From Ana"],
  ]);
  await ben.page.goto("/messages");
  await expect(getMessagesTab(ben.page)).toHaveAccessibleName("Messages, 3 unread");

  await ana.page.goto(`/threads/${directId}`);
  await getButton(ana.page, "Conversation options").click();
  await getButton(ana.page, "Block").click();
  await ana.page.getByRole("alertdialog").getByRole("button", { name: "Block" }).click();

  await expect(getVisibleText(ana.page, "This conversation isn’t available.")).toBeVisible();
  await expect(getMessagesTab(ben.page)).toHaveAccessibleName("Messages, 1 unread");
  await expect(getButton(ben.page, /^Ana Silva/)).toBeHidden();
  await getButton(ben.page, /^Sunday Quartet, 1 unread, Cora: From Cora/).click();
  await expect(getButton(ben.page, "Cora: From Cora")).toBeVisible();
  await expect(getVisibleText(ben.page, "From Ana")).toBeHidden();
});

test("messages keep the server's order when the sender's clock is 5 minutes fast", async ({
  createMusician,
}) => {
  const [ana, ben] = [await createMusician(ANA), await createMusician(BEN)];
  const threadId = await seedDirectThread(ana, ben);
  await ana.page.clock.install({ time: Date.now() + 5 * 60_000 });
  await ana.page.goto(`/threads/${threadId}`);
  await ben.page.goto(`/threads/${threadId}`);

  await sendMessage(ana.page, "Question");
  await sendMessage(ben.page, "Answer");

  for (const { page } of [ana, ben]) {
    await expect
      .poll(async () => (await getTop(page, "Question")) < (await getTop(page, "Answer")))
      .toBe(true);
  }
});

test("a long thread opens at its end and pages back to its start", async ({ musician }) => {
  const ben = await seedTestUser(BEN);
  const threadId = await seedDirectThread(musician, ben);
  const messages = Array.from({ length: 45 }, (_, index): SeedMessage => [
    ben,
    45 - index,
    `Bar ${index + 1}`,
  ]);
  await seedMessages(admin, threadId, messages);
  const { page } = musician;

  await page.goto(`/threads/${threadId}`);
  await expect(getVisibleText(page, "Bar 45")).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getVisibleText(page, "Bar 1")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("a reported message leaves the reporter's thread", async ({ musician }) => {
  const ben = await seedTestUser(BEN);
  const threadId = await seedDirectThread(musician, ben);
  await seedMessages(admin, threadId, [[ben, 1, "Buy my strings"]]);
  const { page } = musician;
  await page.goto(`/threads/${threadId}`);

  await getButton(page, "Ben: Buy my strings").click();
  await getButton(page, "Report message").click();
  await page.getByRole("radio", { name: "Spam or advertising" }).click();
  await getButton(page, "Send report").click();

  await expect(page.getByText("Buy my strings")).toHaveCount(0);
});
