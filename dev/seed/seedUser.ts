import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { type Account, NEW_ACCOUNT_FIELDS } from "@/types/account";
import type { Profile } from "@/types/profile";
import { DEFAULT_SETTINGS, type Settings } from "@/types/settings";

export interface UserFields {
  email: string;
  profile: Omit<Profile, "id">;
  settings: Partial<Settings> & Pick<Settings, "timeZone">;
  account?: Partial<Omit<Account, "id" | "email">>;
}

export interface SeededUser {
  uid: string;
  email: string;
  profile: Profile;
  settings: Settings;
}

/** Writes what the first sign-in and onboarding write. */
export async function seedUser(
  { auth, firestore, clock }: FunctionDependencies,
  { email, profile, account, ...fields }: UserFields,
): Promise<SeededUser> {
  const { uid } = await auth.createUser({ email, emailVerified: true });
  const settings = { ...DEFAULT_SETTINGS, ...fields.settings };
  const createdAt = clock.getNow().getTime();
  await firestore
    .batch()
    .create(firestore.doc(`accounts/${uid}`), { ...NEW_ACCOUNT_FIELDS, email, createdAt, ...account })
    .create(firestore.doc(`users/${uid}`), settings)
    .create(firestore.doc(`profiles/${uid}`), profile)
    .create(firestore.doc(`handles/${profile.handle}`), { uid })
    .commit();
  return { uid, email, profile: { id: uid, ...profile }, settings };
}
