import type { FirebaseClients } from "./firebaseClients";

export function createSharedStreaksApi(_firebase: FirebaseClients) {
  return {};
}
