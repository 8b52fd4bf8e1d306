import type { BuddyList } from "@/types/buddy";
import type { FeedItem } from "@/types/feed";
import type { Win } from "@/types/post";
import type { Profile } from "@/types/profile";

import { createProfile, createTestId, TEST_NOW } from "./records";

export const BUDDY_PROFILE: Profile = createProfile({
  id: "priya",
  handle: "priya",
  displayName: "Priya Nair",
});

export const BUDDY_LIST: BuddyList = {
  entries: { [BUDDY_PROFILE.id]: { relation: "buddy", profile: BUDDY_PROFILE, createdAt: 0 } },
};

export function createWin(fields: Partial<Win> = {}): Win {
  return {
    id: createTestId(),
    authorId: BUDDY_PROFILE.id,
    kind: "win",
    text: "From memory",
    recordingId: null,
    recordingPreview: null,
    visibility: "buddies",
    hidden: false,
    createdAt: TEST_NOW.getTime(),
    ...fields,
  };
}

export function createWinItem(fields: Partial<Win> = {}): FeedItem {
  const post = createWin(fields);
  return { kind: "post", id: post.id, createdAt: post.createdAt, author: BUDDY_PROFILE, post };
}
