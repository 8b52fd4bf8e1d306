import { useConfirm } from "@/context/DialogContext";

/** Returns `confirmDiscard`, which asks whether to drop unsaved input and resolves to the answer. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: "Discard your changes?",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
}
