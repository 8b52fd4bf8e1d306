import type { Message } from "@/types/message";
import type { Thread } from "@/types/thread";

import { TEST_NOW, TEST_UID } from "./records";

export function createMessage(fields: Partial<Message> = {}): Message {
  return { id: "message", senderId: "ben", text: "Hello", sentAt: TEST_NOW.getTime(), ...fields };
}

export function createGroupThread(fields: Partial<Thread> = {}): Thread {
  return {
    id: "thread",
    kind: "group",
    memberIds: [TEST_UID, "ben", "cora"],
    pairUserIds: [],
    name: "Sunday Quartet",
    nameAuthorId: TEST_UID,
    recentMessages: [],
    updatedAt: 0,
    ...fields,
  };
}

export function createDirectThread(fields: Partial<Thread> = {}): Thread {
  const memberIds = [TEST_UID, "ben"];
  return createGroupThread({
    kind: "direct",
    memberIds,
    pairUserIds: memberIds,
    name: null,
    nameAuthorId: null,
    ...fields,
  });
}
