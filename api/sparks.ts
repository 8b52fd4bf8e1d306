import type { FirebaseClients } from "./firebaseClients";

export function createSparksApi(_firebase: FirebaseClients) {
  return {};
}
