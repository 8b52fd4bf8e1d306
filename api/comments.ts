import type { FirebaseClients } from "./firebaseClients";

export function createCommentsApi(_firebase: FirebaseClients) {
  return {};
}
