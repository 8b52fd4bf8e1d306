import { createTestRoom } from "@/__tests__/support/app/createRoomServer";
import { createProfile, TEST_NOW } from "@/__tests__/support/app/records";
import { addParticipant, getAccessRefusal, isEmptyPastTimeout, removeParticipant } from "@/domain/rooms";

function createVacatedRoom(fields = {}) {
  return removeParticipant(createTestRoom(["jonas"], fields), "jonas", TEST_NOW);
}

test("the first user to join an empty room becomes its host", () => {
  expect(addParticipant(createVacatedRoom(), createProfile({ id: "priya" }), TEST_NOW).hostId).toBe("priya");
});

test("a join cancels the timeout of an empty room", () => {
  const room = addParticipant(createVacatedRoom(), createProfile(), TEST_NOW);

  expect(isEmptyPastTimeout(room, new Date("2099-01-01"))).toBe(false);
});

test("the last host can return to an empty buddies-only room", () => {
  const room = createVacatedRoom({ visibility: "buddies" });

  expect(getAccessRefusal(room, { id: "jonas", hiddenUserIds: [] }, false)).toBeNull();
});

test("an empty room stays hidden from a user whom its last host has blocked", () => {
  expect(getAccessRefusal(createVacatedRoom(), { id: "priya", hiddenUserIds: ["jonas"] }, false)).toBe(
    "roomClosed",
  );
});
