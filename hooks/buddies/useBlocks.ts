import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useConfirm } from "@/context/DialogContext";
import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { useAction } from "@/hooks/useAction";
import { type Subscription, useSubscription } from "@/hooks/useSubscription";
import type { Block } from "@/types/block";
import type { Observer } from "@/types/observer";
import type { Profile } from "@/types/profile";
import { getFirstName } from "@/utils/labels";

export function useBlocks(): Subscription<Block[]> {
  const { api } = useServices();
  const { uid } = useStores();
  return useSubscription(
    useCallback((observer: Observer<Block[]>) => api.blocks.subscribeToBlocks(uid, observer), [api, uid]),
  );
}

/** A block changes what the server returns for profiles, posts, rooms and searches, so every query is stale. */
function useBlockChange<Input>(changeBlock: (input: Input) => Promise<boolean>) {
  const queryClient = useQueryClient();
  return useAction(changeBlock, {
    onSuccess(isChanged) {
      if (isChanged) void queryClient.invalidateQueries();
    },
  });
}

/** Asks first. The result is false when the user cancels. */
export function useBlockUser() {
  const { api } = useServices();
  const showToast = useToast();
  const confirm = useConfirm();

  return useBlockChange(async ({ id, displayName }: Pick<Profile, "id" | "displayName">) => {
    const isConfirmed = await confirm({
      title: `Block ${getFirstName(displayName)}?`,
      message:
        "You won’t see each other in Discover, the feed, rooms or messages, and any shared streak ends. They won’t be notified.",
      confirmLabel: "Block",
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await api.blocks.blockUser(id);
    showToast(`${getFirstName(displayName)} is blocked`);
    return true;
  });
}

/** Asks first. The result is false when the user cancels. */
export function useUnblockUser() {
  const { api } = useServices();
  const confirm = useConfirm();

  return useBlockChange(async ({ blockedId, displayName }: Block) => {
    const isConfirmed = await confirm({
      title: `Unblock ${getFirstName(displayName)}?`,
      message: "They can find you and send you a request again. Unblocking doesn’t make you buddies.",
      confirmLabel: "Unblock",
    });
    if (isConfirmed) await api.blocks.unblockUser(blockedId);
    return isConfirmed;
  });
}
