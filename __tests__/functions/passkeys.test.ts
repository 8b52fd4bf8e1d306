import {
  AuthenticatorEmulator,
  PasskeysCredentialsMemoryRepository,
  WebAuthnEmulator,
} from "nid-webauthn-emulator";

import {
  admin,
  createDependenciesAt,
  createTestClient,
  createTestUser,
  type TestUser,
} from "@/__tests__/support/backend";
import { CHALLENGE_LIFETIME_MS } from "@/functions/passkeys/challenges";
import { finishPasskeySignIn, startPasskeySignIn } from "@/functions/passkeys/passkeySignIn";
import { MAX_PASSKEY_COUNT } from "@/types/passkey";

const [ORIGIN] = admin.passkeyConfig.allowedOrigins;
/** It has the same relying party id, so the authenticator signs for it. */
const WRONG_ORIGIN = "http://localhost:1";
const PASSKEY_REJECTED = { reason: "passkeyRejected" };
const SIGN_IN_FAILED = { reason: "signInFailed" };

/** Like a synced passkey, it has no signature counter, so only the challenge can stop a replay. */
function createAuthenticator(): WebAuthnEmulator {
  return new WebAuthnEmulator(
    new AuthenticatorEmulator({
      signCounterIncrement: 0,
      credentialsRepository: new PasskeysCredentialsMemoryRepository(),
    }),
  );
}

async function createRegistration({ api }: TestUser, authenticator = createAuthenticator(), origin = ORIGIN) {
  const options = await api.passkeys.startRegistration();
  return { challenge: options.challenge, registration: authenticator.createJSON(origin, options) };
}

async function addPasskey(user: TestUser): Promise<WebAuthnEmulator> {
  const authenticator = createAuthenticator();
  const { challenge, registration } = await createRegistration(user, authenticator);
  await user.api.passkeys.finishRegistration(challenge, registration);
  return authenticator;
}

async function createAssertion(authenticator: WebAuthnEmulator, origin = ORIGIN) {
  const options = await createTestClient().api.passkeys.startSignIn();
  return { challenge: options.challenge, assertion: authenticator.getJSON(origin, options) };
}

/** Resolves to the uid that was signed in. */
async function signIn({ challenge, assertion }): Promise<string> {
  const { api, firebase } = createTestClient();
  await api.passkeys.finishSignIn(challenge, assertion);
  return firebase.auth.currentUser.uid;
}

describe("registration", () => {
  test("adds the passkey to its owner's list, without key material", async () => {
    const user = await createTestUser();

    await addPasskey(user);

    expect(await user.api.passkeys.listPasskeys()).toEqual([
      { id: expect.any(String), providerName: null, createdAt: expect.any(Number), lastUsedAt: null },
    ]);
  });

  test("needs a signed-in user", async () => {
    await expect(createTestClient().api.passkeys.startRegistration()).rejects.toMatchObject({
      reason: "unauthenticated",
    });
  });

  test("refuses a wrong origin", async () => {
    const user = await createTestUser();
    const { challenge, registration } = await createRegistration(user, createAuthenticator(), WRONG_ORIGIN);

    await expect(user.api.passkeys.finishRegistration(challenge, registration)).rejects.toMatchObject(
      PASSKEY_REJECTED,
    );
  });

  test("refuses a replay after the passkey was removed", async () => {
    const user = await createTestUser();
    const { passkeys } = user.api;
    const { challenge, registration } = await createRegistration(user);
    await passkeys.finishRegistration(challenge, registration);
    await passkeys.removePasskey((await passkeys.listPasskeys())[0].id);

    await expect(passkeys.finishRegistration(challenge, registration)).rejects.toMatchObject(
      PASSKEY_REJECTED,
    );
  });

  test("refuses another user's challenge", async () => {
    const [user, other] = await Promise.all([createTestUser(), createTestUser()]);
    const { challenge, registration } = await createRegistration(user);

    await expect(other.api.passkeys.finishRegistration(challenge, registration)).rejects.toMatchObject(
      PASSKEY_REJECTED,
    );
  });

  test("refuses a malformed attestation", async () => {
    const user = await createTestUser();
    const { challenge, registration } = await createRegistration(user);
    registration.response.attestationObject = "AAAA";

    await expect(user.api.passkeys.finishRegistration(challenge, registration)).rejects.toMatchObject(
      PASSKEY_REJECTED,
    );
  });

  test("excludes an authenticator that already holds one of the user's passkeys", async () => {
    const user = await createTestUser();
    const authenticator = await addPasskey(user);

    await expect(createRegistration(user, authenticator)).rejects.toMatchObject({
      message: expect.stringContaining("CREDENTIAL_EXCLUDED"),
    });
  });

  test("stops at MAX_PASSKEY_COUNT", async () => {
    const user = await createTestUser();
    for (let index = 0; index < MAX_PASSKEY_COUNT; index++) await addPasskey(user);

    await expect(addPasskey(user)).rejects.toMatchObject({ reason: "passkeyLimitReached" });
  });
});

