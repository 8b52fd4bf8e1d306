import type { FirebaseClients } from "./firebaseClients";

export function createRecordingsApi(_firebase: FirebaseClients) {
  return {};
}
