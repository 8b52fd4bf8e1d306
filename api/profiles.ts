import type { FirebaseClients } from "./firebaseClients";

export function createProfilesApi(_firebase: FirebaseClients) {
  return {};
}
