import type { Page } from "@playwright/test";

import { admin, seedTestUser } from "@/__tests__/support/backend";
import { captureScreen, expect, test } from "@/__tests__/support/browser";
import { seedDirectThread, seedGroup } from "@/__tests__/support/threads";
import { getUserStorageKey } from "@/constants/storageKeys";
import { seedMessages } from "@/dev/seed/seedThreads";

const MAYA = { profile: { displayName: "Maya Okafor" } };

function seedMusician(displayName: string) {
  return seedTestUser({ profile: { displayName } });
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

async function captureState(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `messages-${name}`);
}

test("the inbox and a group", async ({ createMusician }) => {
  const maya = await createMusician(MAYA);
  const { page } = maya;
  const [jonas, priya, leo, maximiliane] = await Promise.all([
    seedMusician("Jonas Berg"),
    seedMusician("Priya Nair"),
    seedMusician("Leo Marchetti"),
    seedMusician("Maximiliane Featherstonehaughs"),
  ]);
  await seedMessages(admin, await seedGroup(maya, [jonas, priya, leo]), [
    [jonas, 40, "Shall we take the second movement slower this week?"],
    [priya, 32, "Yes please. I’m at 60 and it’s just starting to sit."],
    [maya, 25, "60 works for me. I’ll mark the bowings tonight."],
    [leo, 9, "Opening a room at eight if anyone wants company"],
    [maya, 2, "I’ll be there"],
  ]);
  await seedMessages(admin, await seedDirectThread(maya, maximiliane), [
    [maximiliane, 1500, "Which edition of the Partitas do you use? Mine has the strangest fingerings."],
  ]);
  await seedMessages(admin, await seedDirectThread(maya, jonas), [[maya, 4400, "Thank you, that helped"]]);
  const mutedId = await seedGroup(maya, [priya], "Conservatory Second-Year Chamber Players");
  await seedMessages(admin, mutedId, [[priya, 20_000, "Room 12 is free on Fridays"]]);
  await maya.api.threads.updateReceipt(mutedId, { isMuted: true });

  await page.goto("/messages");
  await captureState(page, "Priya: Room 12", "inbox");
  await pressButton(page, /^Sunday Quartet/);
  await captureState(page, /^Leo$/, "group");
  await pressButton(page, /^Leo:/);
  await captureState(page, "Report message", "message-menu");
  await page.keyboard.press("Escape");
  await pressButton(page, "Group details");
  await captureState(page, "Leo Marchetti", "group-details");
  await pressButton(page, "Rename group");
  await captureState(page, "Everyone in the group", "rename");

  await page.goto("/threads/new");
  await captureState(page, "Priya Nair", "new-message");
  await page.goto("/groups/new");
  await page.getByRole("checkbox", { name: "Jonas Berg" }).click();
  await pressButton(page, "Create group");
  await captureState(page, "Give the group a name.", "new-group");
});

test("the states of a direct thread", async ({ createMusician }) => {
  const maya = await createMusician(MAYA);
  const { page } = maya;
  const aiko = await seedMusician("Aiko Tanaka");
  await page.goto("/messages");
  await captureState(page, "No messages yet", "inbox-empty");
  await page.goto(`/musicians/${aiko.uid}`);
  await pressButton(page, "Message");
  await captureState(page, "Messages are for buddies", "not-buddies");

  const threadId = await seedDirectThread(maya, aiko);
  await page.goto(`/threads/${threadId}`);
  await captureState(page, "Say hello", "direct-empty");

  await seedMessages(admin, threadId, [
    [maya, 1530, "How do you keep long tones from getting dull?"],
    [aiko, 1500, "I play them against a drone."],
    [aiko, 1499, "Then I listen for the beats to disappear."],
    [aiko, 30, "So, how did it go?"],
  ]);
  const outbox = { version: 1, state: [{ id: "unsent", threadId, text: "Twenty minutes flew by" }] };
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: getUserStorageKey(maya.uid, "outbox"),
    value: JSON.stringify(outbox),
  });
  await page.reload();
  await captureState(page, "Not sent", "direct-failed");

  await pressButton(page, "Try again");
  await expect(page.getByText(/^Sent \d/)).toBeVisible();
  await maya.api.buddies.removeBuddy(aiko.uid);
  await captureState(page, "Only buddies can write", "direct-read-only");
  await page.context().setOffline(true);
  await captureState(page, "You’re offline", "direct-offline");
  await page.context().setOffline(false);

  await page.goto("/threads/missing");
  await captureState(page, "Not available", "unavailable");
});
