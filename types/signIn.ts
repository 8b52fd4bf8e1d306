import { z } from "zod";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const RESEND_INTERVAL_SEC = 60;

/** RFC 5321's limit. */
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = "Enter an email address, like you@example.com.";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: INVALID_EMAIL_MESSAGE }))
  // The HTML pattern also accepts a host without a dot, which is a typo outside an intranet.
  .refine((email) => /@.+\..+/.test(email), INVALID_EMAIL_MESSAGE);

/** Accepts a pasted "123 456" or "123-456". */
const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(/^\d*$/)
  .length(SIGN_IN_CODE_LENGTH);

export const signInResultSchema = z.object({ customToken: z.string() });
export type SignInResult = z.infer<typeof signInResultSchema>;

export const requestSignInCodeContract = {
  name: "requestSignInCode",
  input: z.object({ email: emailSchema }),
  output: z.null(),
};

export const verifySignInCodeContract = {
  name: "verifySignInCode",
  input: z.object({ email: emailSchema, code: signInCodeSchema }),
  output: signInResultSchema,
};
