import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { navigateBack } from "@/hooks/navigateBack";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useOwnProfile } from "@/hooks/usePracticeLog";
import { getProfileQuery } from "@/hooks/useProfile";

import { useProfileForm, useProfileSave } from "./useProfileForm";

export function useEditProfile() {
  const { api, device } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const profile = useOwnProfile();
  const { displayName, handle, instruments, level } = profile;
  const form = useProfileForm({ displayName, handle, instruments, level });
  const { isDirty } = form.formState;

  const save = useProfileSave(form, async (input) => {
    await api.profiles.updateProfile(profile, input);
    void queryClient.invalidateQueries(getProfileQuery(api, profile.id));
    device.haptics.playSuccess();
    showToast("Profile saved", { variant: "success" });
  });

  useDiscardGuard(isDirty && !save.isSuccess);

  // It leaves from an effect, because the guard is lifted only by the render after the save.
  useEffect(() => {
    if (save.isSuccess) navigateBack("/profile");
  }, [save.isSuccess]);

  return {
    control: form.control,
    currentHandle: handle,
    isDirty,
    isSaving: save.isPending,
    saveProfile: form.handleSubmit((input) => save.mutate(input)),
  };
}
