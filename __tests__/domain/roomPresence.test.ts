import { addSeconds } from "date-fns/addSeconds";

import { createPresence } from "@/__tests__/support/app/createRoomServer";
import { TEST_NOW } from "@/__tests__/support/app/records";
import { isAway, isStalePresence, toViewerStatus } from "@/domain/roomPresence";

const NOW = TEST_NOW.getTime();

test("a start time converts from a clock 5 minutes fast to one 2 minutes slow", () => {
  const presence = createPresence({ sentAt: NOW + 300_000, timerStartedAt: NOW + 300_000 });

  expect(toViewerStatus(presence, 120_000).timerStartedAt).toBe(NOW - 120_000);
});

test.each([
  [119, false],
  [120, true],
])("after %i s without a heartbeat, isAway is %s", (ageSec, expected) => {
  expect(isAway(createPresence(), addSeconds(TEST_NOW, ageSec))).toBe(expected);
});

test.each([
  ["no timer", {}, 300],
  ["a paused timer", { timerStartedAt: NOW, paused: true }, 300],
  ["a running timer", { timerStartedAt: NOW }, 3600],
])("a presence with %s becomes stale at its timeout", (_, fields, timeoutSec) => {
  const presence = createPresence(fields);

  expect(isStalePresence(presence, addSeconds(TEST_NOW, timeoutSec - 1))).toBe(false);
  expect(isStalePresence(presence, addSeconds(TEST_NOW, timeoutSec))).toBe(true);
});
