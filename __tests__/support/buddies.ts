import { admin } from "@/__tests__/support/backend";
import { seedBuddyLink } from "@/dev/seed/seedBuddyLink";

export function makeBuddies(first: { uid: string }, second: { uid: string }): Promise<void> {
  return seedBuddyLink(admin, first.uid, second.uid);
}
