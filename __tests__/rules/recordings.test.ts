import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from "firebase/firestore";

import { createRecording } from "@/__tests__/support/recordings/createRecording";
import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  createSignedOutFirestore,
  seedDocuments,
} from "@/__tests__/support/rules";

const { id, ...FIELDS } = createRecording();

async function createOwner(account = {}) {
  const { uid, firestore } = await createRulesUser(account);
  const collectionPath = `users/${uid}/recordings`;
  await seedDocuments({ [`${collectionPath}/${id}`]: FIELDS });
  return {
    firestore,
    collectionPath,
    storedReference: doc(firestore, collectionPath, id),
    newReference: doc(firestore, collectionPath, "new"),
  };
}

const OPERATIONS = {
  get: (firestore, path) => getDoc(doc(firestore, path, id)),
  list: (firestore, path) => getDocs(collection(firestore, path)),
  create: (firestore, path) => setDoc(doc(firestore, path, "new"), FIELDS),
  replay: (firestore, path) => setDoc(doc(firestore, path, id), FIELDS),
  rename: (firestore, path) => updateDoc(doc(firestore, path, id), { title: "Coda" }),
  delete: (firestore, path) => deleteDoc(doc(firestore, path, id)),
};

describe.each(Object.entries(OPERATIONS))("%s", (_, runOperation) => {
  test("is allowed for the owner", async () => {
    const { firestore, collectionPath } = await createOwner();
    await assertSucceeds(runOperation(firestore, collectionPath));
  });

  test("is denied for another user", async () => {
    const [{ collectionPath }, other] = [await createOwner(), await createRulesUser()];
    await assertFails(runOperation(other.firestore, collectionPath));
  });

  test("is denied when signed out", async () => {
    const { collectionPath } = await createOwner();
    await assertFails(runOperation(await createSignedOutFirestore(), collectionPath));
  });

  test("is denied for a disabled account", async () => {
    const { firestore, collectionPath } = await createOwner({ status: "suspended" });
    await assertFails(runOperation(firestore, collectionPath));
  });
});

test.each([
  ["20 minutes of audio with 80 levels", { durationSec: 1200, levels: Array(80).fill(100) }],
  ["5 minutes of video without levels", { kind: "video", durationSec: 300, levels: [] }],
])("%s is accepted", async (_, fields) => {
  await assertSucceeds(setDoc((await createOwner()).newReference, { ...FIELDS, ...fields }));
});

test.each([
  ["an unknown field", { url: "https://example.test/take" }],
  ["a role", { role: "moderator" }],
  ["a paid-feature flag", { isPremium: true }],
  ["a streak", { streak: 100 }],
  ["a badge", { badges: { firstSession: 1 } }],
  ["an unknown kind", { kind: "image" }],
  ["no duration", { durationSec: 0 }],
  ["audio over 20 minutes", { durationSec: 1201 }],
  ["video over 5 minutes", { kind: "video", durationSec: 301 }],
  ["a blank title", { title: "  " }],
  ["an overlong title", { title: "a".repeat(601) }],
  ["a fileId that is a path", { fileId: "../other/take" }],
  ["81 levels", { levels: Array(81).fill(1) }],
  ["a level over 100", { levels: [101] }],
  ["a level that is text", { levels: ["5"] }],
])("a recording with %s is refused", async (_, fields) => {
  await assertFails(setDoc((await createOwner()).newReference, { ...FIELDS, ...fields }));
});

test("the fileId cannot change", async () => {
  await assertFails(updateDoc((await createOwner()).storedReference, { fileId: "other" }));
});
