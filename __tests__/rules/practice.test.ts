import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from "firebase/firestore";

import { createPiece, createSession } from "@/__tests__/support/app/records";
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  createSignedOutFirestore,
  seedDocuments,
} from "@/__tests__/support/rules";
import { MAX_COMPOSER_LENGTH, MAX_PIECE_TITLE_LENGTH } from "@/types/piece";
import { MAX_GOAL_LENGTH, MAX_NOTE_LENGTH, MAX_SESSION_SEC, MIN_SESSION_SEC } from "@/types/session";

function omitId({ id, ...fields }) {
  return fields;
}

/** The rules allow ten times a text's limit, because they cannot count user-perceived characters. */
function createOversizedText(maxLength) {
  return "a".repeat(maxLength * 10 + 1);
}

const SERVER_ONLY_FIELDS = [
  ["an unknown field", { color: "gold" }],
  ["a role", { role: "moderator" }],
  ["a paid-feature flag", { isPremium: true }],
  ["a streak", { streak: { current: 100 } }],
  ["a badge", { badges: { streak100: 1 } }],
];

const COLLECTIONS = [
  {
    name: "sessions",
    record: omitId(createSession()),
    invalidFields: [
      ["a duration under the minimum", { durationSec: MIN_SESSION_SEC - 1 }],
      ["a duration over the maximum", { durationSec: MAX_SESSION_SEC + 1 }],
      ["a fractional duration", { durationSec: 90.5 }],
      ["a mood of 6", { mood: 6 }],
      ["a date that does not exist", { localDate: "2027-02-30" }],
      ["a negative start", { startedAt: -1 }],
      ["an unknown source", { source: "import" }],
      ["a path as pieceId", { pieceId: "a/b" }],
      ["a reserved document id as pieceId", { pieceId: "__piece__" }],
      ["an oversized goal", { goal: createOversizedText(MAX_GOAL_LENGTH) }],
      ["an oversized note", { note: createOversizedText(MAX_NOTE_LENGTH) }],
    ],
  },
  {
    name: "pieces",
    record: omitId(createPiece()),
    invalidFields: [
      ["a blank title", { title: "  " }],
      ["an oversized title", { title: createOversizedText(MAX_PIECE_TITLE_LENGTH) }],
      ["an oversized composer", { composer: createOversizedText(MAX_COMPOSER_LENGTH) }],
      ["an unknown status", { status: "mastered" }],
      ["a string as isShownToOthers", { isShownToOthers: "yes" }],
    ],
  },
];

describe.each(COLLECTIONS)("$name", ({ name, record, invalidFields }) => {
  async function createOwner(account = {}) {
    const { uid, firestore } = await createRulesUser(account);
    const path = `users/${uid}/${name}/a`;
    await seedDocuments({ [path]: record });
    return { firestore, path };
  }

  const OPERATIONS = [
    ["get", (firestore, path) => getDoc(doc(firestore, path))],
    ["list", (firestore, path) => getDocs(doc(firestore, path).parent)],
    ["create", (firestore, path) => setDoc(doc(firestore, `${path}2`), record)],
    ["replay", (firestore, path) => setDoc(doc(firestore, path), record)],
    ["delete", (firestore, path) => deleteDoc(doc(firestore, path))],
  ];

  test.each(OPERATIONS)("the owner can %s", async (_, operate) => {
    const { firestore, path } = await createOwner();

    await assertSucceeds(operate(firestore, path));
  });

  test.each(OPERATIONS)("another user cannot %s", async (_, operate) => {
    const [{ path }, other] = [await createOwner(), await createRulesUser()];

    await assertFails(operate(other.firestore, path));
  });

  test.each(OPERATIONS)("a signed-out client cannot %s", async (_, operate) => {
    const { path } = await createOwner();

    await assertFails(operate(await createSignedOutFirestore(), path));
  });

  test.each(OPERATIONS)("a suspended owner cannot %s", async (_, operate) => {
    const { firestore, path } = await createOwner({ status: "suspended" });

    await assertFails(operate(firestore, path));
  });

  test.each([...SERVER_ONLY_FIELDS, ...invalidFields])("a write with %s is refused", async (_, fields) => {
    const { firestore, path } = await createOwner();

    await assertFails(setDoc(doc(firestore, path), { ...record, ...fields }));
  });

  test("a write that lacks a field is refused", async () => {
    const { firestore, path } = await createOwner();

    await assertFails(setDoc(doc(firestore, path), Object.fromEntries(Object.entries(record).slice(1))));
  });
});

test("a session from years ago is accepted", async () => {
  const { uid, firestore } = await createRulesUser();
  const session = omitId(createSession({ localDate: "2017-03-10" }));

  await assertSucceeds(setDoc(doc(firestore, `users/${uid}/sessions/a`), session));
});

describe("pieceStats", () => {
  const getPath = (uid) => `users/${uid}/pieceStats`;

  test("the owner can list", async () => {
    const { uid, firestore } = await createRulesUser();

    await assertSucceeds(getDocs(collection(firestore, getPath(uid))));
  });

  test("the owner cannot write", async () => {
    const { uid, firestore } = await createRulesUser();

    await assertFails(
      setDoc(doc(firestore, getPath(uid), "a"), { totalDurationSec: 600, lastPracticedAt: 0 }),
    );
  });

  test("another user cannot read", async () => {
    const [owner, other] = [await createRulesUser(), await createRulesUser()];

    await assertFails(getDoc(doc(other.firestore, getPath(owner.uid), "a")));
  });

  test("a signed-out client cannot read", async () => {
    const { uid } = await createRulesUser();

    await assertFails(getDoc(doc(await createSignedOutFirestore(), getPath(uid), "a")));
  });

  test("a suspended owner cannot read", async () => {
    const { uid, firestore } = await createRulesUser({ status: "suspended" });

    await assertFails(getDoc(doc(firestore, getPath(uid), "a")));
  });
});
