import { signInWithCustomToken } from "firebase/auth";
import { randomBytes } from "node:crypto";

import { type SeededUser, seedUser, type UserFields } from "@/dev/seed/seedUser";

import { admin } from "./admin";
import { createTestClient, type TestClient } from "./testClient";

export interface TestUserOptions {
  profile?: Partial<UserFields["profile"]>;
  settings?: Partial<UserFields["settings"]>;
  account?: UserFields["account"];
}

export type TestUser = SeededUser & TestClient;

export function createUniqueHandle(): string {
  return `player_${randomBytes(5).toString("hex")}`;
}

export function createUniqueEmail(): string {
  return `${createUniqueHandle()}@example.test`;
}

/** An active, onboarded user without a client, for a test that never acts as that user. */
export function seedTestUser({ profile, settings, account }: TestUserOptions = {}): Promise<SeededUser> {
  return seedUser(admin, {
    email: createUniqueEmail(),
    profile: {
      handle: createUniqueHandle(),
      displayName: "Robin Ellis",
      avatarFileId: null,
      instruments: ["piano"],
      level: "intermediate",
      ...profile,
    },
    settings: { timeZone: "UTC", ...settings },
    account,
  });
}

/** An active, onboarded user with a signed-in client. */
export async function createTestUser(options?: TestUserOptions): Promise<TestUser> {
  const user = await seedTestUser(options);
  const client = createTestClient();
  await signInWithCustomToken(client.firebase.auth, await admin.auth.createCustomToken(user.uid));
  return { ...user, ...client };
}
