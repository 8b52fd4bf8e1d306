import type { FirebaseClients } from "./firebaseClients";

export function createPushTokensApi(_firebase: FirebaseClients) {
  return {};
}
