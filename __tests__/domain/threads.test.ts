import { TEST_UID } from "@/__tests__/support/app/records";
import { createDirectThread, createGroupThread, createMessage } from "@/__tests__/support/app/threadRecords";
import { selectRecentMessages, summarizeInbox, sumUnreadCounts, toRecentMessage } from "@/domain/threads";
import { EMPTY_READ_RECEIPT, MAX_RECENT_MESSAGE_COUNT, type Thread } from "@/types/thread";

/** One message from each of `senderIds`, with `sentAt` 1, 2, 3 and so on. */
function createRecentMessages(...senderIds: string[]) {
  return selectRecentMessages(
    senderIds.map((senderId, index) =>
      toRecentMessage(
        createMessage({ id: `m${index + 1}`, senderId, sentAt: index + 1, text: `Text ${index + 1}` }),
      ),
    ),
  );
}

function summarizeThreads(
  threads: Thread[],
  { receipt = EMPTY_READ_RECEIPT, hiddenUserIds = [] as string[] } = {},
) {
  return summarizeInbox(
    threads.map((thread) => ({ thread, receipt })),
    { uid: TEST_UID, hiddenUserIds, isHiddenMessage: (_, { senderId }) => hiddenUserIds.includes(senderId) },
  );
}

test("an excerpt is one line and splits no code point", () => {
  const { excerpt } = toRecentMessage(createMessage({ text: `a\n\nb${"🎻".repeat(200)}` }));

  expect(excerpt).toBe(`a b${"🎻".repeat(97)}`);
});

test("only each sender's latest message keeps its excerpt", () => {
  const excerpts = createRecentMessages("ben", "cora", "ben").map(({ excerpt }) => excerpt);

  expect(excerpts).toEqual([null, "Text 2", "Text 3"]);
});

test("recent messages are in server order, whatever the order of delivery", () => {
  const messages = createRecentMessages("ben", "cora").reverse();

  expect(selectRecentMessages(messages).map(({ id }) => id)).toEqual(["m1", "m2"]);
});

test("recent messages drop the oldest past the limit", () => {
  const messages = createRecentMessages(...Array(MAX_RECENT_MESSAGE_COUNT + 1).fill("ben"));

  expect([messages.length, messages[0]?.id]).toEqual([MAX_RECENT_MESSAGE_COUNT, "m2"]);
});

test("the unread count covers other users' messages after the receipt", () => {
  const thread = createGroupThread({ recentMessages: createRecentMessages("ben", "ben", TEST_UID, "cora") });

  expect(summarizeThreads([thread], { receipt: { lastReadAt: 1, isMuted: false } })[0]?.unreadCount).toBe(2);
});

test("a hidden user's messages are in neither the preview nor the unread count", () => {
  const thread = createGroupThread({ recentMessages: createRecentMessages("cora", "ben", "ben") });

  expect(summarizeThreads([thread], { hiddenUserIds: ["ben"] })).toMatchObject([
    { preview: { excerpt: "Text 1" }, unreadCount: 1 },
  ]);
});

test("a hidden user's message does not move a group up the list", () => {
  const threads = [
    createGroupThread({
      id: "first",
      updatedAt: 3,
      recentMessages: createRecentMessages("cora", "ben", "ben"),
    }),
    createGroupThread({ id: "second", updatedAt: 2, recentMessages: createRecentMessages("cora", "cora") }),
  ];

  expect(summarizeThreads(threads, { hiddenUserIds: ["ben"] }).map(({ thread }) => thread.id)).toEqual([
    "second",
    "first",
  ]);
});

test("the direct thread with a hidden user is not listed", () => {
  const thread = createDirectThread({ recentMessages: createRecentMessages(TEST_UID) });

  expect(summarizeThreads([thread], { hiddenUserIds: ["ben"] })).toEqual([]);
});

test("a group is listed before its first message, and a direct thread is not", () => {
  expect(summarizeThreads([createDirectThread(), createGroupThread()])).toMatchObject([
    { thread: { kind: "group" } },
  ]);
});

test("a muted thread adds nothing to the total unread count", () => {
  const thread = createGroupThread({ recentMessages: createRecentMessages("ben") });

  expect(sumUnreadCounts(summarizeThreads([thread], { receipt: { lastReadAt: 0, isMuted: true } }))).toBe(0);
});
