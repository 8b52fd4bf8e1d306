import type { FirebaseClients } from "./firebaseClients";

export function createPostsApi(_firebase: FirebaseClients) {
  return {};
}
