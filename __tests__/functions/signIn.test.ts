import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import {
  admin,
  createDependenciesAt,
  createTestClient,
  createUniqueEmail,
  listMails,
  readDocument,
  readSignInCode,
  seedTestUser,
} from "@/__tests__/support/backend";
import {
  MAX_GUESSES_PER_CODE,
  MAX_SENDS_PER_HOUR,
  MAX_WRONG_GUESSES_PER_DAY,
  requestSignInCode,
  verifySignInCode,
} from "@/functions/signIn/signInCodes";
import { getSignInRecordReference } from "@/functions/signIn/signInRecord";
import { NEW_ACCOUNT_FIELDS } from "@/types/account";

const START_MS = Date.now();
const SIGN_IN_FAILED = { reason: "signInFailed" };
const RATE_LIMITED = { reason: "rateLimited" };
const SIGN_IN_RESULT = { customToken: expect.any(String) };

async function requestCode(email: string, elapsedMs = 0): Promise<string> {
  await requestSignInCode(createDependenciesAt(new Date(START_MS + elapsedMs)), { email });
  return readSignInCode(email);
}

function verifyCode(email: string, code: string, elapsedMs = 0) {
  return verifySignInCode(createDependenciesAt(new Date(START_MS + elapsedMs)), { email, code });
}

function getWrongCode(code: string): string {
  return code === "000000" ? "111111" : "000000";
}

async function guessWrongCode(email: string, code: string, guessCount: number, elapsedMs = 0): Promise<void> {
  for (let index = 0; index < guessCount; index++) {
    await expect(verifyCode(email, getWrongCode(code), elapsedMs)).rejects.toMatchObject(SIGN_IN_FAILED);
  }
}

async function readSignInRecord(email: string) {
  return (await getSignInRecordReference(admin.firestore, email).get()).data();
}

describe("through the app's api", () => {
  async function signIn(typedEmail: string, formatCode = (code: string) => code): Promise<string> {
    const { api, firebase } = createTestClient();
    await api.auth.requestSignInCode(typedEmail);
    await api.auth.signInWithCode(
      typedEmail,
      formatCode(await readSignInCode(typedEmail.trim().toLowerCase())),
    );
    return firebase.auth.currentUser.uid;
  }

  test("the first sign-in creates an active account", async () => {
    const email = createUniqueEmail();

    const uid = await signIn(email);

    expect(await readDocument(`accounts/${uid}`)).toEqual({
      ...NEW_ACCOUNT_FIELDS,
      email,
      createdAt: expect.any(Number),
    });
  });

  test("case and surrounding spaces do not change the account", async () => {
    const user = await seedTestUser();

    expect(await signIn(` ${user.email.toUpperCase()} `)).toBe(user.uid);
  });

  test("a code with a space in the middle is accepted", async () => {
    const user = await seedTestUser();

    expect(await signIn(user.email, (code) => `${code.slice(0, 3)} ${code.slice(3)}`)).toBe(user.uid);
  });

  test.each([
    "",
    "maya",
    "maya@localhost",
    "a@example.test, b@example.test",
    `${"a".repeat(250)}@example.test`,
  ])("the address %# is refused as invalid", async (email) => {
    await expect(createTestClient().api.auth.requestSignInCode(email)).rejects.toMatchObject({
      reason: "invalidInput",
    });
  });

  test("a wrong code fails alike with and without an account", async () => {
    const { api } = createTestClient();
    const emails = [(await seedTestUser()).email, createUniqueEmail()];

    const [knownError, unknownError] = await Promise.all(
      emails.map(async (email) => {
        await api.auth.requestSignInCode(email);
        return api.auth
          .signInWithCode(email, getWrongCode(await readSignInCode(email)))
          .catch((error) => error);
      }),
    );

    expect(unknownError).toMatchObject({ ...SIGN_IN_FAILED, message: knownError.message });
  });
});

