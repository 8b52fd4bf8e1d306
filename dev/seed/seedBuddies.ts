import { applyRequest } from "@/domain/buddies";
import { addDaysToDate, toLocalDate } from "@/domain/calendar";
import { changeBuddy } from "@/functions/buddies/changeBuddy";
import type { FunctionDependencies } from "@/functions/shared/dependencies";

import { seedBuddyLink } from "./seedBuddyLink";
import type { SeededUsers } from "./seedDatabase";
import { seedSharedStreak } from "./seedSharedStreak";

type UserName = keyof SeededUsers;

const BUDDY_LINKS: [UserName, UserName][] = [
  ["maya", "theo"],
  ["maya", "jonas"],
  ["maya", "priya"],
  ["maya", "aiko"],
  ["maya", "leo"],
  ["theo", "aiko"],
  ["theo", "jonas"],
  ["ines", "mateo"],
  ["jonas", "priya"],
];

const BUDDY_REQUESTS: [requester: UserName, addressee: UserName][] = [
  ["omar", "maya"],
  ["maya", "tess"],
  ["amara", "ines"],
];

const SHARED_STREAKS: [UserName, UserName, dayCount: number][] = [
  ["maya", "aiko", 9],
  ["maya", "theo", 3],
];

export async function seedBuddies(dependencies: FunctionDependencies, users: SeededUsers): Promise<void> {
  for (const [first, second] of BUDDY_LINKS) {
    await seedBuddyLink(dependencies, users[first].uid, users[second].uid);
  }
  for (const [requester, addressee] of BUDDY_REQUESTS) {
    await changeBuddy(dependencies, users[requester].uid, users[addressee].uid, applyRequest);
  }
  for (const [first, second, dayCount] of SHARED_STREAKS) {
    const today = toLocalDate(dependencies.clock.getNow(), users[first].settings.timeZone);
    await seedSharedStreak(
      dependencies,
      [users[first].uid, users[second].uid],
      addDaysToDate(today, -dayCount),
    );
  }
}
