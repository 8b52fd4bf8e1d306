import { act, fireEvent, screen } from "expo-router/testing-library";

import { createInvitation } from "@/domain/sharedStreak";
import type { BuddyRelation } from "@/types/buddy";
import { profileSchema } from "@/types/profile";

import { flushPromises } from "./createTestStores";
import { FakeMonitor } from "./FakeMonitor";
import { createProfile, TEST_NOW, TEST_UID } from "./records";
import { renderScreen } from "./renderScreen";

export const BEN = profileSchema.parse(createProfile({ id: "ben", handle: "ben", displayName: "Ben Okoro" }));

export function createBuddyList(relation: BuddyRelation, profiles = [BEN]) {
  return {
    entries: Object.fromEntries(profiles.map((profile) => [profile.id, { relation, profile, createdAt: 0 }])),
  };
}

/** An active streak between the signed-in user and BEN. */
export function createSharedStreak(fields = {}) {
  const invitation = createInvitation(TEST_UID, BEN.id, TEST_NOW);
  return { ...invitation, status: "active", startDate: "2027-03-01", current: 9, ...fields };
}

/** `renderScreen`, with first snapshots of the buddy list and the shared streaks. */
export function renderSocialScreen(element, options) {
  const { buddyList = null, sharedStreaks = [], api = {}, ...screenOptions } = options;
  const createSubscribe = (value) => (_uid, observer) => new FakeMonitor(value).subscribe(observer.onValue);
  return renderScreen(element, {
    ...screenOptions,
    api: {
      ...api,
      buddies: { subscribeToBuddyList: createSubscribe(buddyList), ...api.buddies },
      sharedStreaks: { subscribeToSharedStreaks: createSubscribe(sharedStreaks), ...api.sharedStreaks },
    },
  });
}

/** Lets debounces, a sheet's exit, one query retry and the resulting requests finish. */
export async function runPendingWork() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(flushPromises);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await runPendingWork();
}
