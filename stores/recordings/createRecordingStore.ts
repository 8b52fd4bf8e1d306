import type { StoreContext } from "@/stores/storeContext";

export async function createRecordingStore(_context: StoreContext) {
  return {};
}
