import {
  createSession,
  createSettings,
  createTestServices,
  createTestStores,
  flushPromises,
} from "@/__tests__/support/app";
import { getPracticeSummary } from "@/domain/practiceTotals";

async function createTimer({ now = "2027-03-10T10:00Z", ...options } = {}) {
  const services = createTestServices({ now: new Date(now), ...options });
  const { timer, practiceLog } = await createTestStores(services);

  function setClock(instant: string): void {
    services.clock.now = new Date(instant);
  }

  return { services, timer, practiceLog, setClock, listSessions: practiceLog.sessions.getState };
}

/** Makes each later write to the storage entry `entryName` fail. It returns the function that ends the failure. */
function failStorageWrites({ device: { storage } }, entryName: string) {
  const setItem = storage.setItem.getMockImplementation();
  storage.setItem.mockImplementation((key, value) =>
    key.endsWith(`/${entryName}`) ? Promise.reject(new Error("storage failed")) : setItem(key, value),
  );
  return () => storage.setItem.mockImplementation(setItem);
}

function createSessionsOn(dates: string[]) {
  return dates.map((localDate) => createSession({ localDate }));
}

describe("setup", () => {
  test("prefillSetup fills the next run", async () => {
    const { timer } = await createTimer();

    await timer.prefillSetup({ goal: "Long tones", sparkId: "2027-03-10" });

    expect(timer.getState().setup).toMatchObject({ goal: "Long tones", sparkId: "2027-03-10" });
  });

  test("prefillSetup never replaces a run", async () => {
    const { timer } = await createTimer();
    await timer.start({ goal: "Scales" });

    const isApplied = await timer.prefillSetup({ goal: "Long tones" });

    expect([isApplied, timer.getState().setup.goal]).toEqual([false, "Scales"]);
  });

  test("a second start leaves the run unchanged", async () => {
    const { timer, setClock } = await createTimer();
    await timer.start();
    const expectedRun = timer.getState().run;
    setClock("2027-03-10T10:05Z");

    await timer.start();

    expect(timer.getState().run).toBe(expectedRun);
  });

  test("a saved run keeps its piece and target for the next, but not its goal and Spark", async () => {
    const { timer, setClock } = await createTimer();
    await timer.start({ pieceId: "partita", goal: "Scales", targetMin: 20, sparkId: "2027-03-10" });
    setClock("2027-03-10T10:05Z");

    await timer.reset();

    expect(timer.getState().setup).toEqual({ pieceId: "partita", goal: null, targetMin: 20, sparkId: null });
  });

  test("a discarded run keeps its whole setup", async () => {
    const { timer } = await createTimer();
    const setup = { pieceId: "partita", goal: "Scales", targetMin: 20, sparkId: "2027-03-10" };
    await timer.start(setup);

    await timer.reset();

    expect(timer.getState().setup).toEqual(setup);
  });
});

describe("reset", () => {
  test("a run survives a killed process with its piece, its goal and its pause", async () => {
    const { services, timer, setClock } = await createTimer();
    await timer.start({ pieceId: "partita", goal: "Even sixteenths" });
    setClock("2027-03-10T10:10Z");
    await timer.pause();
    setClock("2027-03-10T10:15Z");
    await timer.resume();

    setClock("2027-03-10T10:45Z");
    const relaunched = await createTestStores(services);
    await relaunched.timer.reset();

    expect(relaunched.practiceLog.sessions.getState()).toMatchObject([
      { pieceId: "partita", goal: "Even sixteenths", durationSec: 2400 },
    ]);
  });

  test("a double tap saves once", async () => {
    const { timer, setClock } = await createTimer();
    await timer.start();
    setClock("2027-03-10T10:05Z");

    expect(await Promise.all([timer.reset(), timer.reset()])).toEqual(["saved", "ignored"]);
  });

  test("a kill between saving and clearing opens the summary of that session at the next launch", async () => {
    const { services, timer, setClock } = await createTimer({ isOnline: false });
    await timer.start();
    setClock("2027-03-10T10:05Z");
    const restoreStorage = failStorageWrites(services, "timer");
    await expect(timer.reset()).rejects.toThrow("storage failed");
    restoreStorage();

    setClock("2027-03-10T15:00Z");
    const relaunched = await createTestStores(services);

    const sessions = relaunched.practiceLog.sessions.getState();
    expect(sessions).toMatchObject([{ durationSec: 300 }]);
    expect(relaunched.timer.getState()).toMatchObject({
      run: null,
      series: { sessionIds: [sessions[0].id] },
    });
  });

  test("the run continues when its session cannot be stored", async () => {
    const { services, timer, setClock } = await createTimer();
    await timer.start();
    setClock("2027-03-10T10:05Z");
    failStorageWrites(services, "syncQueue");

    await expect(timer.reset()).rejects.toThrow("storage failed");

    expect(timer.getState().run).not.toBeNull();
  });
});

