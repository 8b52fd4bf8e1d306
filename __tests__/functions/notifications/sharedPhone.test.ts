import { randomUUID } from "node:crypto";

import { createTestUser, listPushes } from "@/__tests__/support/backend";

/** A phone on which `previousUser` was signed in, and a third user who can send them a request. */
async function createFixture() {
  const [previousUser, requester] = await Promise.all([createTestUser(), createTestUser()]);
  const token = randomUUID();
  await previousUser.api.pushTokens.registerToken(token);
  return { previousUser, requester, token };
}

test("a buddy request does not reach a phone on which its addressee has signed out", async () => {
  const { previousUser, requester, token } = await createFixture();
  await previousUser.api.pushTokens.unregisterToken(token);

  await requester.api.buddies.requestBuddy(previousUser.uid);

  expect(await listPushes(token)).toEqual([]);
});

test("a buddy request does not reach the phone's next user after an offline sign-out", async () => {
  const { previousUser, requester, token } = await createFixture();
  await (await createTestUser()).api.pushTokens.registerToken(token);

  await requester.api.buddies.requestBuddy(previousUser.uid);

  expect(await listPushes(token)).toEqual([]);
});
