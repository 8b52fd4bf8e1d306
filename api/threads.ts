import type { FirebaseClients } from "./firebaseClients";

export function createThreadsApi(_firebase: FirebaseClients) {
  return {};
}