describe("sign-in", () => {
  test("signs the passkey's owner in", async () => {
    const user = await createTestUser();

    expect(await signIn(await createAssertion(await addPasskey(user)))).toBe(user.uid);
  });

  test("records the time of use", async () => {
    const user = await createTestUser();

    await signIn(await createAssertion(await addPasskey(user)));

    expect(await user.api.passkeys.listPasskeys()).toMatchObject([{ lastUsedAt: expect.any(Number) }]);
  });

  test("refuses a replay", async () => {
    const attempt = await createAssertion(await addPasskey(await createTestUser()));
    await signIn(attempt);

    await expect(signIn(attempt)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test("refuses an assertion that signs another challenge", async () => {
    const authenticator = await addPasskey(await createTestUser());
    const [first, second] = [await createAssertion(authenticator), await createAssertion(authenticator)];

    await expect(signIn({ challenge: second.challenge, assertion: first.assertion })).rejects.toMatchObject(
      SIGN_IN_FAILED,
    );
  });

  test("refuses a wrong origin", async () => {
    const attempt = await createAssertion(await addPasskey(await createTestUser()), WRONG_ORIGIN);

    await expect(signIn(attempt)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test("refuses a signature from another key", async () => {
    const victimAttempt = await createAssertion(await addPasskey(await createTestUser()));
    const attempt = await createAssertion(await addPasskey(await createTestUser()));
    attempt.assertion.id = victimAttempt.assertion.id;

    await expect(signIn(attempt)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test("refuses an expired challenge", async () => {
    const attempt = await createAssertion(await addPasskey(await createTestUser()));
    const dependencies = createDependenciesAt(new Date(Date.now() + CHALLENGE_LIFETIME_MS));

    await expect(finishPasskeySignIn(dependencies, attempt)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test("refuses a suspended account", async () => {
    const user = await createTestUser();
    const attempt = await createAssertion(await addPasskey(user));
    await admin.firestore.doc(`accounts/${user.uid}`).update({ status: "suspended" });

    await expect(signIn(attempt)).rejects.toMatchObject({ reason: "accountInactive" });
  });

  test("is unavailable without a passkey domain", async () => {
    await expect(startPasskeySignIn({ ...admin, passkeyConfig: null })).rejects.toMatchObject({
      reason: "notFound",
    });
  });
});

describe("removal", () => {
  test("stops the passkey from signing in", async () => {
    const user = await createTestUser();
    const authenticator = await addPasskey(user);

    await user.api.passkeys.removePasskey((await user.api.passkeys.listPasskeys())[0].id);

    await expect(signIn(await createAssertion(authenticator))).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test("leaves another user's passkey", async () => {
    const [user, other] = await Promise.all([createTestUser(), createTestUser()]);
    await addPasskey(user);

    await other.api.passkeys.removePasskey((await user.api.passkeys.listPasskeys())[0].id);

    expect(await user.api.passkeys.listPasskeys()).toHaveLength(1);
  });
});
