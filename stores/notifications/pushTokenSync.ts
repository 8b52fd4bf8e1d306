import type { ReadonlyStore } from "@/stores/readonlyStore";
import type { StoreContext } from "@/stores/storeContext";
import type { NotificationPermission } from "@/types/notification";
import { logRejection } from "@/utils/logRejection";
import { createSerialExecutor } from "@/utils/serialExecutor";

/** Registers the device's token with the server while the permission is granted. It never shows the prompt. */
export function startPushTokenSync(
  { services, connection, isDisposed, onDispose }: StoreContext,
  permission: ReadonlyStore<NotificationPermission>,
) {
  const { api, device } = services;
  const runSerially = createSerialExecutor();
  let registeredToken: string | null = null;

  function isServerReachable(): boolean {
    const { isOnline, account } = connection.getState();
    return isOnline && account !== null;
  }

  async function registerToken(): Promise<void> {
    if (permission.getState() !== "granted" || !isServerReachable()) return;
    const token = await device.pushGateway.register();
    if (token === null || token === registeredToken || isDisposed()) return;
    await runSerially(async () => {
      if (token === registeredToken) return;
      await api.pushTokens.registerToken(token);
      registeredToken = token;
    });
  }

  async function syncToken(): Promise<void> {
    try {
      await registerToken();
    } catch (error) {
      console.warn("push token registration failed; the next reconnect or foreground retries it", error);
    }
  }

  /**
   * Call it before signing out, while the ID token is still valid. It never rejects, because sign-out must
   * also work offline: the device then invalidates the token, and the next user's registration takes it over.
   */
  async function unregisterToken(): Promise<void> {
    try {
      await runSerially(async () => {
        if (registeredToken === null || !isServerReachable()) return;
        await api.pushTokens.unregisterToken(registeredToken);
        registeredToken = null;
      });
    } catch (error) {
      console.warn("unregisterToken failed on the server", error);
    }
  }

  onDispose(() => {
    // Not awaited: on Android it waits for the network.
    logRejection(device.pushGateway.unregister(), "pushGateway.unregister");
  });
  onDispose(permission.subscribe(() => void syncToken()));
  onDispose(connection.subscribe(() => void syncToken()));
  void syncToken();

  return { syncToken, unregisterToken };
}
