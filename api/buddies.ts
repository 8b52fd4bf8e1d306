import type { FirebaseClients } from "./firebaseClients";

export function createBuddiesApi(_firebase: FirebaseClients) {
  return {};
}
