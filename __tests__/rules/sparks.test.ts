import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from "firebase/firestore";

import { assertFails, assertSucceeds, createRulesUser, seedDocuments } from "@/__tests__/support/rules";
import type { Spark } from "@/types/spark";

const SPARK: Spark = {
  date: "2027-02-09",
  type: "warmup",
  title: "Slow bows",
  body: "Eight counts per bow.",
  minutes: 5,
  pieceId: null,
  status: "offered",
};

async function createOwner(storedSpark?: Spark) {
  const owner = await createRulesUser();
  const path = `users/${owner.uid}/sparks/${SPARK.date}`;
  if (storedSpark) await seedDocuments({ [path]: storedSpark });
  return { ...owner, path, reference: doc(owner.firestore, path) };
}

test("the owner creates an absent Spark", async () => {
  await assertSucceeds(setDoc((await createOwner()).reference, SPARK));
});

test.each([
  ["an unknown field", { swapsUsedToday: 0 }],
  ["a date that differs from the id", { date: "2027-02-10" }],
  ["an unknown type", { type: "scales" }],
  ["an unknown status", { status: "skipped" }],
  ["an oversized body", { body: "a".repeat(3001) }],
  ["minutes of 0", { minutes: 0 }],
])("a Spark with %s is refused", async (_, overrides) => {
  await assertFails(setDoc((await createOwner()).reference, { ...SPARK, ...overrides }));
});

test("the owner reads a Spark", async () => {
  await assertSucceeds(getDoc((await createOwner(SPARK)).reference));
});

test("the owner changes the status", async () => {
  await assertSucceeds(updateDoc((await createOwner(SPARK)).reference, { status: "dismissed" }));
});

test("the owner cannot replace the content", async () => {
  await assertFails(setDoc((await createOwner(SPARK)).reference, { ...SPARK, title: "Another prompt" }));
});

test("the owner cannot delete a Spark", async () => {
  await assertFails(deleteDoc((await createOwner(SPARK)).reference));
});

test("a done Spark stays done", async () => {
  await assertFails(
    updateDoc((await createOwner({ ...SPARK, status: "done" })).reference, { status: "offered" }),
  );
});

test("the owner cannot reset the swap count", async () => {
  const { firestore, uid } = await createOwner();

  await assertFails(updateDoc(doc(firestore, "accounts", uid), { swapsUsedToday: 0 }));
});

test("another user cannot read a Spark", async () => {
  const [{ path }, other] = [await createOwner(SPARK), await createRulesUser()];

  await assertFails(getDoc(doc(other.firestore, path)));
});

test("another user cannot create a Spark", async () => {
  const [{ path }, other] = [await createOwner(), await createRulesUser()];

  await assertFails(setDoc(doc(other.firestore, path), SPARK));
});

test("a suspended user cannot create a Spark", async () => {
  const { firestore, uid } = await createRulesUser({ status: "suspended" });

  await assertFails(setDoc(doc(firestore, `users/${uid}/sparks/${SPARK.date}`), SPARK));
});

test("no client reads push tokens", async () => {
  await assertFails(getDocs(collection((await createRulesUser()).firestore, "pushTokens")));
});

test("no client writes a push token", async () => {
  const { firestore, uid } = await createRulesUser();

  await assertFails(setDoc(doc(firestore, "pushTokens/a"), { token: "a", userId: uid, registeredAt: 0 }));
});
