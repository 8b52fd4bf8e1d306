import type { FirebaseClients } from "./firebaseClients";

export function createFeedApi(_firebase: FirebaseClients) {
  return {};
}
