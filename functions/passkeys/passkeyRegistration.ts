import { generateRegistrationOptions, verifyRegistrationResponse } from "@simplewebauthn/server";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Account } from "@/types/account";
import { AppError } from "@/types/appError";
import { MAX_PASSKEY_COUNT, type Registration, type RegistrationOptions } from "@/types/passkey";

import { CHALLENGE_LIFETIME_MS, consumeChallenge, storeChallenge } from "./challenges";
import { getPasskeyConfig, getVerificationOptions } from "./relyingParty";
import { fetchPasskeys, getPasskeyReference, type StoredPasskey } from "./storedPasskeys";

/** An AAGUID identifies the model of an authenticator. It is not verified, and serves only as a label. */
const PROVIDER_NAMES_BY_AAGUID: Record<string, string> = {
  "fbfc3007-154e-4ecc-8c0b-6e020557d7bd": "Apple Passwords",
  "ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4": "Google Password Manager",
  "53414d53-554e-4700-0000-000000000000": "Samsung Pass",
  "bada5566-a7aa-401f-bd96-45619a55120d": "1Password",
  "d548826e-79b4-db40-a3d8-11116f7e8349": "Bitwarden",
};

function assertBelowLimit(passkeys: StoredPasskey[]): void {
  if (passkeys.length >= MAX_PASSKEY_COUNT) {
    throw new AppError("passkeyLimitReached", `the account has MAX_PASSKEY_COUNT ${MAX_PASSKEY_COUNT}`);
  }
}

export async function startPasskeyRegistration(
  dependencies: FunctionDependencies,
  caller: Account,
): Promise<RegistrationOptions> {
  const passkeys = await fetchPasskeys(dependencies.firestore, caller.id);
  assertBelowLimit(passkeys);
  const options = await generateRegistrationOptions({
    rpName: "Sostenuto",
    rpID: getPasskeyConfig(dependencies).relyingPartyId,
    userID: new TextEncoder().encode(caller.id),
    userName: caller.email,
    userDisplayName: caller.email,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    // Sign-in asks for no email, so the credential must be discoverable.
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  await storeChallenge(dependencies, options.challenge, caller.id);
  return options;
}

export async function finishPasskeyRegistration(
  dependencies: FunctionDependencies,
  caller: Account,
  { challenge, registration }: { challenge: string; registration: Registration },
): Promise<void> {
  const { firestore, clock } = dependencies;
  if (!(await consumeChallenge(dependencies, challenge, caller.id))) {
    throw new AppError("passkeyRejected", "challenge is unknown, expired or used");
  }
  const { registrationInfo } = await verifyRegistrationResponse(
    getVerificationOptions(dependencies, challenge, registration),
  ).catch((error: unknown) => {
    throw new AppError("passkeyRejected", "registration failed verification", { cause: error });
  });
  if (!registrationInfo) throw new AppError("passkeyRejected", "attestation signature is invalid");

  const { credential, aaguid } = registrationInfo;
  const reference = getPasskeyReference(firestore, credential.id);
  await firestore.runTransaction(async (transaction) => {
    assertBelowLimit(await fetchPasskeys(firestore, caller.id, transaction));
    if ((await transaction.get(reference)).exists) {
      throw new AppError("passkeyRejected", "credential id is already registered");
    }
    transaction.create(reference, {
      uid: caller.id,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey).toString("base64url"),
      counter: credential.counter,
      providerName: PROVIDER_NAMES_BY_AAGUID[aaguid] ?? null,
      createdAt: clock.getNow().getTime(),
      lastUsedAt: null,
    } satisfies Omit<StoredPasskey, "id">);
  });
}
