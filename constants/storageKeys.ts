/** Names of copies of server state start with "cache/", and sign-out removes them. The others wait for the same user. */
export type UserEntryName =
  | "cache/buddyList"
  | "cache/dailyTotals"
  | "cache/feed"
  | "cache/pieces"
  | "cache/pieceStats"
  | "cache/profile"
  | "cache/recordings"
  | "cache/sessions"
  | "cache/settings"
  | "cache/sharedStreaks"
  | "cache/spark"
  | "cache/stats"
  | "offers"
  | "metronome"
  | "onboarding"
  | "outbox"
  | "room"
  | "syncQueue"
  | "timer"
  | "tuner"
  | "uploads";

export function getUserKeyPrefix(uid: string): string {
  return `user/${uid}/`;
}

export function getCacheKeyPrefix(uid: string): string {
  return `${getUserKeyPrefix(uid)}cache/`;
}

export function getUserStorageKey(uid: string, name: UserEntryName): string {
  return `${getUserKeyPrefix(uid)}${name}`;
}
