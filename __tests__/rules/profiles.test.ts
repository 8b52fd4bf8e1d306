import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
  writeBatch,
} from "firebase/firestore";
import { randomBytes } from "node:crypto";

import {
  assertFails,
  assertSucceeds,
  createRulesUser,
  createSignedOutFirestore,
  seedDocuments,
} from "@/__tests__/support/rules";
import { INSTRUMENT_IDS } from "@/types/instrument";
import { LEVELS, MAX_INSTRUMENT_COUNT } from "@/types/profile";
import { DEFAULT_SETTINGS } from "@/types/settings";

function createHandle(): string {
  return randomBytes(8).toString("hex");
}

function createProfile(fields = {}) {
  return {
    handle: createHandle(),
    displayName: "Maya",
    avatarFileId: null,
    instruments: ["cello"],
    level: "beginner",
    ...fields,
  };
}

/** Commits one batch. A null document is a deletion. */
function commitDocuments(firestore, documentsByPath: Record<string, object | null>): Promise<void> {
  const batch = writeBatch(firestore);
  for (const [path, data] of Object.entries(documentsByPath)) {
    if (data === null) batch.delete(doc(firestore, path));
    else batch.set(doc(firestore, path), data);
  }
  return batch.commit();
}

function listOnboardingDocuments(uid: string, profile = createProfile()) {
  return {
    [`users/${uid}`]: { ...DEFAULT_SETTINGS, timeZone: "UTC" },
    [`profiles/${uid}`]: profile,
    [`handles/${profile.handle}`]: { uid },
  };
}

async function createOnboardedUser(account = {}) {
  const user = await createRulesUser(account);
  const profile = createProfile();
  await seedDocuments(listOnboardingDocuments(user.uid, profile));
  return { ...user, profile, path: `profiles/${user.uid}` };
}

describe("onboarding", () => {
  test("one batch creates the profile, the handle and the settings", async () => {
    const { firestore, uid } = await createRulesUser();

    await assertSucceeds(commitDocuments(firestore, listOnboardingDocuments(uid)));
  });

  test("a replay of the batch is accepted", async () => {
    const { firestore, uid, profile } = await createOnboardedUser();

    await assertSucceeds(commitDocuments(firestore, listOnboardingDocuments(uid, profile)));
  });

  test.each(["users/", "profiles/", "handles/"])("a batch without %s is refused", async (prefix) => {
    const { firestore, uid } = await createRulesUser();
    const entries = Object.entries(listOnboardingDocuments(uid)).filter(([path]) => !path.startsWith(prefix));

    await assertFails(commitDocuments(firestore, Object.fromEntries(entries)));
  });

  test.each(["ab", "a".repeat(21), "Maya", "ma-ya", "support", "sostenuto_team"])(
    "the handle %s is refused",
    async (handle) => {
      const { firestore, uid } = await createRulesUser();

      await assertFails(commitDocuments(firestore, listOnboardingDocuments(uid, createProfile({ handle }))));
    },
  );

  test("a taken handle is refused", async () => {
    const [{ firestore, uid }, other] = [await createRulesUser(), await createOnboardedUser()];

    await assertFails(commitDocuments(firestore, listOnboardingDocuments(uid, other.profile)));
  });

  test("a suspended user is refused", async () => {
    const { firestore, uid } = await createRulesUser({ status: "suspended" });

    await assertFails(commitDocuments(firestore, listOnboardingDocuments(uid)));
  });
});

describe("reading a profile", () => {
  test("another user reads it", async () => {
    const [{ path }, other] = [await createOnboardedUser(), await createRulesUser()];

    await assertSucceeds(getDoc(doc(other.firestore, path)));
  });

  test("a blocked user cannot read it", async () => {
    const { uid, path } = await createOnboardedUser();
    const other = await createRulesUser({ hiddenUserIds: [uid] });

    await assertFails(getDoc(doc(other.firestore, path)));
  });

  test("a signed-out client cannot read it", async () => {
    await assertFails(getDoc(doc(await createSignedOutFirestore(), (await createOnboardedUser()).path)));
  });

  test("a deleted user's profile is hidden", async () => {
    const [{ path }, other] = [await createOnboardedUser({ status: "deleted" }), await createRulesUser()];

    await assertFails(getDoc(doc(other.firestore, path)));
  });

  test("nobody lists profiles", async () => {
    await assertFails(getDocs(collection((await createRulesUser()).firestore, "profiles")));
  });
});

