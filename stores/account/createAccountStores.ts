import { z } from "zod";

import type { UserScope } from "@/stores/userScope";
import { profileSchema } from "@/types/profile";
import { DEFAULT_SETTINGS, settingsSchema } from "@/types/settings";

const onboardingDraftSchema = z.object({
  stepIndex: z.int().nonnegative(),
  /** The form's values as typed, so they may be invalid. */
  profile: profileSchema.pick({ displayName: true, handle: true, instruments: true, level: true }).partial(),
  sparkInterests: settingsSchema.shape.sparkInterests,
  dailyGoalMin: settingsSchema.shape.dailyGoalMin,
  /** Null follows the device's zone. */
  timeZone: z.string().nullable(),
});
export type OnboardingDraft = z.infer<typeof onboardingDraftSchema>;

const EMPTY_ONBOARDING_DRAFT: OnboardingDraft = {
  stepIndex: 0,
  profile: { displayName: "", handle: "", instruments: [] },
  sparkInterests: DEFAULT_SETTINGS.sparkInterests,
  dailyGoalMin: DEFAULT_SETTINGS.dailyGoalMin,
  timeZone: null,
};

const offersSchema = z.object({
  /** True from the end of onboarding until the user adds a passkey or declines. */
  isPasskeyOffered: z.boolean(),
  /** The device zone to which the user declined to switch. */
  declinedTimeZone: z.string().nullable(),
});

/** The answers of an unfinished onboarding, and the state of Home's one-time offers. */
export async function createAccountStores({ loadStore }: UserScope) {
  const [onboardingDraft, offers] = await Promise.all([
    loadStore("onboarding", onboardingDraftSchema, EMPTY_ONBOARDING_DRAFT),
    loadStore("offers", offersSchema, { isPasskeyOffered: false, declinedTimeZone: null }),
  ]);
  return { onboardingDraft, offers };
}
