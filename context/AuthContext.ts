import { createContext, use } from "react";
import { useStore } from "zustand";

import type { AuthState } from "@/stores/authStore";
import type { ReadonlyStore } from "@/stores/readonlyStore";

export const AuthContext = createContext<ReadonlyStore<AuthState> | null>(null);

/** Throws to the route's error boundary when the user's stores could not be loaded. */
export function useAuthState(): Exclude<AuthState, { status: "failed" }> {
  const store = use(AuthContext);
  if (store === null) throw new Error("useAuthState requires an AuthContext provider");
  const state = useStore(store);
  if (state.status === "failed") throw state.error;
  return state;
}
