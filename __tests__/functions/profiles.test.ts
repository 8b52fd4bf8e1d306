import {
  createTestClient,
  createTestUser,
  createUniqueEmail,
  createUniqueHandle,
  readDocument,
  readSignInCode,
  seedTestUser,
} from "@/__tests__/support/backend";
import { DEFAULT_SETTINGS } from "@/types/settings";

const SETTINGS = { ...DEFAULT_SETTINGS, timeZone: "Europe/Amsterdam" };

function createInput(handle = createUniqueHandle()) {
  return { handle, displayName: "Maya Okafor", instruments: ["cello"], level: "advanced" };
}

/** A signed-in user who has not finished onboarding. */
async function createNewUser() {
  const email = createUniqueEmail();
  const { api, firebase } = createTestClient();
  await api.auth.requestSignInCode(email);
  await api.auth.signInWithCode(email, await readSignInCode(email));
  return { api, uid: firebase.auth.currentUser.uid };
}

describe("isHandleAvailable", () => {
  test("is true for an unused handle", async () => {
    const { api } = await createTestUser();

    expect(await api.profiles.isHandleAvailable(createUniqueHandle())).toBe(true);
  });

  test("is true for the caller's own handle", async () => {
    const { api, profile } = await createTestUser();

    expect(await api.profiles.isHandleAvailable(profile.handle)).toBe(true);
  });

  test("is false for another user's handle, whatever its case and leading @", async () => {
    const [{ api }, other] = await Promise.all([createTestUser(), seedTestUser()]);

    expect(await api.profiles.isHandleAvailable(`@${other.profile.handle.toUpperCase()}`)).toBe(false);
  });
});

describe("createProfile", () => {
  test("writes the profile, the handle and the settings", async () => {
    const { api, uid } = await createNewUser();
    const input = createInput();

    await api.profiles.createProfile(uid, input, SETTINGS);

    expect(
      await Promise.all([`profiles/${uid}`, `handles/${input.handle}`, `users/${uid}`].map(readDocument)),
    ).toEqual([{ ...input, avatarFileId: null }, { uid }, SETTINGS]);
  });

  test("gives a handle to one of two users who claim it at once", async () => {
    const users = await Promise.all([createNewUser(), createNewUser()]);
    const input = createInput();

    const results = await Promise.allSettled(
      users.map(({ api, uid }) => api.profiles.createProfile(uid, input, SETTINGS)),
    );

    expect(results.map((result) => result.reason?.reason ?? result.status).sort()).toEqual([
      "fulfilled",
      "handleTaken",
    ]);
  });
});

describe("updateProfile", () => {
  test("frees the previous handle", async () => {
    const [user, other] = await Promise.all([createTestUser(), createTestUser()]);

    await user.api.profiles.updateProfile(user.profile, createInput());

    expect(await other.api.profiles.isHandleAvailable(user.profile.handle)).toBe(true);
  });

  test("keeps the avatar", async () => {
    const { api, uid, profile } = await createTestUser({ profile: { avatarFileId: "photo" } });

    await api.profiles.updateProfile(profile, createInput(profile.handle));

    expect(await readDocument(`profiles/${uid}`)).toMatchObject({ avatarFileId: "photo", level: "advanced" });
  });

  test("rejects with handleTaken for another user's handle", async () => {
    const [{ api, profile }, other] = await Promise.all([createTestUser(), seedTestUser()]);

    await expect(
      api.profiles.updateProfile(profile, createInput(other.profile.handle)),
    ).rejects.toMatchObject({ reason: "handleTaken" });
  });
});
