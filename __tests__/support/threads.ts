import { randomUUID } from "node:crypto";

import { admin } from "@/__tests__/support/backend";
import { makeBuddies } from "@/__tests__/support/buddies";
import { openDirectThread } from "@/functions/threads/directThreads";
import { createGroup } from "@/functions/threads/groups";

type User = { uid: string };

/** Makes the two users buddies. Returns the thread's id. */
export async function seedDirectThread(first: User, second: User): Promise<string> {
  await makeBuddies(first, second);
  return (await openDirectThread(admin, first.uid, second.uid)).threadId;
}

/** Makes each of `buddies` a buddy of `creator`. Returns the thread's id. */
export async function seedGroup(creator: User, buddies: User[], name = "Sunday Quartet"): Promise<string> {
  for (const buddy of buddies) await makeBuddies(creator, buddy);
  const buddyIds = buddies.map(({ uid }) => uid);
  return (await createGroup(admin, creator.uid, { requestId: randomUUID(), name, buddyIds })).threadId;
}
