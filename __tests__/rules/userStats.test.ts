import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from "firebase/firestore";

import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  createSignedOutFirestore,
} from "@/__tests__/support/rules";
import { EMPTY_USER_STATS } from "@/types/userStats";

describe.each([
  ["userStats", (uid) => `userStats/${uid}`],
  ["yearlyTotals", (uid) => `userStats/${uid}/yearlyTotals/2027`],
])("%s", (_, getPath) => {
  test("the owner can get", async () => {
    const { uid, firestore } = await createRulesUser();

    await assertSucceeds(getDoc(doc(firestore, getPath(uid))));
  });

  test("another user can get", async () => {
    const [owner, other] = [await createRulesUser(), await createRulesUser()];

    await assertSucceeds(getDoc(doc(other.firestore, getPath(owner.uid))));
  });

  test("another user cannot list", async () => {
    const [owner, other] = [await createRulesUser(), await createRulesUser()];

    await assertFails(getDocs(doc(other.firestore, getPath(owner.uid)).parent));
  });

  test("a blocked user cannot get", async () => {
    const owner = await createRulesUser();
    const blocked = await createRulesUser({ hiddenUserIds: [owner.uid] });

    await assertFails(getDoc(doc(blocked.firestore, getPath(owner.uid))));
  });

  test("a signed-out client cannot get", async () => {
    const { uid } = await createRulesUser();

    await assertFails(getDoc(doc(await createSignedOutFirestore(), getPath(uid))));
  });

  test("a suspended user cannot get", async () => {
    const [owner, suspended] = [await createRulesUser(), await createRulesUser({ status: "suspended" })];

    await assertFails(getDoc(doc(suspended.firestore, getPath(owner.uid))));
  });

  test("a deleted user's document is hidden", async () => {
    const [deleted, other] = [await createRulesUser({ status: "deleted" }), await createRulesUser()];

    await assertFails(getDoc(doc(other.firestore, getPath(deleted.uid))));
  });

  test("the owner cannot delete", async () => {
    const { uid, firestore } = await createRulesUser();

    await assertFails(deleteDoc(doc(firestore, getPath(uid))));
  });
});

test("the owner can list the yearly totals", async () => {
  const { uid, firestore } = await createRulesUser();

  await assertSucceeds(getDocs(collection(firestore, `userStats/${uid}/yearlyTotals`)));
});

test.each([
  [
    "a streak",
    "",
    { ...EMPTY_USER_STATS, streak: { current: 9, longest: 9, lastPracticeDate: "2027-03-10" } },
  ],
  ["a badge", "", { ...EMPTY_USER_STATS, badges: { streak100: 1 } }],
  ["a role", "", { role: "moderator" }],
  ["a paid-feature flag", "", { isPremium: true }],
  ["a daily total", "/yearlyTotals/2027", { secondsByDate: { "2027-03-10": 600 } }],
  ["a joined room", "/joinedRooms/a", {}],
  ["a win", "/wins/a", {}],
])("the owner cannot write %s", async (_, subpath, fields) => {
  const { uid, firestore } = await createRulesUser();

  await assertFails(setDoc(doc(firestore, `userStats/${uid}${subpath}`), fields));
});
