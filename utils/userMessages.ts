import { type ErrorReason, getErrorReason } from "@/types/appError";

const USER_MESSAGES: Record<ErrorReason, string> = {
  offline: "You’re offline. Check your connection and try again.",
  timeout: "That took too long. Try again.",
  unknown: "Something went wrong. Try again.",
  unauthenticated: "Sign in again to continue.",
  accountInactive: "This account isn’t active.",
  permissionDenied: "This isn’t available to you.",
  notFound: "This isn’t available anymore.",
  invalidInput: "Check what you entered and try again.",
  rateLimited: "That’s a lot at once. Try again a little later.",
  signInFailed: "Couldn’t sign in, try again",
  handleTaken: "That handle is taken.",
  passkeyRejected: "Couldn’t add that passkey. Try again.",
  passkeyLimitReached: "You have as many passkeys as an account can hold. Remove one first.",
  swapLimitReached: "That’s all three swaps for today. A new Spark comes tomorrow.",
  storageFull: "Your phone is out of space. Free some up and try again.",
  notBuddies: "You need to be buddies first.",
  buddyLimitReached: "You’ve reached the limit of 500 buddies.",
  otherBuddyLimitReached: "They can’t add more buddies right now.",
  buddyRequestLimitReached: "That’s all the requests for today. Try again tomorrow.",
  blockLimitReached: "You can’t block more people. Unblock someone first.",
  roomFull: "Room is full",
  roomClosed: "This room has closed.",
  removedFromRoom: "The host removed you from this room.",
  buddiesOnlyRoom: "This room is for the host’s buddies.",
};

/** The sentence that tells the user about `error`. It never contains an error code or developer text. */
export function getUserMessage(error: unknown): string {
  return USER_MESSAGES[getErrorReason(error)];
}
