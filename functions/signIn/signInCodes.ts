import { randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { FieldValue } from "firebase-admin/firestore";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { AppError } from "@/types/appError";
import {
  RESEND_INTERVAL_SEC,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  type SignInResult,
} from "@/types/signIn";

import { ensureAccount, issueCustomToken } from "./signInAccount";
import { getSignInRecordReference, readSignInRecord, writeSignInRecord } from "./signInRecord";

export const MAX_SENDS_PER_HOUR = 5;
export const MAX_GUESSES_PER_CODE = 5;
export const MAX_WRONG_GUESSES_PER_DAY = 20;

const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** There are only a million codes, so a fast hash would not protect one that leaked from the database. */
function hashCode(code: string, salt: string): Promise<Buffer> {
  return deriveKey(code, salt, HASH_BYTE_COUNT);
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

function createCodeMail(email: string, code: string) {
  return {
    to: email,
    subject: `${code} is your Sostenuto code`,
    text: [
      `Your Sostenuto sign-in code is ${code}.`,
      `It works once, within ${SIGN_IN_CODE_LIFETIME_MIN} minutes. Don’t share it with anyone.`,
      "If you didn’t ask for it, you can ignore this email.",
    ].join("\n\n"),
  };
}

/** Replaces the address's code and mails it. It reads no account, so it cannot reveal whether one exists. */
export async function requestSignInCode(
  { firestore, clock, mailer }: FunctionDependencies,
  { email }: { email: string },
): Promise<void> {
  const nowMs = clock.getNow().getTime();
  const reference = getSignInRecordReference(firestore, email);
  const code = generateCode();
  const salt = randomBytes(SALT_BYTE_COUNT).toString("hex");
  const hash = (await hashCode(code, salt)).toString("hex");

  await firestore.runTransaction(async (transaction) => {
    const record = await readSignInRecord(transaction, reference);
    const sendTimes = record.sendTimes.filter((time) => time > nowMs - millisecondsInHour);
    if (sendTimes.some((time) => time > nowMs - RESEND_INTERVAL_SEC * 1000)) {
      throw new AppError("rateLimited", `a code was sent within RESEND_INTERVAL_SEC ${RESEND_INTERVAL_SEC}`);
    }
    if (sendTimes.length >= MAX_SENDS_PER_HOUR) {
      throw new AppError("rateLimited", `exceeded MAX_SENDS_PER_HOUR ${MAX_SENDS_PER_HOUR}`);
    }
    const validUntil = nowMs + SIGN_IN_CODE_LIFETIME_MIN * millisecondsInMinute;
    writeSignInRecord(
      transaction,
      reference,
      { ...record, code: { salt, hash, validUntil, wrongGuessCount: 0 }, sendTimes: [...sendTimes, nowMs] },
      nowMs,
    );
  });

  try {
    await mailer.sendMail(createCodeMail(email, code));
  } catch (error) {
    // A mail that was not sent does not count toward the send limits, so the user can retry at once.
    await reference.update({ code: null, sendTimes: FieldValue.arrayRemove(nowMs) });
    throw error;
  }
}

/** Whether `guess` is the address's valid code. A match consumes the code, and a mismatch is counted. */
function consumeGuess(
  { firestore, clock }: FunctionDependencies,
  email: string,
  guess: string,
): Promise<boolean> {
  const nowMs = clock.getNow().getTime();
  const reference = getSignInRecordReference(firestore, email);

  return firestore.runTransaction(async (transaction) => {
    const record = await readSignInRecord(transaction, reference);
    const { code } = record;
    const wrongGuessTimes = record.wrongGuessTimes.filter((time) => time > nowMs - millisecondsInDay);
    if (wrongGuessTimes.length >= MAX_WRONG_GUESSES_PER_DAY) {
      throw new AppError("rateLimited", `exceeded MAX_WRONG_GUESSES_PER_DAY ${MAX_WRONG_GUESSES_PER_DAY}`);
    }
    if (code === null || code.validUntil <= nowMs || code.wrongGuessCount >= MAX_GUESSES_PER_CODE) {
      return false;
    }

    const isMatch = timingSafeEqual(await hashCode(guess, code.salt), Buffer.from(code.hash, "hex"));
    const changes = isMatch
      ? { code: null }
      : {
          code: { ...code, wrongGuessCount: code.wrongGuessCount + 1 },
          wrongGuessTimes: [...wrongGuessTimes, nowMs],
        };
    writeSignInRecord(transaction, reference, { ...record, ...changes }, nowMs);
    return isMatch;
  });
}

export async function verifySignInCode(
  dependencies: FunctionDependencies,
  { email, code }: { email: string; code: string },
): Promise<SignInResult> {
  if (!(await consumeGuess(dependencies, email, code))) {
    throw new AppError("signInFailed", "code is wrong, expired or used");
  }
  return issueCustomToken(dependencies, await ensureAccount(dependencies, email));
}
