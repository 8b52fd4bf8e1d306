import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useToast } from "@/context/ToastContext";
import { useIsOnline } from "@/hooks/useConnection";
import { AppError, getErrorReason } from "@/types/appError";
import { type ProfileInput, profileInputSchema } from "@/types/profile";
import { getUserMessage } from "@/utils/userMessages";

export type ProfileForm = UseFormReturn<ProfileInput>;

export function useProfileForm(defaultValues: Partial<ProfileInput>): ProfileForm {
  return useForm<ProfileInput>({
    resolver: zodResolver(profileInputSchema),
    defaultValues,
    mode: "onTouched",
  });
}

/** Saves the form with `saveProfile`. A taken handle is shown at its field, and any other failure as a toast. */
export function useProfileSave(form: ProfileForm, saveProfile: (input: ProfileInput) => Promise<void>) {
  const isOnline = useIsOnline();
  const showToast = useToast();

  return useMutation({
    async mutationFn(input: ProfileInput) {
      // Offline, Firestore would hold the write and commit it unannounced after the next reconnect.
      if (!isOnline) throw new AppError("offline", "saving a profile requires a connection");
      await saveProfile(input);
    },
    onError(error) {
      const message = getUserMessage(error);
      if (getErrorReason(error) === "handleTaken")
        form.setError("handle", { message }, { shouldFocus: true });
      else showToast(message, { variant: "error" });
    },
  });
}
