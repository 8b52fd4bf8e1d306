import type { FirebaseClients } from "./firebaseClients";

export function createDiscoverApi(_firebase: FirebaseClients) {
  return {};
}
