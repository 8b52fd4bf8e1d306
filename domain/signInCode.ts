import { SIGN_IN_CODE_LENGTH } from "@/types/signIn";

const WHOLE_CODE_PATTERN = /\d{3}[\s-]?\d{3}(?!\d)/;

/**
 * The digits to show after the code field changes from `previousCode` to `text`. A whole code that was pasted
 * or autofilled replaces the digits typed before it, and may be surrounded by other text.
 */
export function extractSignInCode(text: string, previousCode: string): string {
  const isPaste = text.length > previousCode.length + 1;
  const pastedCode = isPaste ? WHOLE_CODE_PATTERN.exec(text)?.[0] : undefined;
  return (pastedCode ?? text).replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
