import { createSession, createTestServices, FakeMonitor, flushPromises } from "@/__tests__/support/app";
import { createAuthStore } from "@/stores/authStore";

/** Signs "anna" in offline and queues one session for her. */
async function queueSessionForAnna() {
  const uidMonitor = new FakeMonitor();
  const services = createTestServices({
    isOnline: false,
    api: { auth: { subscribeToUid: uidMonitor.subscribe } },
  });
  const authStore = createAuthStore(services);

  async function switchUser(uid) {
    uidMonitor.emit(uid);
    await flushPromises();
    return authStore.getState().stores;
  }

  const session = createSession();
  await (await switchUser("anna")).practiceLog.saveSession(session);
  return { services, session, switchUser };
}

beforeEach(() => jest.useFakeTimers());

test("the next user neither sees nor replays the previous user's queue", async () => {
  const { services, switchUser } = await queueSessionForAnna();

  const stores = await switchUser("ben");
  services.setOnline(true);
  await flushPromises();

  expect(stores.practiceLog.sessions.getState()).toEqual([]);
  expect(services.api.userData.commitWrite).not.toHaveBeenCalled();
});

test("sign-out keeps the queue for the same uid", async () => {
  const { session, switchUser } = await queueSessionForAnna();

  await switchUser(null);
  const stores = await switchUser("anna");

  expect(stores.practiceLog.sessions.getState()).toEqual([session]);
});

test("sign-out removes the cached server state", async () => {
  const { services, switchUser } = await queueSessionForAnna();

  await switchUser(null);

  expect([...services.device.storage.entries.keys()].filter((key) => key.includes("/cache/"))).toEqual([]);
});
