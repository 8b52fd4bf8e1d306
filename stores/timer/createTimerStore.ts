import type { StoreContext } from "@/stores/storeContext";

export async function createTimerStore(_context: StoreContext) {
  return {};
}
