import type { Firestore, Transaction } from "firebase-admin/firestore";

import { isSupportedTimeZone } from "@/domain/calendar";
import { type Profile, profileSchema } from "@/types/profile";
import { type Settings, settingsSchema } from "@/types/settings";

import { fetchDocument } from "./documents";

export const FALLBACK_TIME_ZONE = "UTC";

/** Null before onboarding. */
export function fetchProfile(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<Profile | null> {
  return fetchDocument(firestore.doc(`profiles/${uid}`), profileSchema, transaction);
}

/**
 * Null before onboarding. Security rules cannot detect a `timeZone` that `Intl` rejects, so it is replaced with
 * FALLBACK_TIME_ZONE here. It would otherwise fail every retry of a trigger.
 */
export async function fetchSettings(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<Settings | null> {
  const settings = await fetchDocument(firestore.doc(`users/${uid}`), settingsSchema, transaction);
  if (settings === null || isSupportedTimeZone(settings.timeZone)) return settings;
  return { ...settings, timeZone: FALLBACK_TIME_ZONE };
}
