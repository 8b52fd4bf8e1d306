import { randomUUID } from "node:crypto";

import { admin, createTestUser } from "@/__tests__/support/backend";
import { fetchPushTokens, MAX_TOKENS_PER_USER } from "@/functions/notifications/pushTokens";

async function listTokens(uid: string): Promise<string[]> {
  return (await fetchPushTokens(admin.firestore, [uid])).map(({ token }) => token);
}

async function createUserWithToken() {
  const user = await createTestUser();
  const token = `${randomUUID()}/with:separators`;
  await user.api.pushTokens.registerToken(token);
  return { ...user, token };
}

test("registering a token twice stores it once", async () => {
  const { uid, api, token } = await createUserWithToken();

  await api.pushTokens.registerToken(token);

  expect(await listTokens(uid)).toEqual([token]);
});

test("the next user of a phone takes its token over", async () => {
  const [previous, next] = [await createUserWithToken(), await createTestUser()];

  await next.api.pushTokens.registerToken(previous.token);

  expect([await listTokens(previous.uid), await listTokens(next.uid)]).toEqual([[], [previous.token]]);
});

test("the owner unregisters a token", async () => {
  const { uid, api, token } = await createUserWithToken();

  await api.pushTokens.unregisterToken(token);

  expect(await listTokens(uid)).toEqual([]);
});

test("another user cannot unregister a token", async () => {
  const [owner, other] = [await createUserWithToken(), await createTestUser()];

  await other.api.pushTokens.unregisterToken(owner.token);

  expect(await listTokens(owner.uid)).toEqual([owner.token]);
});

test("a registration beyond the limit drops the oldest token", async () => {
  const { uid, api } = await createUserWithToken();
  const newerTokens = Array.from({ length: MAX_TOKENS_PER_USER }, () => randomUUID());

  for (const token of newerTokens) await api.pushTokens.registerToken(token);

  expect(new Set(await listTokens(uid))).toEqual(new Set(newerTokens));
});

test("an empty token is refused", async () => {
  const { api } = await createTestUser();

  await expect(api.pushTokens.registerToken("")).rejects.toMatchObject({ reason: "invalidInput" });
});
