import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import type { PendingWrite } from "@/types/pendingWrite";

export function useRefusedWrites(): PendingWrite[] {
  return useStore(useStores().practiceLog.syncQueue, (state) => state.refusedWrites);
}
