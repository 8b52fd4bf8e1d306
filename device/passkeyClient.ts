import * as Passkeys from "react-native-passkeys";

import { AppError, type ErrorReason } from "@/types/appError";
import {
  type Assertion,
  type AssertionOptions,
  assertionSchema,
  type Registration,
  type RegistrationOptions,
  registrationSchema,
} from "@/types/passkey";

/** Both requests show the system's passkey sheet, and resolve to null when the user dismisses it. */
export interface PasskeyClient {
  isSupported(): boolean;
  createCredential(options: RegistrationOptions): Promise<Registration | null>;
  getAssertion(options: AssertionOptions): Promise<Assertion | null>;
}

// The library has no error code for a dismissal. These are the texts of its iOS and Android modules and of WebAuthn.
const CANCELLATION_PATTERN = /User[ _]?cancelled|NotAllowedError/i;

function isCancellation(error: unknown): boolean {
  const code = error instanceof Error && "code" in error ? error.code : "";
  return CANCELLATION_PATTERN.test(`${String(code)} ${String(error)}`);
}

async function awaitSystemSheet(request: Promise<unknown>, failureReason: ErrorReason): Promise<unknown> {
  try {
    return await request;
  } catch (error) {
    if (isCancellation(error)) return null;
    throw new AppError(failureReason, String(error), { cause: error });
  }
}

/** `domain` is the app's associated domain. Without one, the system refuses every passkey request. */
export function createPasskeyClient(domain: string | undefined): PasskeyClient {
  return {
    isSupported: () => Boolean(domain) && Passkeys.isSupported(),

    createCredential: async (options) =>
      registrationSchema
        .nullable()
        .parse(await awaitSystemSheet(Passkeys.create(options), "passkeyRejected")),

    getAssertion: async (options) =>
      assertionSchema.nullable().parse(await awaitSystemSheet(Passkeys.get(options), "signInFailed")),
  };
}
