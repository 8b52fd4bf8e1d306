import { useEffect } from "react";
import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { useProfileForm } from "@/hooks/profileForm/useProfileForm";
import { useAction } from "@/hooks/useAction";
import type { OnboardingDraft } from "@/stores/account/createAccountStores";

/** The onboarding answers. Each change is stored, so an interrupted onboarding resumes where it stopped. */
export function useOnboardingDraft() {
  const { onboardingDraft } = useStores();
  const draft = useStore(onboardingDraft);
  const form = useProfileForm(draft.profile);
  const { mutate: updateDraft } = useAction((changes: Partial<OnboardingDraft>) =>
    onboardingDraft.update((state) => ({ ...state, ...changes })),
  );

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft({ profile: values }),
      }),
    [form, updateDraft],
  );

  return { draft, form, updateDraft };
}
