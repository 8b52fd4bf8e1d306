import {
  applyAccept,
  applyCancel,
  applyDecline,
  applyRemove,
  applyRequest,
  getBuddyRelation,
} from "@/domain/buddies";

const now = new Date("2027-03-01T12:00Z");
const expiryTime = new Date("2027-03-31T12:00Z");
const byAna = { actorId: "ana", otherId: "ben", now };
const byBen = { actorId: "ben", otherId: "ana", now };

const pending = applyRequest(null, byAna);
const accepted = applyAccept(pending, byBen);
const declined = applyDecline(pending, byBen);
const withdrawn = applyCancel(declined, byAna);

test.each([
  ["pending", pending, "sentRequest", "incomingRequest"],
  ["accepted", accepted, "buddy", "buddy"],
  ["declined", declined, "sentRequest", null],
  ["withdrawn", withdrawn, null, null],
  ["canceled", applyCancel(pending, byAna), null, null],
  ["removed", applyRemove(accepted), null, null],
])("a %s link has the expected relation for each user", (_, buddy, requesterRelation, addresseeRelation) => {
  expect([getBuddyRelation(buddy, "ana"), getBuddyRelation(buddy, "ben")]).toEqual([
    requesterRelation,
    addresseeRelation,
  ]);
});

test("a repeated request changes nothing", () => {
  expect(applyRequest(pending, byAna)).toBe(pending);
});

test("a request between buddies changes nothing", () => {
  expect(applyRequest(accepted, byBen)).toBe(accepted);
});

test("crossed requests are accepted", () => {
  expect(applyRequest(pending, byBen).status).toBe("accepted");
});

test("a request from the user who declined is accepted", () => {
  expect(applyRequest(declined, byBen).status).toBe("accepted");
});

test("a request from the user who declined needs consent again after the cancellation", () => {
  expect(applyRequest(withdrawn, byBen)).toMatchObject({ status: "pending", requesterId: "ben" });
});

test("canceling and repeating a declined request does not reach the addressee", () => {
  expect(getBuddyRelation(applyRequest(withdrawn, byAna), "ben")).toBeNull();
});

test("a declined request can be sent again after 30 days", () => {
  expect(applyRequest(declined, { ...byAna, now: expiryTime }).status).toBe("pending");
});

test("a request cannot be accepted after 30 days", () => {
  expect(() => applyAccept(pending, { ...byBen, now: expiryTime })).toThrow("no pending buddy request");
});

test("the requester cannot accept the own request", () => {
  expect(() => applyAccept(pending, byAna)).toThrow("no pending buddy request");
});

test("a cancellation that arrives after the acceptance keeps the link", () => {
  expect(applyCancel(accepted, byAna)).toBe(accepted);
});
