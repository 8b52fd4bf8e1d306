import { createContext, use, useCallback, useEffect, useMemo, useState, type ReactNode } from "react";

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

type ToastOptions = {
  variant?: "info" | "success" | "error";
  action?: { label: string; onPress: () => void };
};
type Toast = ToastOptions & { message: string };
type ShowToast = (message: string, options?: ToastOptions) => void;
type ToastState = { toast: Toast | null; dismissToast: () => void };

// Separate contexts keep the callers of useToast from re-rendering when a toast appears.
const ShowToastContext = createContext<ShowToast | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>((message, options) => setToast({ ...options, message }), []);
  const state = useMemo(() => ({ toast, dismissToast: () => setToast(null) }), [toast]);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ShowToastContext>
  );
}

/** Returns `showToast`. A new toast replaces the current one. */
export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}

export function useToastState(): ToastState {
  const state = use(ToastStateContext);
  if (!state) throw new Error("useToastState requires a ToastProvider ancestor");
  return state;
}
