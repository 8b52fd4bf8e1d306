import type { StoreContext } from "@/stores/storeContext";

export async function createSparkStore(_context: StoreContext) {
  return {};
}
