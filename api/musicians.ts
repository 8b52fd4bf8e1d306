import type { FirebaseClients } from "./firebaseClients";

export function createMusiciansApi(_firebase: FirebaseClients) {
  return {};
}
