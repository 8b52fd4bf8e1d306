import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from "firebase/firestore";

import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  createSignedOutFirestore,
  seedDocuments,
} from "@/__tests__/support/rules";
import { DEFAULT_SETTINGS, SPARK_TYPES } from "@/types/settings";

const SETTINGS = { ...DEFAULT_SETTINGS, timeZone: "America/Argentina/Buenos_Aires" };

describe.each(["accounts", "users"])("%s/{uid}", (collectionName) => {
  async function createOwner(account = {}) {
    const owner = await createRulesUser(account);
    await seedDocuments({ [`users/${owner.uid}`]: SETTINGS });
    return { ...owner, path: `${collectionName}/${owner.uid}` };
  }

  test("the owner reads it", async () => {
    const { firestore, path } = await createOwner();

    await assertSucceeds(getDoc(doc(firestore, path)));
  });

  test("another user cannot read it, even a moderator", async () => {
    const [{ path }, other] = [await createOwner(), await createRulesUser({ role: "moderator" })];

    await assertFails(getDoc(doc(other.firestore, path)));
  });

  test("a signed-out client cannot read it", async () => {
    const { path } = await createOwner();

    await assertFails(getDoc(doc(await createSignedOutFirestore(), path)));
  });

  test.each(["suspended", "deleted"])("a %s owner cannot read it", async (status) => {
    const { firestore, path } = await createOwner({ status });

    await assertFails(getDoc(doc(firestore, path)));
  });

  test("nobody lists the collection", async () => {
    const { firestore } = await createOwner();

    await assertFails(getDocs(collection(firestore, collectionName)));
  });

  test("the owner cannot delete it", async () => {
    const { firestore, path } = await createOwner();

    await assertFails(deleteDoc(doc(firestore, path)));
  });

  test.each([
    { role: "moderator" },
    { isPremium: true },
    { streak: { current: 100 } },
    { badges: ["streak100"] },
    { hiddenUserIds: ["someoneElse"] },
    { email: "other@example.test" },
  ])("the owner cannot write %j", async (fields) => {
    const { firestore, path } = await createOwner();

    await assertFails(updateDoc(doc(firestore, path), fields));
  });
});

test("a suspended user cannot reactivate the account", async () => {
  const { firestore, uid } = await createRulesUser({ status: "suspended" });

  await assertFails(updateDoc(doc(firestore, `accounts/${uid}`), { status: "active" }));
});

describe("writing settings", () => {
  test.each([
    {},
    { dailyGoalMin: 5 },
    { dailyGoalMin: 240 },
    { reminderTime: "23:59" },
    { sparkInterests: [...SPARK_TYPES] },
    { timeZone: "Etc/GMT+5" },
  ])("the owner writes %j", async (fields) => {
    const { firestore, uid } = await createRulesUser();

    await assertSucceeds(setDoc(doc(firestore, `users/${uid}`), { ...SETTINGS, ...fields }));
  });

  test.each([
    { dailyGoalMin: 4 },
    { dailyGoalMin: 241 },
    { dailyGoalMin: 20.5 },
    { reminderTime: "24:00" },
    { timeZone: "" },
    { notifications: { message: true } },
    { notifications: { ...SETTINGS.notifications, message: "yes" } },
    { sparkInterests: ["juggling"] },
    { excludedSparkTypes: "warmup" },
    { isDiscoverable: null },
    { sharesActivity: 1 },
  ])("the owner cannot write %j", async (fields) => {
    const { firestore, uid } = await createRulesUser();

    await assertFails(setDoc(doc(firestore, `users/${uid}`), { ...SETTINGS, ...fields }));
  });

  test("a missing field is refused", async () => {
    const { firestore, uid } = await createRulesUser();

    await assertFails(setDoc(doc(firestore, `users/${uid}`), DEFAULT_SETTINGS));
  });

  test("another user cannot write them", async () => {
    const [owner, other] = [await createRulesUser(), await createRulesUser()];

    await assertFails(setDoc(doc(other.firestore, `users/${owner.uid}`), SETTINGS));
  });

  test("a signed-out client cannot write them", async () => {
    const { uid } = await createRulesUser();

    await assertFails(setDoc(doc(await createSignedOutFirestore(), `users/${uid}`), SETTINGS));
  });

  test("a suspended user cannot write them", async () => {
    const { firestore, uid } = await createRulesUser({ status: "suspended" });

    await assertFails(setDoc(doc(firestore, `users/${uid}`), SETTINGS));
  });
});

describe.each(["signInCodes", "passkeys", "passkeyChallenges", "rateLimits", "unknownCollection"])(
  "%s is closed to clients",
  (collectionName) => {
    async function createUserWithDocument() {
      const user = await createRulesUser();
      await seedDocuments({ [`${collectionName}/${user.uid}`]: { uid: user.uid } });
      return { ...user, reference: doc(user.firestore, collectionName, user.uid) };
    }

    test("for reading", async () => {
      await assertFails(getDoc((await createUserWithDocument()).reference));
    });

    test("for listing while signed out", async () => {
      await assertFails(getDocs(collection(await createSignedOutFirestore(), collectionName)));
    });

    test("for creating", async () => {
      const { firestore, uid } = await createRulesUser();

      await assertFails(setDoc(doc(firestore, collectionName, uid), { uid }));
    });

    test("for deleting", async () => {
      await assertFails(deleteDoc((await createUserWithDocument()).reference));
    });
  },
);

test("the owner cannot write an unknown subcollection", async () => {
  const { firestore, uid } = await createRulesUser();

  await assertFails(setDoc(doc(firestore, `users/${uid}/entitlements/premium`), { isActive: true }));
});
