import type { StoreContext } from "@/stores/storeContext";

export async function createSocialStore(_context: StoreContext) {
  return {};
}
