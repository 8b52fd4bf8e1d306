import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { getHandleAvailabilityQuery } from "@/hooks/profileForm/useHandleAvailability";
import { useProfileSave } from "@/hooks/profileForm/useProfileForm";
import { useDeviceTimeZone } from "@/hooks/settings/useDeviceTimeZone";
import { useAction } from "@/hooks/useAction";
import { useIsOnline } from "@/hooks/useConnection";
import { getErrorReason } from "@/types/appError";
import { handleInputSchema, type ProfileInput } from "@/types/profile";
import { DEFAULT_SETTINGS } from "@/types/settings";

import { useOnboardingDraft } from "./useOnboardingDraft";

export const ONBOARDING_STEPS = ["identity", "instruments", "interests", "routine"] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

const FIELDS_BY_STEP: Record<OnboardingStep, (keyof ProfileInput)[]> = {
  identity: ["displayName", "handle"],
  instruments: ["instruments", "level"],
  interests: [],
  routine: [],
};

export function useOnboarding() {
  const { api } = useServices();
  const { uid, notifications, offers } = useStores();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const deviceTimeZone = useDeviceTimeZone();
  const { draft, form, updateDraft } = useOnboardingDraft();
  const { stepIndex, sparkInterests, dailyGoalMin } = draft;
  const step = ONBOARDING_STEPS[stepIndex] ?? "identity";
  const timeZone = draft.timeZone ?? deviceTimeZone ?? "UTC";

  function validateFields(names: (keyof ProfileInput)[]): Promise<boolean> {
    // The form revalidates only a touched field as it changes.
    for (const name of names) form.setValue(name, form.getValues(name), { shouldTouch: true });
    return form.trigger(names, { shouldFocus: true });
  }

  /** Offline it is false, and the final save finds the conflict. */
  async function isHandleTaken(): Promise<boolean> {
    const handle = handleInputSchema.parse(form.getValues("handle"));
    return isOnline && !(await queryClient.fetchQuery(getHandleAvailabilityQuery(api, handle)));
  }

  const advance = useAction(async () => {
    if (!(await validateFields(FIELDS_BY_STEP[step]))) return;
    if (step === "identity" && (await isHandleTaken())) return form.setFocus("handle");
    updateDraft({ stepIndex: stepIndex + 1 });
  });

  const save = useProfileSave(form, async (input) => {
    await offers.update((state) => ({ ...state, isPasskeyOffered: true }));
    await api.profiles.createProfile(uid, input, {
      ...DEFAULT_SETTINGS,
      timeZone,
      sparkInterests,
      dailyGoalMin,
    });
  });

  const returnToFirstStep = () => updateDraft({ stepIndex: 0 });
  const finish = form.handleSubmit(
    (input) =>
      save.mutate(input, {
        onError(error) {
          if (getErrorReason(error) === "handleTaken") returnToFirstStep();
        },
      }),
    returnToFirstStep,
  );

  const permissionRequest = useAction(notifications.requestPermission, { onSettled: () => finish() });

  return {
    step,
    draft,
    timeZone,
    updateDraft,
    form,
    canRequestPermission: useStore(notifications.permission) === "undetermined",
    isBusy: advance.isPending || permissionRequest.isPending || save.isPending || save.isSuccess,
    goToNextStep: () => advance.mutate(),
    goToPreviousStep: () => updateDraft({ stepIndex: stepIndex - 1 }),
    finish: () => void finish(),
    requestPermissionAndFinish: () => permissionRequest.mutate(),
  };
}

export type Onboarding = ReturnType<typeof useOnboarding>;
