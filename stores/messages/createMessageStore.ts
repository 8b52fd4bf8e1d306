import type { StoreContext } from "@/stores/storeContext";

export async function createMessageStore(_context: StoreContext) {
  return {};
}
