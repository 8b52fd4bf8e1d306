import type { FirebaseClients } from "./firebaseClients";

export function createBlocksApi(_firebase: FirebaseClients) {
  return {};
}
