import type { FirebaseClients } from "./firebaseClients";

export function createPasskeysApi(_firebase: FirebaseClients) {
  return {};
}
