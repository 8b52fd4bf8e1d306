import { router } from "expo-router";

export function openMusician(uid: string): void {
  router.push(`/musicians/${uid}`);
}

export function openPost(postId: string): void {
  router.push(`/posts/${postId}`);
}
