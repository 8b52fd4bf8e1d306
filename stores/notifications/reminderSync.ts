import { toLocalDate } from "@/domain/calendar";
import { getDaySec } from "@/domain/practiceTotals";
import { listReminders } from "@/domain/reminders";
import { isPracticedDay } from "@/domain/streak";
import type { ReadonlyStore } from "@/stores/readonlyStore";
import type { StoreContext } from "@/stores/storeContext";
import type { NotificationPermission, Reminder } from "@/types/notification";

/** Reschedules the reminders whenever an input changes, and cancels them at sign-out. */
export function startReminderSync(
  { services, practiceLog, onDispose }: StoreContext,
  permission: ReadonlyStore<NotificationPermission>,
  isTimerRunning: ReadonlyStore<boolean>,
): () => Promise<void> {
  let scheduledTimes: string | null = null;

  function listDueReminders(): Reminder[] {
    const settings = practiceLog.settings.getState();
    if (settings === null || permission.getState() !== "granted") return [];
    const now = services.clock.getNow();
    const todaySec = getDaySec(practiceLog.totals.getState(), toLocalDate(now, settings.timeZone));
    // A reminder must not interrupt a run that is not saved yet.
    const hasPracticedToday = isPracticedDay(todaySec) || isTimerRunning.getState();
    return listReminders({ ...settings, hasPracticedToday }, now);
  }

  async function scheduleReminders(reminders: Reminder[]): Promise<void> {
    const times = reminders.map(({ scheduledAt }) => scheduledAt).join();
    if (times === scheduledTimes) return;
    scheduledTimes = times;
    try {
      await services.device.pushGateway.scheduleReminders(reminders);
    } catch (error) {
      scheduledTimes = null;
      console.warn("scheduleReminders failed; the next change or foreground retries it", error);
    }
  }

  const syncReminders = () => scheduleReminders(listDueReminders());

  // Clean-ups run in reverse order, so the subscriptions end before the cancellation.
  onDispose(() => scheduleReminders([]));
  for (const source of [practiceLog.settings, practiceLog.totals, permission, isTimerRunning]) {
    onDispose(source.subscribe(() => void syncReminders()));
  }
  void syncReminders();

  return syncReminders;
}
