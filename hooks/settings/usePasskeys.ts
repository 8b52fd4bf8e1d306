import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useConfirm } from "@/context/DialogContext";
import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { useAction } from "@/hooks/useAction";
import type { Stores } from "@/stores/createStores";

const PASSKEYS_QUERY_KEY = ["passkeys"];

function closePasskeyOffer(offers: Stores["offers"]): Promise<void> {
  return offers.update((state) => ({ ...state, isPasskeyOffered: false }));
}

function useAddPasskey() {
  const { api, device } = useServices();
  const { offers } = useStores();
  const queryClient = useQueryClient();
  const showToast = useToast();

  const registration = useAction(async () => {
    const options = await api.passkeys.startRegistration();
    const credential = await device.passkeys.createCredential(options);
    if (credential === null) return;
    await api.passkeys.finishRegistration(options.challenge, credential);
    await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
    await closePasskeyOffer(offers);
    device.haptics.playSuccess();
    showToast("Passkey added", { variant: "success" });
  });

  return { isAdding: registration.isPending, addPasskey: () => registration.mutate() };
}

export function usePasskeyOffer() {
  const { device } = useServices();
  const { offers } = useStores();
  const isOffered = useStore(offers, (state) => state.isPasskeyOffered) && device.passkeys.isSupported();
  const refusal = useAction(() => closePasskeyOffer(offers));
  return { ...useAddPasskey(), isOffered, declineOffer: () => refusal.mutate() };
}

export function usePasskeys() {
  const { api } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const query = useQuery({ queryKey: PASSKEYS_QUERY_KEY, queryFn: () => api.passkeys.listPasskeys() });

  const removal = useAction(async (passkeyId: string) => {
    await api.passkeys.removePasskey(passkeyId);
    await query.refetch();
    showToast("Passkey removed");
  });

  async function removePasskey(passkeyId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: "Remove this passkey?",
      message: "It will no longer sign you in. You can still use an email code.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(passkeyId);
  }

  return { ...useAddPasskey(), query, isRemoving: removal.isPending, removePasskey };
}
