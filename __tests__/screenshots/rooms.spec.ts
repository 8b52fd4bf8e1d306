import { addMinutes } from "date-fns/addMinutes";

import { admin, createTestUser, seedTestUser } from "@/__tests__/support/backend";
import { captureScreen, expect, test } from "@/__tests__/support/browser";
import { makeBuddies } from "@/__tests__/support/buddies";
import { seedPiece } from "@/__tests__/support/practice";
import { seedRoom } from "@/__tests__/support/rooms";
import type { InstrumentId } from "@/types/instrument";

function describeMusician(displayName: string, instrument: InstrumentId) {
  return { profile: { displayName, instruments: [instrument] } };
}

function createRunStatus(pieceTitle: string, elapsedMin: number, paused = false) {
  return { pieceTitle, timerStartedAt: Date.now(), accumulatedSec: elapsedMin * 60, paused };
}

test("the room list and a live room", async ({ createMusician }) => {
  const maya = await createMusician(describeMusician("Maya Lindqvist", "violin"));
  const { page } = maya;
  const [jonas, priya, leo, sam, elena, ben] = await Promise.all([
    createTestUser(describeMusician("Jonas Weber", "piano")),
    createTestUser(describeMusician("Priya Nair", "cello")),
    createTestUser(describeMusician("Leonardo-Maximiliano Albuquerq", "viola")),
    seedTestUser(describeMusician("Sam Okafor", "flute")),
    seedTestUser(describeMusician("Elena Ruiz", "trumpet")),
    seedTestUser(describeMusician("Ben Adler", "trumpet")),
  ]);
  await Promise.all([makeBuddies(maya, sam), seedPiece(maya, { title: "Partita No. 2" })]);
  await seedRoom([elena, ben], { name: "Duo Warmup", topic: "Scales before rehearsal", capacity: 2 });
  await seedRoom([sam], {
    name: "Audition Season",
    topic: "Excerpts in 25-minute blocks",
    visibility: "buddies",
  });
  const roomId = await seedRoom([jonas, priya, leo], { topic: "Slow practice, no rush" });
  const longTitle = "Sinfonia concertante in E-flat major, K. 364, II. Andante";
  await jonas.api.rooms.updatePresence(roomId, createRunStatus("Clair de lune", 24), new Date());
  await priya.api.rooms.updatePresence(roomId, createRunStatus("Suite No. 1", 8), new Date());
  await leo.api.rooms.updatePresence(roomId, createRunStatus(longTitle, 15, true), new Date());
  const awaySince = addMinutes(new Date(), -3);
  await admin.firestore
    .doc(`rooms/${roomId}/presence/${leo.uid}`)
    .update({ heartbeatAt: awaySince, sentAt: awaySince.getTime() });
  await priya.api.rooms.sendMessage(roomId, { id: "first", text: "Twenty more minutes, then tea" });
  await jonas.api.rooms.sendMessage(roomId, { id: "second", text: "The middle section finally flows" });

  await page.goto("/rooms");
  await expect(page.getByText("Evening Strings")).toBeVisible();
  await captureScreen(page, "rooms");

  await page.getByRole("button", { name: "Join Evening Strings" }).click();
  await page.getByRole("button", { name: "Pick piece" }).click();
  await page.getByRole("dialog").getByText("Partita No. 2").click();
  await page.getByRole("button", { name: "Start", exact: true }).click();
  await expect(page.getByText("Clair de lune")).toBeVisible();
  await captureScreen(page, "room");

  await priya.api.rooms.sendCheer(roomId);
  await expect(page.getByText("Priya cheered everyone on")).toHaveCount(2);
  await captureScreen(page, "room-cheer");

  await page.getByRole("button", { name: "Show chat" }).click();
  await captureScreen(page, "room-chat");
  await page.getByRole("button", { name: "Show musicians" }).click();

  await page.getByRole("button", { name: "Open timer" }).click();
  await expect(page.getByRole("button", { name: "Reset" })).toBeVisible();
  await captureScreen(page, "timer-in-room");
  await page.getByRole("button", { name: "Open your room" }).click();
  await expect(page.getByText("Clair de lune")).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText("The room is read-only")).toBeVisible();
  await captureScreen(page, "room-offline");

  await jonas.api.rooms.closeRoom(roomId);
  await page.context().setOffline(false);
  await expect(page.getByText("Evening Strings has closed.")).toBeVisible();
  await captureScreen(page, "room-closed");
});

test("a new room", async ({ musician: { page } }) => {
  await page.goto("/rooms");
  await page.getByRole("radio", { name: "Buddies" }).click();
  await expect(page.getByText("No buddies in a room")).toBeVisible();
  await captureScreen(page, "rooms-empty");

  await page.getByRole("button", { name: "New room" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Back at the Piano");
  await captureScreen(page, "room-new");

  await page.getByRole("button", { name: "Create room" }).click();
  await expect(page.getByText("Others can join any time")).toBeVisible();
  await captureScreen(page, "room-alone");

  await page.getByRole("button", { name: "Room options" }).click();
  await expect(page.getByRole("button", { name: "Close room" })).toBeVisible();
  await captureScreen(page, "room-host-menu");

  await page.getByRole("button", { name: "Rename room" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Sunday Piano");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Sunday Piano" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Open Sunday Piano" })).toBeVisible();
  await captureScreen(page, "rooms-joined");
});
