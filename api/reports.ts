import type { FirebaseClients } from "./firebaseClients";

export function createReportsApi(_firebase: FirebaseClients) {
  return {};
}
