import type { FirebaseClients } from "./firebaseClients";

export function createAvatarsApi(_firebase: FirebaseClients) {
  return {};
}