describe("a code", () => {
  test("is stored with neither its digits nor the address", async () => {
    const email = createUniqueEmail();

    const code = await requestCode(email);

    const storedText = JSON.stringify(await readSignInRecord(email));
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
  });

  test("works once", async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);
    await verifyCode(email, code);

    await expect(verifyCode(email, code)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test("works once under concurrent use", async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);

    const results = await Promise.allSettled([verifyCode(email, code), verifyCode(email, code)]);

    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("works until 10 minutes have passed", async () => {
    const email = createUniqueEmail();

    expect(await verifyCode(email, await requestCode(email), 10 * millisecondsInMinute - 1)).toEqual(
      SIGN_IN_RESULT,
    );
  });

  test("expires after 10 minutes", async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);

    await expect(verifyCode(email, code, 10 * millisecondsInMinute)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test("is replaced by a new one", async () => {
    const email = createUniqueEmail();
    const firstCode = await requestCode(email);
    await requestCode(email, millisecondsInMinute);

    await expect(verifyCode(email, firstCode, millisecondsInMinute)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test("does not work for another address", async () => {
    const code = await requestCode(createUniqueEmail());

    await expect(verifyCode(createUniqueEmail(), code)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test("works on the fifth try", async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);
    await guessWrongCode(email, code, MAX_GUESSES_PER_CODE - 1);

    expect(await verifyCode(email, code)).toEqual(SIGN_IN_RESULT);
  });

  test("stops working after five wrong tries", async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);
    await guessWrongCode(email, code, MAX_GUESSES_PER_CODE);

    await expect(verifyCode(email, code)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test("is compared with only five of eight concurrent guesses", async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);

    await Promise.allSettled(Array.from({ length: 8 }, () => verifyCode(email, getWrongCode(code))));

    expect((await readSignInRecord(email)).code.wrongGuessCount).toBe(MAX_GUESSES_PER_CODE);
  });
});

describe("the limits of an address", () => {
  async function useAllSends(email: string): Promise<void> {
    for (let index = 0; index < MAX_SENDS_PER_HOUR; index++)
      await requestCode(email, index * millisecondsInMinute);
  }

  async function useAllWrongGuesses(email: string): Promise<void> {
    for (let index = 0; index < MAX_WRONG_GUESSES_PER_DAY / MAX_GUESSES_PER_CODE; index++) {
      const elapsedMs = index * millisecondsInMinute;
      await guessWrongCode(email, await requestCode(email, elapsedMs), MAX_GUESSES_PER_CODE, elapsedMs);
    }
  }

  test("a second send within 60 seconds is refused", async () => {
    const email = createUniqueEmail();
    await requestCode(email);

    await expect(requestCode(email, millisecondsInMinute - 1)).rejects.toMatchObject(RATE_LIMITED);
  });

  test("concurrent requests send one mail", async () => {
    const email = createUniqueEmail();

    await Promise.allSettled([requestCode(email), requestCode(email)]);

    expect(await listMails(email)).toHaveLength(1);
  });

  test("a sixth send within an hour is refused", async () => {
    const email = createUniqueEmail();
    await useAllSends(email);

    await expect(requestCode(email, millisecondsInHour - 1)).rejects.toMatchObject(RATE_LIMITED);
  });

  test("sending resumes after the hour", async () => {
    const email = createUniqueEmail();
    await useAllSends(email);

    expect(await requestCode(email, millisecondsInHour)).toMatch(/^\d{6}$/);
  });

  test("a mail that fails does not delay the next send", async () => {
    const email = createUniqueEmail();
    const mailer = { sendMail: () => Promise.reject(new Error("SMTP is unavailable")) };
    await expect(requestSignInCode({ ...admin, mailer }, { email })).rejects.toThrow("SMTP");

    expect(await requestCode(email)).toMatch(/^\d{6}$/);
  });

  test("20 wrong codes in a day block a correct one", async () => {
    const email = createUniqueEmail();
    await useAllWrongGuesses(email);
    const code = await requestCode(email, millisecondsInHour);

    await expect(verifyCode(email, code, millisecondsInHour)).rejects.toMatchObject(RATE_LIMITED);
  });

  test("wrong codes stop counting after a day", async () => {
    const email = createUniqueEmail();
    await useAllWrongGuesses(email);

    expect(await verifyCode(email, await requestCode(email, millisecondsInDay), millisecondsInDay)).toEqual(
      SIGN_IN_RESULT,
    );
  });
});

describe("an existing user", () => {
  test("keeps the account's fields", async () => {
    const { uid, email } = await seedTestUser({ account: { role: "moderator" } });

    await verifyCode(email, await requestCode(email));

    expect(await readDocument(`accounts/${uid}`)).toMatchObject({ role: "moderator" });
  });

  test.each(["suspended", "deleted"])("gets no token while %s", async (status) => {
    const { email } = await seedTestUser({ account: { status } });

    await expect(verifyCode(email, await requestCode(email))).rejects.toMatchObject({
      reason: "accountInactive",
    });
  });

  test("gets no new account while the Auth user is disabled", async () => {
    const email = createUniqueEmail();
    const { uid } = await admin.auth.createUser({ email, emailVerified: true, disabled: true });

    await expect(verifyCode(email, await requestCode(email))).rejects.toThrow();

    expect(await readDocument(`accounts/${uid}`)).toBeNull();
  });

  test("keeps the account after Auth has lost the verified flag", async () => {
    const { uid, email } = await seedTestUser();
    await admin.auth.updateUser(uid, { emailVerified: false });

    await verifyCode(email, await requestCode(email));

    expect((await admin.auth.getUserByEmail(email)).uid).toBe(uid);
  });

  test("who never verified the address does not get its account", async () => {
    const email = createUniqueEmail();
    const unverifiedUser = await admin.auth.createUser({ email, password: "unverified" });

    await verifyCode(email, await requestCode(email));

    expect((await admin.auth.getUserByEmail(email)).uid).not.toBe(unverifiedUser.uid);
  });
});
