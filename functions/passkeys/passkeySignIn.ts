import { generateAuthenticationOptions, verifyAuthenticationResponse } from "@simplewebauthn/server";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { issueCustomToken } from "@/functions/signIn/signInAccount";
import { AppError } from "@/types/appError";
import type { Assertion, AssertionOptions } from "@/types/passkey";
import type { SignInResult } from "@/types/signIn";

import { CHALLENGE_LIFETIME_MS, consumeChallenge, storeChallenge } from "./challenges";
import { getPasskeyConfig, getVerificationOptions } from "./relyingParty";
import { getPasskeyReference, storedPasskeySchema } from "./storedPasskeys";

/** The options name no credential, so they reveal nothing about any account. */
export async function startPasskeySignIn(dependencies: FunctionDependencies): Promise<AssertionOptions> {
  const options = await generateAuthenticationOptions({
    rpID: getPasskeyConfig(dependencies).relyingPartyId,
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: "required",
  });
  await storeChallenge(dependencies, options.challenge, null);
  return options;
}

export async function finishPasskeySignIn(
  dependencies: FunctionDependencies,
  { challenge, assertion }: { challenge: string; assertion: Assertion },
): Promise<SignInResult> {
  if (!(await consumeChallenge(dependencies, challenge, null))) {
    throw new AppError("signInFailed", "challenge is unknown, expired or used");
  }
  const reference = getPasskeyReference(dependencies.firestore, assertion.id);
  const passkey = parseOptionalDocument(await reference.get(), storedPasskeySchema);
  if (passkey === null) throw new AppError("signInFailed", "credential id is not registered");

  const { verified: isVerified, authenticationInfo } = await verifyAuthenticationResponse({
    ...getVerificationOptions(dependencies, challenge, assertion),
    credential: {
      id: passkey.credentialId,
      publicKey: Buffer.from(passkey.publicKey, "base64url"),
      counter: passkey.counter,
    },
  }).catch((error: unknown) => {
    throw new AppError("signInFailed", "assertion failed verification", { cause: error });
  });
  if (!isVerified) throw new AppError("signInFailed", "assertion signature is invalid");

  await reference.update({
    counter: authenticationInfo.newCounter,
    lastUsedAt: dependencies.clock.getNow().getTime(),
  });
  return issueCustomToken(dependencies, passkey.uid);
}