describe("next piece", () => {
  test("it saves the run and starts another, and one summary covers both", async () => {
    const { timer, setClock, listSessions } = await createTimer();
    await timer.start({ pieceId: "partita" });
    setClock("2027-03-10T10:05Z");

    await timer.startNextPiece("etude");
    setClock("2027-03-10T10:15Z");
    await timer.reset();

    const summarySessions = timer
      .getState()
      .series.sessionIds.map((id) => listSessions().find((session) => session.id === id));
    expect(summarySessions).toMatchObject([
      { pieceId: "partita", durationSec: 300 },
      { pieceId: "etude", durationSec: 600 },
    ]);
  });

  test("it discards a run under 60 seconds", async () => {
    const { timer, setClock, listSessions } = await createTimer();
    await timer.start();
    setClock("2027-03-10T10:00:59Z");

    await timer.startNextPiece("etude");

    expect(listSessions()).toEqual([]);
  });

  test("a double tap does not end the run that the first tap started", async () => {
    const { timer, setClock } = await createTimer();
    await timer.start();
    setClock("2027-03-10T10:05Z");

    const outcomes = await Promise.all([timer.startNextPiece("etude"), timer.startNextPiece("etude")]);

    expect(outcomes).toEqual(["saved", "ignored"]);
  });

  test("a last run under 60 seconds leaves the summary of the earlier ones", async () => {
    const { timer, setClock } = await createTimer();
    await timer.start();
    setClock("2027-03-10T10:05Z");
    await timer.startNextPiece("etude");

    await timer.reset();

    expect(timer.getState().series.sessionIds).toHaveLength(1);
  });
});

describe("dates", () => {
  test("a run across midnight is one session on the date of its start", async () => {
    const { timer, practiceLog, setClock, listSessions } = await createTimer({
      now: "2027-03-09T23:41Z",
      server: { sessions: createSessionsOn(["2027-03-07", "2027-03-08"]) },
    });
    await timer.start();
    setClock("2027-03-10T00:19Z");

    await timer.reset();

    expect(listSessions()[0]).toMatchObject({ localDate: "2027-03-09", durationSec: 2280 });
    expect(getPracticeSummary(practiceLog.totals.getState(), "2027-03-10").streak.current).toBe(3);
  });

  test("after a change of zone, a new session takes the new zone's date and earlier dates stay", async () => {
    const earlierDates = ["2027-02-08", "2027-02-07", "2027-02-06", "2027-02-05"];
    const { timer, practiceLog, setClock, listSessions } = await createTimer({
      now: "2027-02-10T05:30Z",
      server: {
        settings: createSettings({ timeZone: "Europe/London" }),
        sessions: createSessionsOn(earlierDates),
      },
    });
    await practiceLog.updateSettings({ timeZone: "America/Los_Angeles" });
    await flushPromises();
    await timer.start();
    setClock("2027-02-10T05:40Z");

    await timer.reset();

    expect(listSessions().map((session) => session.localDate)).toEqual(["2027-02-09", ...earlierDates]);
    expect(getPracticeSummary(practiceLog.totals.getState(), "2027-02-09").streak.current).toBe(5);
  });

  test("a change of zone during a run does not change its date", async () => {
    const { timer, practiceLog, setClock, listSessions } = await createTimer({ now: "2027-03-10T02:00Z" });
    await timer.start();
    await practiceLog.updateSettings({ timeZone: "America/Los_Angeles" });
    setClock("2027-03-10T02:10Z");

    await timer.reset();

    expect(listSessions()[0].localDate).toBe("2027-03-10");
  });
});

describe("the target cue", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startRunWithTarget() {
    const fixture = await createTimer();
    await fixture.timer.start({ targetMin: 10 });
    return { ...fixture, playCue: fixture.services.device.haptics.playSuccess };
  }

  test("it plays without any screen", async () => {
    const { setClock, playCue } = await startRunWithTarget();

    setClock("2027-03-10T10:10Z");
    jest.advanceTimersByTime(600_000);

    expect(playCue).toHaveBeenCalledTimes(1);
  });

  test("it does not play while the run is paused", async () => {
    const { timer, setClock, playCue } = await startRunWithTarget();
    await timer.pause();

    setClock("2027-03-10T10:10Z");
    jest.advanceTimersByTime(600_000);

    expect(playCue).not.toHaveBeenCalled();
  });

  test("it does not play for a target that was reached before the launch", async () => {
    const { services, setClock, playCue } = await startRunWithTarget();
    setClock("2027-03-10T10:20Z");

    await createTestStores(services);

    expect(playCue).not.toHaveBeenCalled();
  });
});
