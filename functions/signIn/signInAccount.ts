import type { UserRecord } from "firebase-admin/auth";

import { fetchAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { NEW_ACCOUNT_FIELDS } from "@/types/account";
import { AppError } from "@/types/appError";
import type { SignInResult } from "@/types/signIn";

async function ensureAuthUser({ auth, firestore }: FunctionDependencies, email: string): Promise<UserRecord> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user !== undefined) {
    if (user.emailVerified || (await fetchAccount(firestore, user.uid))?.email === email) return user;
    // Someone claimed the address through Firebase's own API without proving it. Their password and sessions
    // must not reach the account of the address's owner.
    await auth.deleteUser(user.uid);
  }
  return auth.createUser({ email, emailVerified: true });
}

/** Returns the uid of the verified address `email`. The first sign-in creates its user and account. */
export async function ensureAccount(dependencies: FunctionDependencies, email: string): Promise<string> {
  const { firestore, clock } = dependencies;
  const { uid, disabled: isDisabled } = await ensureAuthUser(dependencies, email);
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
