import type { Page } from "@playwright/test";

import { createTestUser, readDocument, seedTestUser } from "@/__tests__/support/backend";
import { expect, type Musician, test } from "@/__tests__/support/browser";
import { createUniqueWord, makeBuddies } from "@/__tests__/support/buddies";
import { seedPiece } from "@/__tests__/support/practice";
import { readRoom, seedRoom } from "@/__tests__/support/rooms";

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

async function joinListedRoom({ page }: Musician, name: string): Promise<void> {
  await page.goto("/rooms");
  await pressButton(page, `Join ${name}`);
  await expect(page.getByRole("button", { name: "Show chat" })).toBeVisible();
}

async function joinNewRoom(musician: Musician) {
  const name = createUniqueWord();
  const host = await createTestUser();
  const roomId = await seedRoom([host], { name });
  await joinListedRoom(musician, name);
  return { host, name, roomId };
}

test("acceptance 6: a participant sees another's piece, running timer, message and cheer", async ({
  createMusician,
}) => {
  const [ada, ben] = await Promise.all([
    createMusician({ profile: { displayName: "Ada Moss" } }),
    createMusician(),
  ]);
  await seedPiece(ada, { title: "Clair de lune" });
  const name = createUniqueWord();
  await ada.page.goto("/rooms");
  await pressButton(ada.page, "New room");
  await ada.page.getByRole("textbox", { name: "Name" }).fill(name);
  await pressButton(ada.page, "Create room");
  await pressButton(ada.page, "Pick piece");
  await ada.page.getByRole("dialog").getByText("Clair de lune").click();
  await joinListedRoom(ben, name);

  await pressButton(ada.page, "Start");

  const tile = ben.page.getByRole("button", { name: /Ada Host/ });
  await expect(tile).toContainText("practicing Clair de lune");
  const timer = tile.getByRole("timer");
  await expect(timer).not.toHaveText((await timer.textContent()) ?? "");

  await ada.page.getByRole("textbox", { name: "Message" }).fill("Good evening");
  await pressButton(ada.page, "Send message");
  await pressButton(ada.page, "Cheer everyone on");
  await expect(ben.page.getByRole("button", { name: "Show chat" })).toContainText(
    /Good evening.*Ada cheered everyone on/,
  );
});

test("acceptance 7: a third user of a room for two gets Room is full", async ({ musician: { page } }) => {
  const name = createUniqueWord();
  await seedRoom([await seedTestUser(), await seedTestUser()], { name, capacity: 2 });
  await page.goto("/rooms");

  await pressButton(page, `Join ${name}`);

  await expect(page.getByText("Room is full")).toBeVisible();
});

test("acceptance 9: a blocker's room is hidden from the blocked user", async ({ musician }) => {
  const { page } = musician;
  const [blocker, otherHost] = [await createTestUser(), await seedTestUser()];
  const [name, otherName] = [createUniqueWord(), createUniqueWord()];
  await seedRoom([otherHost], { name: otherName });
  const roomId = await seedRoom([blocker], { name });
  await makeBuddies(blocker, musician);
  await page.goto("/rooms");
  await expect(page.getByText(name)).toBeVisible();

  await blocker.api.blocks.blockUser(musician.uid);

  await expect(page.getByText(name)).toBeHidden();
  await page.reload();
  await expect(page.getByText(otherName)).toBeVisible();
  await expect(page.getByText(name)).toBeHidden();
  await page.goto(`/rooms/${roomId}`);
  await pressButton(page, "Join room");
  await expect(page.getByText("This room has closed.")).toBeVisible();
});

test("a room that loses the network is read-only, and Reset still opens the summary", async ({
  musician,
}) => {
  const { page } = musician;
  await page.clock.install();
  const { host, name, roomId } = await joinNewRoom(musician);
  await pressButton(page, "Start");

  await page.context().setOffline(true);

  await expect(page.getByText("The room is read-only")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Message" })).not.toBeEditable();
  await page.clock.fastForward("02:00");
  await pressButton(page, "Open timer");
  await pressButton(page, "Reset");
  await expect(page.getByRole("dialog", { name: "Session summary" })).toBeVisible();

  await pressButton(page, "Done");
  await pressButton(page, `Open your room, ${name}`);
  await host.api.rooms.sendMessage(roomId, { id: "welcome", text: "Welcome back" });
  await page.context().setOffline(false);
  await expect(page.getByRole("button", { name: "Show chat" })).toContainText("Welcome back");
});

test("a participant stays in the room across a restart, and is told of a removal", async ({ musician }) => {
  const { page, uid } = musician;
  const { host, name, roomId } = await joinNewRoom(musician);
  await page.reload();
  await expect(page.getByRole("button", { name: "Show chat" })).toBeVisible();

  await host.api.rooms.removeParticipant(roomId, uid);

  await expect(page.getByText(`The host removed you from ${name}.`)).toBeVisible();
});

test("leaving returns to the list and keeps the timer running", async ({ musician }) => {
  const { page, uid } = musician;
  const { name, roomId } = await joinNewRoom(musician);
  await pressButton(page, "Start");

  await pressButton(page, "Leave");

  await expect(page.getByRole("button", { name: `Join ${name}` })).toBeVisible();
  await expect.poll(() => readDocument(`rooms/${roomId}/presence/${uid}`)).toBeNull();
  await page.getByRole("tab", { name: "Practice" }).click();
  await expect(page.getByRole("timer")).toBeVisible();
});

test("signing out leaves the room", async ({ musician }) => {
  const { page } = musician;
  const { host, roomId } = await joinNewRoom(musician);
  await page.goto("/settings");

  await pressButton(page, "Sign out");
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();

  await expect.poll(async () => (await readRoom(roomId)).participantIds).toEqual([host.uid]);
});
