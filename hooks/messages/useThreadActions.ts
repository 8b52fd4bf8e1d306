import { router } from "expo-router";

import { useConfirm } from "@/context/DialogContext";
import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";
import type { Thread, ThreadKey } from "@/types/thread";
import { formatGroupName } from "@/utils/formatThread";

import { useReadReceipt } from "./useThread";

/** Its input is the buddy's uid. */
export function useOpenDirectThread(onOpened: (key: ThreadKey) => void) {
  return useAction(useServices().api.threads.openDirectThread, { onSuccess: onOpened });
}

export function useMute(threadId: string) {
  const { api } = useServices();
  const receipt = useReadReceipt(threadId);
  const save = useAction((isMuted: boolean) => api.threads.updateReceipt(threadId, { isMuted }));

  return {
    isMuted: save.isPending ? save.variables : (receipt?.isMuted ?? false),
    setIsMuted: (isMuted: boolean) => save.mutate(isMuted),
  };
}

/** Asks first, and returns to the Messages tab. */
export function useLeaveGroup(group: Thread) {
  const { api } = useServices();
  const { messages } = useStores();
  const confirm = useConfirm();

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: `Leave ${formatGroupName(group)}?`,
      message:
        "You won’t see its messages anymore, and you can’t rejoin. What you wrote stays for the others.",
      confirmLabel: "Leave",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.threads.leaveGroup(group.id);
    router.dismissTo("/messages");
    await messages.removeMessages(({ threadId }) => threadId === group.id);
  });
}