describe("editing a profile", () => {
  test.each([
    { avatarFileId: "photo-1" },
    { displayName: "👩🏽‍🎤".repeat(30) },
    ...LEVELS.map((level) => ({ level })),
  ])("the owner writes %j", async (fields) => {
    const { firestore, path } = await createOnboardedUser();

    await assertSucceeds(updateDoc(doc(firestore, path), fields));
  });

  test("the rules accept every instrument of INSTRUMENT_IDS", async () => {
    const { firestore, path } = await createOnboardedUser();

    for (let index = 0; index < INSTRUMENT_IDS.length; index += MAX_INSTRUMENT_COUNT) {
      const instruments = INSTRUMENT_IDS.slice(index, index + MAX_INSTRUMENT_COUNT);
      await assertSucceeds(updateDoc(doc(firestore, path), { instruments }));
    }
  });

  test.each([
    ["a role", { role: "moderator" }],
    ["a paid feature", { isPremium: true }],
    ["a streak", { streak: 100 }],
    ["a badge", { badges: ["streak100"] }],
    ["a one-letter name", { displayName: "M " }],
    ["a 301-letter name", { displayName: "a".repeat(301) }],
    ["a URL as the avatar", { avatarFileId: "https://example.test/a.png" }],
    ["no instrument", { instruments: [] }],
    ["too many instruments", { instruments: INSTRUMENT_IDS.slice(0, MAX_INSTRUMENT_COUNT + 1) }],
    ["a repeated instrument", { instruments: ["cello", "cello"] }],
    ["an unknown instrument", { instruments: ["kazoo"] }],
    ["an unknown level", { level: "virtuoso" }],
  ])("the owner cannot write %s", async (_description, fields) => {
    const { firestore, path } = await createOnboardedUser();

    await assertFails(updateDoc(doc(firestore, path), fields));
  });

  test("another user cannot edit it", async () => {
    const [{ path }, other] = [await createOnboardedUser(), await createRulesUser()];

    await assertFails(updateDoc(doc(other.firestore, path), { displayName: "Theo" }));
  });

  test("a suspended owner cannot edit it", async () => {
    const { firestore, path } = await createOnboardedUser({ status: "suspended" });

    await assertFails(updateDoc(doc(firestore, path), { displayName: "Theo" }));
  });

  test("the owner cannot delete it", async () => {
    const { firestore, path } = await createOnboardedUser();

    await assertFails(deleteDoc(doc(firestore, path)));
  });
});

describe("handles", () => {
  test("one batch claims a new handle and releases the previous one", async () => {
    const { firestore, uid, profile } = await createOnboardedUser();

    await assertSucceeds(
      commitDocuments(firestore, { ...listOnboardingDocuments(uid), [`handles/${profile.handle}`]: null }),
    );
  });

  test("a change cannot keep the previous handle", async () => {
    const { firestore, uid } = await createOnboardedUser();

    await assertFails(commitDocuments(firestore, listOnboardingDocuments(uid)));
  });

  test("a profile cannot name another user's handle", async () => {
    const [{ firestore, path, profile }, other] = [await createOnboardedUser(), await createOnboardedUser()];

    await assertFails(
      commitDocuments(firestore, { [path]: other.profile, [`handles/${profile.handle}`]: null }),
    );
  });

  test("a user cannot reserve a second handle", async () => {
    const { firestore, uid } = await createOnboardedUser();

    await assertFails(setDoc(doc(firestore, "handles", createHandle()), { uid }));
  });

  test("the current handle cannot be released", async () => {
    const { firestore, profile } = await createOnboardedUser();

    await assertFails(deleteDoc(doc(firestore, "handles", profile.handle)));
  });

  test("another user's handle cannot be released", async () => {
    const [{ firestore }, other] = [await createOnboardedUser(), await createOnboardedUser()];

    await assertFails(deleteDoc(doc(firestore, "handles", other.profile.handle)));
  });

  test("a handle takes no other field", async () => {
    const { firestore, profile } = await createOnboardedUser();

    await assertFails(updateDoc(doc(firestore, "handles", profile.handle), { isVerified: true }));
  });

  test("nobody reads a handle", async () => {
    const { firestore, profile } = await createOnboardedUser();

    await assertFails(getDoc(doc(firestore, "handles", profile.handle)));
  });
});
