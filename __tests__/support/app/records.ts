import { NEW_ACCOUNT_FIELDS } from "@/types/account";
import { DEFAULT_SETTINGS } from "@/types/settings";

export const TEST_UID = "maya";
/** A Wednesday. */
export const TEST_NOW = new Date("2027-03-10T12:00:00Z");
export const TEST_TODAY = "2027-03-10";

let recordCount = 0;

export function createTestId() {
  recordCount += 1;
  return `id-${recordCount}`;
}

export function createAccount(fields = {}) {
  return { id: TEST_UID, email: "maya@example.test", createdAt: 0, ...NEW_ACCOUNT_FIELDS, ...fields };
}

export function createProfile(fields = {}) {
  return {
    id: TEST_UID,
    handle: "maya",
    displayName: "Maya Lindqvist",
    avatarFileId: null,
    instruments: ["violin"],
    level: "intermediate",
    ...fields,
  };
}

export function createSettings(fields = {}) {
  return { ...DEFAULT_SETTINGS, timeZone: "UTC", ...fields };
}

export function createPiece(fields = {}) {
  return {
    id: createTestId(),
    title: "Partita No. 2",
    composer: "Bach",
    status: "learning",
    isShownToOthers: true,
    createdAt: 0,
    ...fields,
  };
}

/** Ten minutes at 09:00 UTC on `localDate`. */
export function createSession({ localDate = TEST_TODAY, ...fields } = {}) {
  return {
    id: createTestId(),
    pieceId: null,
    startedAt: Date.parse(`${localDate}T09:00Z`),
    durationSec: 600,
    goal: null,
    note: null,
    mood: null,
    source: "timer",
    sparkId: null,
    localDate,
    ...fields,
  };
}
