import { createContext, use, useCallback, useMemo, useRef, useState, type ReactNode } from "react";

type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** The default is "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
};
type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type DialogState = { dialog: ConfirmOptions | null; closeDialog: (isConfirmed: boolean) => void };

// Separate contexts keep the callers of useConfirm from re-rendering when a dialog opens.
const ConfirmContext = createContext<Confirm | null>(null);
const DialogStateContext = createContext<DialogState | null>(null);

export function DialogProvider({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const requestConfirmation = useCallback<Confirm>((options) => {
    resolveRef.current?.(false);
    setDialog(options);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  const closeDialog = useCallback((isConfirmed: boolean) => {
    resolveRef.current?.(isConfirmed);
    setDialog(null);
  }, []);

  const state = useMemo(() => ({ dialog, closeDialog }), [dialog, closeDialog]);

  return (
    <ConfirmContext value={requestConfirmation}>
      <DialogStateContext value={state}>{children}</DialogStateContext>
    </ConfirmContext>
  );
}

/** Returns `confirm`, which resolves to false when the dialog is canceled or replaced by another. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error("useConfirm requires a DialogProvider ancestor");
  return confirm;
}

export function useDialogState(): DialogState {
  const state = use(DialogStateContext);
  if (!state) throw new Error("useDialogState requires a DialogProvider ancestor");
  return state;
}
