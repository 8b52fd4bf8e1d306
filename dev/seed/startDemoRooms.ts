import { millisecondsInMinute } from "date-fns/constants";
import { FieldValue } from "firebase-admin/firestore";

import type { ShutdownStack } from "@/dev/launcher/ShutdownStack";
import { createRoom, joinRoom } from "@/functions/rooms/membership";
import { fetchAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Account } from "@/types/account";
import type { RoomInput } from "@/types/room";
import { HEARTBEAT_INTERVAL_MS, type PracticeStatus } from "@/types/roomPresence";

import { DEMO_MUSICIANS } from "./demoMusicians";

type MusicianName = keyof typeof DEMO_MUSICIANS;

interface DemoRoom extends RoomInput {
  roomId: string;
  /** The first is the host. */
  musicians: MusicianName[];
  chat: [MusicianName, text: string][];
}

/** The oldest first, so the last one leads the list. */
const DEMO_ROOMS: DemoRoom[] = [
  {
    roomId: "duo-warmup",
    name: "Duo Warmup",
    topic: "Scales before rehearsal",
    capacity: 2,
    visibility: "public",
    musicians: ["mateo", "amara"],
    chat: [],
  },
  {
    roomId: "audition-season",
    name: "Audition Season",
    topic: "Excerpts in 25-minute blocks",
    capacity: 6,
    visibility: "buddies",
    musicians: ["aiko", "zofia"],
    chat: [],
  },
  {
    roomId: "starting-again",
    name: "Starting Again",
    topic: "For anyone back after a break",
    capacity: 20,
    visibility: "public",
    musicians: ["tess", "sam", "hana"],
    chat: [["sam", "Practice pad only, the baby is asleep"]],
  },
  {
    roomId: "evening-strings",
    name: "Evening Strings",
    topic: "Slow practice, no rush",
    capacity: 8,
    visibility: "public",
    musicians: ["jonas", "priya", "leo"],
    chat: [
      ["priya", "Twenty more minutes, then tea"],
      ["jonas", "The middle section finally flows"],
    ],
  },
];

/** Each musician repeats a run and a break, staggered from the previous musician's. */
const RUN_MS = 30 * millisecondsInMinute;
const CYCLE_MS = 33 * millisecondsInMinute;
const STAGGER_MS = 7.3 * millisecondsInMinute;
const HEARTBEATS_PER_CHEER = 3;

async function fetchDemoAccount({ firestore }: FunctionDependencies, name: MusicianName): Promise<Account> {
  const handle = await firestore.doc(`handles/${DEMO_MUSICIANS[name].profile.handle}`).get();
  const account = await fetchAccount(firestore, handle.get("uid"));
  if (account === null) throw new Error(`demo musician ${name} has no account`);
  return account;
}

async function seedDemoRoom(
  dependencies: FunctionDependencies,
  { musicians, chat, ...input }: DemoRoom,
): Promise<void> {
  const { roomId } = input;
  for (const [index, name] of musicians.entries()) {
    const account = await fetchDemoAccount(dependencies, name);
    if (index === 0) await createRoom(dependencies, account, { ...input, visibility: "public" });
    else await joinRoom(dependencies, account, { roomId });
  }
  // Applied last, because the demo guests are not all buddies of the host.
  await dependencies.firestore.doc(`rooms/${roomId}`).update({ visibility: input.visibility });
  for (const [name, text] of chat) {
    const { id: authorId } = await fetchDemoAccount(dependencies, name);
    await dependencies.firestore
      .collection(`rooms/${roomId}/messages`)
      .add({ authorId, text, sentAt: FieldValue.serverTimestamp() });
  }
}

function getDemoStatus(name: MusicianName, index: number, now: number): PracticeStatus {
  const cycleElapsedMs = (now + index * STAGGER_MS) % CYCLE_MS;
  const paused = cycleElapsedMs >= RUN_MS;
  return {
    pieceTitle: DEMO_MUSICIANS[name].pieces[0]?.title ?? null,
    timerStartedAt: Math.round(now - cycleElapsedMs),
    accumulatedSec: paused ? RUN_MS / 1000 : 0,
    paused,
  };
}

async function sendHeartbeats(dependencies: FunctionDependencies, heartbeatCount: number): Promise<void> {
  for (const { roomId, musicians } of DEMO_ROOMS) {
    const room = dependencies.firestore.doc(`rooms/${roomId}`);
    for (const [index, name] of musicians.entries()) {
      const { id: uid } = await fetchDemoAccount(dependencies, name);
      const presence = room.collection("presence").doc(uid);
      // A moderator can close the room or suspend the musician.
      if (!(await presence.get()).exists) continue;
      const now = dependencies.clock.getNow().getTime();
      const serverTime = FieldValue.serverTimestamp();
      await presence.update({ ...getDemoStatus(name, index, now), sentAt: now, heartbeatAt: serverTime });
      if (heartbeatCount % (musicians.length * HEARTBEATS_PER_CHEER) === index * HEARTBEATS_PER_CHEER) {
        await room
          .collection("messages")
          .doc(`cheer_${uid}`)
          .set({ authorId: uid, text: null, sentAt: serverTime });
      }
    }
  }
}

/** Opens the demo rooms and keeps their musicians practicing until shutdown, so that one person can try a room. */
export async function startDemoRooms(
  shutdown: ShutdownStack,
  dependencies: FunctionDependencies,
): Promise<void> {
  for (const room of DEMO_ROOMS) await seedDemoRoom(dependencies, room);

  let heartbeatCount = 0;
  let currentRun = sendHeartbeats(dependencies, heartbeatCount);
  await currentRun;
  const timer = setInterval(() => {
    currentRun = sendHeartbeats(dependencies, ++heartbeatCount).catch((error: unknown) =>
      console.error("The demo rooms' heartbeat failed:", error),
    );
  }, HEARTBEAT_INTERVAL_MS);
  shutdown.add(() => {
    clearInterval(timer);
    return currentRun;
  });
}
