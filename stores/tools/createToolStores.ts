import type { StoreContext } from "@/stores/storeContext";

export async function createToolStores(_context: StoreContext) {
  return {};
}
