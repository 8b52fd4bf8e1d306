import type { StoreContext } from "@/stores/storeContext";

export async function createRoomStore(_context: StoreContext) {
  return {};
}
