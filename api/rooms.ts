import type { FirebaseClients } from "./firebaseClients";

export function createRoomsApi(_firebase: FirebaseClients) {
  return {};
}
