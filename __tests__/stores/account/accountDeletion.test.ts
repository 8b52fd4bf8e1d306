import { createSession, createTestServices, FakeMonitor, flushPromises } from "@/__tests__/support/app";
import { createAuthStore } from "@/stores/authStore";
import { AppError } from "@/types/appError";

const OTHER_USER_KEY = "user/ben/syncQueue";

/** Signs "anna" in offline with one queued session, on a phone that also holds an entry of "ben". */
async function signInAnna(deleteAccount: () => Promise<null>) {
  const uidMonitor = new FakeMonitor();
  const services = createTestServices({
    isOnline: false,
    api: {
      auth: { subscribeToUid: uidMonitor.subscribe, signOut: async () => uidMonitor.emit(null) },
      accountData: { deleteAccount },
    },
    device: {
      recording: { files: { deleteUserFiles: jest.fn(async () => undefined) } },
      sharing: { deleteSharedFiles: jest.fn(async () => undefined) },
    },
  });
  await services.device.storage.setItem(OTHER_USER_KEY, "{}");
  const authStore = createAuthStore(services);
  uidMonitor.emit("anna");
  await flushPromises();
  const { stores } = authStore.getState();
  await stores.practiceLog.saveSession(createSession());

  async function revokeAccess(): Promise<void> {
    const [, observer] = services.api.userData.subscribeToAccount.mock.lastCall;
    observer.onError(new AppError("permissionDenied", "the account is not active"));
    await flushPromises();
  }

  return { ...services, authStore, deletion: stores.accountDeletion, revokeAccess };
}

const acceptRequest = async () => null;
const rejectWithTimeout = () => Promise.reject(new AppError("timeout", "no response"));

beforeEach(() => jest.useFakeTimers());

test("deletion removes every storage entry of that user only", async () => {
  const { deletion, device } = await signInAnna(acceptRequest);

  await deletion.deleteAccount();
  await flushPromises();

  expect(await device.storage.getAllKeys()).toEqual([OTHER_USER_KEY]);
});

test("deletion removes the user's recordings and export", async () => {
  const { deletion, device } = await signInAnna(acceptRequest);

  await deletion.deleteAccount();
  await flushPromises();

  expect(device.recording.files.deleteUserFiles).toHaveBeenCalledWith("anna");
  expect(device.sharing.deleteSharedFiles).toHaveBeenCalled();
});

test("a failed request keeps the user signed in", async () => {
  const { deletion, authStore } = await signInAnna(rejectWithTimeout);

  await expect(deletion.deleteAccount()).rejects.toMatchObject({ reason: "timeout" });
  await flushPromises();

  expect(authStore.getState().status).toBe("signedIn");
});

test("after a lost response, the loss of access clears the phone", async () => {
  const { deletion, device, revokeAccess } = await signInAnna(rejectWithTimeout);
  await expect(deletion.deleteAccount()).rejects.toMatchObject({ reason: "timeout" });

  await revokeAccess();

  expect(await device.storage.getAllKeys()).toEqual([OTHER_USER_KEY]);
});

test("a suspension keeps the unsynced practice", async () => {
  const { api, device, revokeAccess } = await signInAnna(acceptRequest);

  await revokeAccess();
  await api.auth.signOut();
  await flushPromises();

  expect(await device.storage.getAllKeys()).toContain("user/anna/syncQueue");
});
