import { createRun, createTimerSession, pauseRun, resumeRun } from "@/domain/timer";
import { listCurrentBadges } from "@/stores/practiceLog/listCurrentBadges";
import type { ReadonlyStore } from "@/stores/readonlyStore";
import type { StoreContext } from "@/stores/storeContext";
import {
  EMPTY_TIMER_SERIES,
  EMPTY_TIMER_SETUP,
  type TimerRun,
  type TimerSetup,
  type TimerState,
  timerStateSchema,
} from "@/types/timer";
import { createSerialExecutor } from "@/utils/serialExecutor";

import { startTargetCue } from "./startTargetCue";

/** "ignored" means that the run had already ended, as on the second tap of a double tap. */
export type RunOutcome = "saved" | "tooShort" | "ignored";

/** Each action resolves once its result is on disk. None waits for the network. */
export interface TimerStore extends ReadonlyStore<TimerState> {
  /** Applies `changes` to the setup of the next run. While a run exists, it resolves to false instead. */
  prefillSetup(changes: Partial<TimerSetup>): Promise<boolean>;
  /** Starts a run with the stored setup and `changes`. It has no effect while a run exists. */
  start(changes?: Partial<TimerSetup>): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Ends the run, and saves it if it is long enough. */
  reset(): Promise<RunOutcome>;
  /** Like `reset`, but starts another run and defers the summary. */
  startNextPiece(pieceId: string | null): Promise<RunOutcome>;
  dismissSummary(): Promise<void>;
}

/** The goal and the Spark belong to the saved session; the piece and the target carry over to the next run. */
function recordSavedRun({ setup, series }: TimerState, sessionId: string): TimerState {
  return {
    setup: { ...setup, goal: null, sparkId: null },
    run: null,
    series: { ...series, sessionIds: [...series.sessionIds, sessionId] },
  };
}

export async function createTimerStore(context: StoreContext): Promise<TimerStore> {
  const { services, loadStore, practiceLog } = context;
  const { clock, device } = services;
  const store = await loadStore("timer", timerStateSchema, {
    setup: EMPTY_TIMER_SETUP,
    run: null,
    series: EMPTY_TIMER_SERIES,
  });
  // Ending a run writes the session and then the timer. No other action may run between the two writes.
  const runSerially = createSerialExecutor();

  function updateState(getNextState: (state: TimerState) => TimerState): Promise<void> {
    return runSerially(() => store.update(getNextState));
  }

  function updateRun(getNextRun: (run: TimerRun, now: Date) => TimerRun): Promise<void> {
    const now = clock.getNow();
    return updateState((state) => (state.run ? { ...state, run: getNextRun(state.run, now) } : state));
  }

  function createNextRun(): TimerRun {
    const settings = practiceLog.settings.getState();
    if (settings === null) throw new Error('starting a run requires loadStatus "ready"');
    return createRun(device.createId(), clock.getNow(), settings.timeZone);
  }

  function mergeSetup(setup: TimerSetup, changes: Partial<TimerSetup>): TimerSetup {
    return timerStateSchema.shape.setup.parse({ ...setup, ...changes });
  }

  /** `getNextState` receives the state without the run, and its result is published in the same update. */
  function endRun(getNextState: (state: TimerState) => TimerState): Promise<RunOutcome> {
    const now = clock.getNow();
    const expectedSessionId = store.getState().run?.sessionId;
    return runSerially(async () => {
      const { run, setup } = store.getState();
      if (run === null || run.sessionId !== expectedSessionId) return "ignored";

      const session = createTimerSession(run, setup, now);
      if (session) await practiceLog.saveSession(session);
      await store.update((state) =>
        getNextState(session ? recordSavedRun(state, session.id) : { ...state, run: null }),
      );
      return session ? "saved" : "tooShort";
    });
  }

  // A process killed between the two writes leaves a run whose session is already saved.
  const savedSession = practiceLog.sessions
    .getState()
    .find(({ id }) => id === store.getState().run?.sessionId);
  if (savedSession) await store.update((state) => recordSavedRun(state, savedSession.id));

  startTargetCue(context, store);

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,

    prefillSetup: (changes) =>
      runSerially(async () => {
        if (store.getState().run) return false;
        await store.update((state) => ({ ...state, setup: mergeSetup(state.setup, changes) }));
        return true;
      }),

    start: (changes = {}) =>
      updateState((state) => {
        if (state.run) return state;
        const run = createNextRun();
        const initialBadgeCodes = listCurrentBadges(practiceLog, run.localDate).map((badge) => badge.code);
        return {
          setup: mergeSetup(state.setup, changes),
          run,
          series: { sessionIds: [], initialBadgeCodes },
        };
      }),

    pause: () => updateRun(pauseRun),

    resume: () => updateRun(resumeRun),

    reset: () => endRun((state) => state),

    startNextPiece: (pieceId) =>
      endRun((state) => ({ ...state, setup: { ...state.setup, pieceId }, run: createNextRun() })),

    dismissSummary: () =>
      updateState((state) => (state.run ? state : { ...state, series: EMPTY_TIMER_SERIES })),
  };
}
