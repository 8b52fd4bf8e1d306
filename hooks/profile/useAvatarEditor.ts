import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { useAction } from "@/hooks/useAction";
import { useIsOnline } from "@/hooks/useConnection";
import { useOwnProfile } from "@/hooks/usePracticeLog";
import { AppError } from "@/types/appError";

export function useAvatarEditor() {
  const { api, device } = useServices();
  const profile = useOwnProfile();
  const isOnline = useIsOnline();
  const showToast = useToast();

  const save = useAction(async (uri: string | null) => {
    if (!isOnline) throw new AppError("offline", "replaceAvatar requires a connection");
    const avatar =
      uri === null
        ? null
        : { fileId: device.createId(), image: await device.photoPicker.createAvatarImage(uri) };
    await api.avatars.replaceAvatar(profile, avatar);
    device.haptics.playSuccess();
    showToast(uri === null ? "Photo removed" : "Photo updated", { variant: "success" });
  });

  const pick = useAction(() => device.photoPicker.pickFromLibrary(), {
    onSuccess(uri) {
      if (uri !== null) save.mutate(uri);
    },
  });

  return {
    profile,
    isOnline,
    isSaving: save.isPending,
    savePhoto: (uri: string) => save.mutate(uri),
    removePhoto: () => save.mutate(null),
    pickFromLibrary: () => pick.mutate(),
  };
}
