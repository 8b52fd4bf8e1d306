import { useConfirm } from "@/context/DialogContext";
import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { useAction } from "@/hooks/useAction";
import type { Profile } from "@/types/profile";
import { getFirstName } from "@/utils/labels";

/** The buddy actions on one other user. Their results reach the screens through the buddy list's listener. */
export function useBuddyActions({ id, displayName }: Profile) {
  const { api, device } = useServices();
  const showToast = useToast();
  const confirm = useConfirm();
  const firstName = getFirstName(displayName);

  return {
    request: useAction(() => api.buddies.requestBuddy(id)),
    cancel: useAction(() => api.buddies.cancelRequest(id)),
    decline: useAction(() => api.buddies.declineRequest(id)),

    accept: useAction(async () => {
      await api.buddies.acceptRequest(id);
      device.haptics.playSuccess();
      showToast(`You and ${firstName} are now buddies`);
    }),

    remove: useAction(async () => {
      const isConfirmed = await confirm({
        title: `Remove ${firstName} as a buddy?`,
        message: "You’ll leave each other’s feeds, and any shared streak ends. They won’t be notified.",
        confirmLabel: "Remove",
        isDestructive: true,
      });
      if (isConfirmed) await api.buddies.removeBuddy(id);
    }),
  };
}
