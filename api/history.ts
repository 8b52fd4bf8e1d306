import type { FirebaseClients } from "./firebaseClients";

export function createHistoryApi(_firebase: FirebaseClients) {
  return {};
}
