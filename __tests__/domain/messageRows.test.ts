import { createMessage } from "@/__tests__/support/app/threadRecords";
import { listMessageRows } from "@/domain/messageRows";
import type { OutboxEntry } from "@/types/message";

const ENTRY: OutboxEntry = { id: "unsent", threadId: "thread", text: "Hello", status: "sending" };

function createMessageAt(time: string, senderId = "ben") {
  return createMessage({ id: time, senderId, sentAt: Date.parse(`2027-03-10T${time}Z`) });
}

test("the first message of each local date has the heading", () => {
  const messages = ["14:00", "14:59", "15:00"].map((time) => createMessageAt(time));

  expect(listMessageRows(messages, [], "Asia/Tokyo")).toMatchObject([
    { headingDate: "2027-03-10" },
    { headingDate: null },
    { headingDate: "2027-03-11" },
  ]);
});

test.each([
  ["another sender", createMessageAt("12:02", "cora")],
  ["a pause of more than 5 minutes", createMessageAt("12:07")],
])("%s ends a run", (_, nextMessage) => {
  const messages = [createMessageAt("12:00"), createMessageAt("12:01"), nextMessage];

  expect(listMessageRows(messages, [], "UTC")).toMatchObject([
    { isRunStart: true, isRunEnd: false },
    { isRunStart: false, isRunEnd: true },
    { isRunStart: true, isRunEnd: true },
  ]);
});

test("a pending message shows last", () => {
  const rows = listMessageRows([createMessageAt("23:59")], [ENTRY], "UTC");

  expect(rows.map(({ type }) => type)).toEqual(["sent", "unsent"]);
});

test("an outbox entry that the server already has shows once, as sent", () => {
  const rows = listMessageRows([createMessage({ id: ENTRY.id })], [ENTRY], "UTC");

  expect(rows.map(({ type }) => type)).toEqual(["sent"]);
});
