import type { KeyValueStorage } from "@/device/keyValueStorage";
import type { PushGateway, ReceiveHandler } from "@/device/pushGateway";
import type { NotificationPermission, Reminder } from "@/types/notification";

export const PERMISSION_STORAGE_KEY = "dev/notificationPermission";

/** Records calls instead of using the system's notification service. */
export class FakePushGateway implements PushGateway {
  readonly token = `fake-push-token-${Math.random().toString(36).slice(2)}`;
  readonly calls: ("requestPermission" | "register" | "unregister" | "scheduleReminders")[] = [];
  permission: NotificationPermission = "undetermined";
  /** The user's answer to the next permission prompt. */
  promptResult: NotificationPermission = "granted";
  reminders: Reminder[] = [];

  private receiveHandler: ReceiveHandler | null = null;
  private readonly openHandlers = new Set<(path: string) => void>();

  /** With `storage`, the answer to the prompt outlasts a reload, as the system's permission does. */
  constructor(private readonly storage: KeyValueStorage | null = null) {}

  async getPermission() {
    const storedPermission = await this.storage?.getItem(PERMISSION_STORAGE_KEY);
    if (storedPermission === "granted" || storedPermission === "denied") this.permission = storedPermission;
    return this.permission;
  }

  async requestPermission() {
    this.calls.push("requestPermission");
    if ((await this.getPermission()) === "undetermined") {
      this.permission = this.promptResult;
      await this.storage?.setItem(PERMISSION_STORAGE_KEY, this.permission);
    }
    return this.permission;
  }

  async register() {
    this.calls.push("register");
    return (await this.requestPermission()) === "granted" ? this.token : null;
  }

  async unregister() {
    this.calls.push("unregister");
  }

  async scheduleReminders(reminders: Reminder[]) {
    this.calls.push("scheduleReminders");
    this.reminders = reminders;
  }

  onReceive(handler: ReceiveHandler) {
    this.receiveHandler = handler;
    return () => {
      this.receiveHandler = null;
    };
  }

  onOpen(handler: (path: string) => void) {
    this.openHandlers.add(handler);
    return () => {
      this.openHandlers.delete(handler);
    };
  }

  /** Delivers a notification to the app in the foreground. */
  receiveNotification(path: string): { showsBanner: boolean } {
    return this.receiveHandler?.(path) ?? { showsBanner: false };
  }

  tapNotification(path: string): void {
    for (const handler of this.openHandlers) handler(path);
  }
}
