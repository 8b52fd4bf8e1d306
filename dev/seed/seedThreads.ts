import { millisecondsInMinute } from "date-fns/constants";
import { Timestamp } from "firebase-admin/firestore";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { deliverMessage } from "@/functions/threads/deliverMessage";
import { openDirectThread } from "@/functions/threads/directThreads";
import { createGroup } from "@/functions/threads/groups";
import { getReceiptReference } from "@/functions/threads/threadDocuments";

import type { SeededUsers } from "./seedDatabase";

export type SeedMessage = [sender: { uid: string }, ageMin: number, text: string];

/** Writes `messages` at past times, each read by its sender, with what the trigger derives. Returns their ids. */
export async function seedMessages(
  dependencies: FunctionDependencies,
  threadId: string,
  messages: SeedMessage[],
): Promise<string[]> {
  const nowMs = dependencies.clock.getNow().getTime();
  const messageIds = [];
  for (const [sender, ageMin, text] of messages) {
    const sentAt = nowMs - ageMin * millisecondsInMinute;
    const { id } = await dependencies.firestore.collection(`threads/${threadId}/messages`).add({
      senderId: sender.uid,
      text,
      sentAt: Timestamp.fromMillis(sentAt),
    });
    await deliverMessage(dependencies, threadId, id);
    await getReceiptReference(dependencies.firestore, threadId, sender.uid).set(
      { lastReadAt: sentAt },
      { merge: true },
    );
    messageIds.push(id);
  }
  return messageIds;
}

export async function seedThreads(dependencies: FunctionDependencies, users: SeededUsers): Promise<void> {
  const { maya, theo, jonas, priya, aiko, leo } = users;

  const direct = await openDirectThread(dependencies, maya.uid, aiko.uid);
  await seedMessages(dependencies, direct.threadId, [
    [maya, 1530, "How do you keep long tones from getting dull?"],
    [aiko, 1500, "I play them against a drone and listen for the beats to disappear."],
    [maya, 1490, "Trying that tonight. Thank you!"],
    [aiko, 95, "So, how did the drone go?"],
  ]);

  const group = await createGroup(dependencies, maya.uid, {
    requestId: "sundayQuartet",
    name: "Sunday Quartet",
    buddyIds: [theo.uid, jonas.uid, priya.uid, leo.uid],
  });
  await seedMessages(dependencies, group.threadId, [
    [jonas, 62, "Shall we take the second movement slower this week?"],
    [priya, 55, "Yes please. I’m at 60 and it’s just starting to sit."],
    [maya, 48, "60 works for me. I’ll mark the bowings tonight."],
    [leo, 12, "Opening a room at eight if anyone wants company"],
  ]);
}
