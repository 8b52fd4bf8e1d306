import { z } from "zod";

import { idSchema, instantSchema } from "./common";
import { signInResultSchema } from "./signIn";

export const MAX_PASSKEY_COUNT = 10;

/** An attestation with a certificate chain is the largest value, at a few kilobytes. */
const MAX_ENCODED_LENGTH = 20_000;

const encodedBytesSchema = z.string().min(1).max(MAX_ENCODED_LENGTH);
const challengeSchema = idSchema;
const credentialTypeSchema = z.literal("public-key");
const requirementSchema = z.enum(["required", "preferred", "discouraged"]);

/** What its owner sees of a passkey. */
export const passkeySchema = z.object({
  id: idSchema,
  /** The password manager that holds it, when it is a known one. */
  providerName: z.string().nullable(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

// The next four schemas are the parts of WebAuthn's JSON dictionaries that the app uses. Bytes are base64url.

const registrationOptionsSchema = z.object({
  challenge: challengeSchema,
  rp: z.object({ id: z.string().optional(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
  timeout: z.int().optional(),
  excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })).optional(),
  authenticatorSelection: z
    .object({
      residentKey: requirementSchema,
      requireResidentKey: z.boolean(),
      userVerification: requirementSchema,
    })
    .partial()
    .optional(),
});
export type RegistrationOptions = z.infer<typeof registrationOptionsSchema>;

const assertionOptionsSchema = z.object({
  challenge: challengeSchema,
  rpId: z.string().optional(),
  timeout: z.int().optional(),
  userVerification: requirementSchema.optional(),
});
export type AssertionOptions = z.infer<typeof assertionOptionsSchema>;

export const registrationSchema = z.object({
  id: encodedBytesSchema,
  response: z.object({ clientDataJSON: encodedBytesSchema, attestationObject: encodedBytesSchema }),
});
export type Registration = z.infer<typeof registrationSchema>;

export const assertionSchema = z.object({
  id: encodedBytesSchema,
  response: z.object({
    clientDataJSON: encodedBytesSchema,
    authenticatorData: encodedBytesSchema,
    signature: encodedBytesSchema,
  }),
});
export type Assertion = z.infer<typeof assertionSchema>;

export const startPasskeyRegistrationContract = {
  name: "startPasskeyRegistration",
  input: z.null(),
  output: registrationOptionsSchema,
};

export const finishPasskeyRegistrationContract = {
  name: "finishPasskeyRegistration",
  input: z.object({ challenge: challengeSchema, registration: registrationSchema }),
  output: z.null(),
};

export const startPasskeySignInContract = {
  name: "startPasskeySignIn",
  input: z.null(),
  output: assertionOptionsSchema,
};

export const finishPasskeySignInContract = {
  name: "finishPasskeySignIn",
  input: z.object({ challenge: challengeSchema, assertion: assertionSchema }),
  output: signInResultSchema,
};

export const listPasskeysContract = { name: "listPasskeys", input: z.null(), output: z.array(passkeySchema) };

export const removePasskeyContract = {
  name: "removePasskey",
  input: z.object({ passkeyId: idSchema }),
  output: z.null(),
};
