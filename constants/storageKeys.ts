/** Copies of server state. Sign-out removes them. */
type CacheEntryName =
  `cache/${"profile" | "settings" | "stats" | "dailyTotals" | "sessions" | "pieces" | "pieceStats" | "recordings" | "spark" | "queries"}`;

/** State that exists only on this phone. It waits for the same user to sign in again. */
type LocalEntryName =
  | "syncQueue"
  | "timer"
  | "onboarding"
  | "tuner"
  | "metronome"
  | "spark"
  | "pushToken"
  | "uploads"
  | "room"
  | "outbox"
  | "badges"
  | "dismissals";

export type UserEntryName = CacheEntryName | LocalEntryName;

export function getUserKeyPrefix(uid: string): string {
  return `user/${uid}/`;
}

export function getCacheKeyPrefix(uid: string): string {
  return `${getUserKeyPrefix(uid)}cache/`;
}

export function getUserStorageKey(uid: string, name: UserEntryName): string {
  return `${getUserKeyPrefix(uid)}${name}`;
}
