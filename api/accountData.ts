import type { FirebaseClients } from "./firebaseClients";

export function createAccountDataApi(_firebase: FirebaseClients) {
  return {};
}
