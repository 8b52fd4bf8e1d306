import { getElapsedSec } from "@/domain/timer";
import type { StoreContext } from "@/stores/storeContext";
import type { TimerStore } from "@/stores/timer/createTimerStore";
import type { TimerRun } from "@/types/timer";
import { createSerialExecutor } from "@/utils/serialExecutor";

/**
 * Tells the server of each start, pause, resume and end of the timer, and of nothing in between. Returns a function
 * that withdraws the item, for sign-out.
 */
export function publishPracticingNow({
  services: { api, clock },
  connection,
  practiceLog,
  timer,
  createRetryTimer,
  isDisposed,
  onDispose,
}: StoreContext & { timer: TimerStore }): () => Promise<void> {
  // Requests run one at a time, so the server ends with the latest state.
  const runSerially = createSerialExecutor();
  // It starts as null, so a phone without a run does not withdraw the run of the user's other phone.
  // Undefined means unknown: a failed request may have reached the server.
  let publishedRun: TimerRun | null | undefined = null;
  const retryTimer = createRetryTimer(schedulePublish);

  async function publishLatestRun(): Promise<void> {
    const { run: timerRun, setup } = timer.getState();
    const run = practiceLog.settings.getState()?.sharesActivity ? timerRun : null;
    if (isDisposed() || run === publishedRun || !connection.getState().isOnline) return;
    retryTimer.cancelRetry();
    try {
      await api.feed.updatePracticingNow(
        run && {
          sessionId: run.sessionId,
          pieceId: setup.pieceId,
          elapsedSec: getElapsedSec(run, clock.getNow()),
          paused: run.paused,
        },
      );
      publishedRun = run;
      retryTimer.resetBackoff();
    } catch {
      // The timer does not depend on this request, so every failure is retried without a message.
      publishedRun = undefined;
      retryTimer.scheduleRetry();
    }
  }

  function schedulePublish(): void {
    void runSerially(publishLatestRun);
  }

  for (const source of [timer, connection, practiceLog.settings])
    onDispose(source.subscribe(schedulePublish));
  schedulePublish();

  return () =>
    runSerially(async () => {
      if (publishedRun === null || !connection.getState().isOnline) return;
      try {
        await api.feed.updatePracticingNow(null);
        publishedRun = null;
      } catch (error) {
        console.warn("updatePracticingNow(null) failed, so the item stays until it expires", error);
      }
    });
}
