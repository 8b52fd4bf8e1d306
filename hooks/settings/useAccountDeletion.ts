import { useConfirm } from "@/context/DialogContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { useAction } from "@/hooks/useAction";

/** Asks, then deletes the account. */
export function useAccountDeletion() {
  const { accountDeletion } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();

  const deletion = useAction(async () => {
    await accountDeletion.deleteAccount();
    showToast("Your account has been deleted");
  });

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete your account?",
      message:
        "Your practice history, recordings, posts and messages will be erased for good. This can’t be undone.",
      confirmLabel: "Delete forever",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return { isDeleting: deletion.isPending, deleteAccount: () => void confirmAndDelete() };
}
