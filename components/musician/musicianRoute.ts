import { router } from "expo-router";

export function openMusicianProfile(uid: string): void {
  router.push(`/musicians/${uid}`);
}
