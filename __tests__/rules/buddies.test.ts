import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, where } from "firebase/firestore";

import { assertFails, assertSucceeds, createRulesUser, seedDocuments } from "@/__tests__/support/rules";

type RulesUser = Awaited<ReturnType<typeof createRulesUser>>;

const SERVER_ONLY_PATHS = [
  "buddies/ana_ben",
  "searchIndex/ana",
  "sharedStreakSchedules/ana_ben",
  "sharedStreakReminders/ana",
];
const PATHS_READ_BY_ANA = ["buddyLists/ana", "blocks/ana_cho", "sharedStreaks/ana_ben"];

let ana: RulesUser;
let ben: RulesUser;
let cho: RulesUser;

beforeAll(async () => {
  ana = await createRulesUser({ id: "ana", hiddenUserIds: ["cho"] });
  ben = await createRulesUser({ id: "ben" });
  cho = await createRulesUser({ id: "cho", hiddenUserIds: ["ana"] });
  await seedDocuments({
    "buddies/ana_ben": { userIds: ["ana", "ben"], status: "accepted" },
    "buddyLists/ana": { entries: {} },
    "blocks/ana_cho": { blockerId: "ana", blockedId: "cho" },
    "sharedStreaks/ana_ben": { userIds: ["ana", "ben"], status: "active" },
    "sharedStreakSchedules/ana_ben": { nextCheckAt: 0 },
    "sharedStreakReminders/ana": { date: "2027-03-01" },
    "searchIndex/ana": { searchKeys: [] },
    "profiles/ana": { displayName: "Ana" },
    "userStats/ana": { totalDurationSec: 600 },
    "userStats/ana/yearlyTotals/2027": { secondsByDate: {} },
    "users/ana": { timeZone: "UTC" },
    "users/ana/sessions/first": { note: "Private", mood: 2 },
    "users/ana/pieces/first": { title: "Private" },
  });
});

test.each(PATHS_READ_BY_ANA)("its own user can read %s", async (path) => {
  await assertSucceeds(getDoc(doc(ana.firestore, path)));
});

test.each(PATHS_READ_BY_ANA)("a third user cannot read %s", async (path) => {
  await assertFails(getDoc(doc(cho.firestore, path)));
});

test.each(SERVER_ONLY_PATHS)("no user can read %s", async (path) => {
  await assertFails(getDoc(doc(ana.firestore, path)));
});

test.each([...SERVER_ONLY_PATHS, ...PATHS_READ_BY_ANA])("no user can write %s", async (path) => {
  await assertFails(setDoc(doc(ana.firestore, path), { status: "accepted" }, { merge: true }));
});

test("a blocked user cannot delete the block", async () => {
  await assertFails(deleteDoc(doc(cho.firestore, "blocks/ana_cho")));
});

test("a user cannot list the blocks against them", async () => {
  await assertFails(getDocs(query(collection(cho.firestore, "blocks"), where("blockedId", "==", "cho"))));
});

test("a user cannot list another user's shared streaks", async () => {
  const streaks = query(
    collection(cho.firestore, "sharedStreaks"),
    where("userIds", "array-contains", "ana"),
  );

  await assertFails(getDocs(streaks));
});

test("a suspended user cannot read the own buddy list", async () => {
  const { uid, firestore } = await createRulesUser({ status: "suspended" });

  await assertFails(getDoc(doc(firestore, "buddyLists", uid)));
});

test.each([
  "buddyLists/ana",
  "accounts/ana",
  "users/ana",
  "users/ana/sessions/first",
  "users/ana/pieces/first",
])("a buddy cannot read %s", async (path) => {
  await assertFails(getDoc(doc(ben.firestore, path)));
});

describe.each(["profiles/ana", "userStats/ana", "userStats/ana/yearlyTotals/2027"])("%s", (path) => {
  test("is readable by another user", async () => {
    await assertSucceeds(getDoc(doc(ben.firestore, path)));
  });

  test("is not readable by a blocked user", async () => {
    await assertFails(getDoc(doc(cho.firestore, path)));
  });
});
