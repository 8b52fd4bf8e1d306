import type { Auth, UserRecord } from "firebase-admin/auth";

import { fetchAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { NEW_ACCOUNT_FIELDS } from "@/types/account";
import { AppError } from "@/types/appError";
import type { SignInResult } from "@/types/signIn";

async function ensureAuthUser(auth: Auth, email: string): Promise<UserRecord> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user === undefined) return auth.createUser({ email, emailVerified: true });
  if (user.emailVerified) return user;
  // Only this function verifies an address. An unverified user was registered through another Firebase
  // provider by someone who may not own the address, and whose password and sessions must not carry over.
  await auth.deleteUser(user.uid);
  return auth.createUser({ email, emailVerified: true });
}

/** Returns the uid of the verified address `email`. The first sign-in creates its user and account. */
export async function ensureAccount(
  { auth, firestore, clock }: FunctionDependencies,
  email: string,
): Promise<string> {
  const { uid, disabled: isDisabled } = await ensureAuthUser(auth, email);
  if (isDisabled) throw new AppError("accountInactive", `auth user ${uid} is disabled`);

  await firestore.runTransaction(async (transaction) => {
    if ((await fetchAccount(firestore, uid, transaction)) !== null) return;
    transaction.create(firestore.doc(`accounts/${uid}`), {
      ...NEW_ACCOUNT_FIELDS,
      email,
      createdAt: clock.getNow().getTime(),
    });
  });
  return uid;
}

/** The last step of every sign-in method. It refuses an account that is suspended or deleted. */
export async function issueCustomToken(
  { auth, firestore }: FunctionDependencies,
  uid: string,
): Promise<SignInResult> {
  const account = await fetchAccount(firestore, uid);
  if (account?.status !== "active") {
    throw new AppError("accountInactive", `account status is ${account?.status}`);
  }
  return { customToken: await auth.createCustomToken(uid) };
}
