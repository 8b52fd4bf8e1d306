import type { FunctionDependencies } from "@/functions/shared/dependencies";

import { seedBuddies } from "./seedBuddies";
import { type SeededDemoMusicians, seedDemoMusicians } from "./seedDemoMusicians";
import { seedFeed } from "./seedFeed";
import { seedPracticeHistory } from "./seedPracticeHistory";
import { seedThreads } from "./seedThreads";
import { type SeededUser, seedUser } from "./seedUser";
import { TEST_LOGINS, type TestLogin } from "./testLogins";

export type SeededUsers = Record<keyof typeof TEST_LOGINS, SeededUser> & SeededDemoMusicians;

/** Adds one feature's sample data for the test logins. */
export type SeedStep = (dependencies: FunctionDependencies, users: SeededUsers) => Promise<void>;

/** Run in this order, after the test logins, the demo musicians and their practice history exist. */
const SEED_STEPS: SeedStep[] = [seedBuddies, seedFeed, seedThreads];

async function seedTestLogin(dependencies: FunctionDependencies, login: TestLogin): Promise<SeededUser> {
  // In this computer's zone, Home does not offer to switch zones.
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const user = await seedUser(dependencies, {
    email: login.email,
    profile: login.profile,
    settings: { timeZone },
  });
  await seedPracticeHistory(dependencies.firestore, user, login, dependencies.clock.getNow());
  return user;
}

export async function seedDatabase(dependencies: FunctionDependencies): Promise<void> {
  const users = {
    maya: await seedTestLogin(dependencies, TEST_LOGINS.maya),
    theo: await seedTestLogin(dependencies, TEST_LOGINS.theo),
    ines: await seedTestLogin(dependencies, TEST_LOGINS.ines),
    ...(await seedDemoMusicians(dependencies)),
  };
  for (const seedStep of SEED_STEPS) await seedStep(dependencies, users);
}
