import type { PushGateway, ReceiveHandler } from "@/device/pushGateway";
import type { NotificationPermission, Reminder } from "@/types/notification";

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

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.calls.push("requestPermission");
    if (this.permission === "undetermined") this.permission = this.promptResult;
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
