import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";

const NO_USER_IDS: readonly string[] = [];

export function useIsOnline(): boolean {
  return useStore(useStores().connection, (state) => state.isOnline);
}

/** The users to hide in a space that a third person owns, where the rules cannot filter them out. */
export function useHiddenUserIds(): readonly string[] {
  return useStore(useStores().connection, (state) => state.account?.hiddenUserIds ?? NO_USER_IDS);
}
