import { createTestServices } from "@/__tests__/support/app/createTestServices";
import { createTestStores, flushPromises } from "@/__tests__/support/app/createTestStores";
import { createTestAudio } from "@/__tests__/support/audio/createTestAudio";
import { SETTINGS_DEBOUNCE_MS } from "@/stores/tools/metronomeStore";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["setImmediate"] }));
afterEach(() => jest.restoreAllMocks());

async function applyPendingChanges(): Promise<void> {
  jest.advanceTimersByTime(SETTINGS_DEBOUNCE_MS);
  await flushPromises();
}

async function createMetronome() {
  const { driver, device } = createTestAudio();
  const services = createTestServices({ device });
  const stores = await createTestStores(services);
  return { driver, services, stores, metronome: stores.tools.metronome };
}

async function startMetronome() {
  const context = await createMetronome();
  context.metronome.start();
  await flushPromises();
  return context;
}

test("rapid tempo changes render one track, at the last tempo", async () => {
  const { driver, metronome } = await startMetronome();

  for (const bpm of [80, 90, 100]) metronome.updateSettings({ bpm });
  await applyPendingChanges();

  expect([driver.createdLoopCount, driver.soundingTitles]).toEqual([2, ["Metronome, 100 BPM"]]);
});

test("stopping directly after starting leaves nothing playing", async () => {
  const { driver, metronome } = await createMetronome();

  metronome.start();
  metronome.stop();
  await flushPromises();

  expect(driver.loops).toEqual([]);
});

test("playing the click schedules no JavaScript timer", async () => {
  const { metronome } = await createMetronome();
  const timerCount = jest.getTimerCount();

  metronome.start();
  await flushPromises();

  expect(jest.getTimerCount()).toBe(timerCount);
});

test("the click continues with the timer running and the phone locked for 5 minutes", async () => {
  const { driver, services, stores } = await startMetronome();

  await stores.timer.start();
  services.device.appState.emit(false);
  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect([driver.createdLoopCount, driver.soundingTitles]).toEqual([1, ["Metronome, 72 BPM"]]);
});

test("an interruption stops the metronome", async () => {
  const { driver, metronome } = await startMetronome();

  driver.loops[0]?.onInterrupt();
  await flushPromises();

  expect([metronome.getState().isPlaying, driver.loops]).toEqual([false, []]);
});

test("signing out stops the click", async () => {
  const { driver, stores } = await startMetronome();

  await stores.dispose();

  expect(driver.loops).toEqual([]);
});

test("the settings survive a restart", async () => {
  const { services, metronome } = await createMetronome();
  metronome.updateSettings({ bpm: 132, beatsPerBar: 7 });
  await applyPendingChanges();

  const { tools } = await createTestStores(services);

  expect(tools.metronome.getState().settings).toMatchObject({ bpm: 132, beatsPerBar: 7 });
});

test("choosing a piece restores its last tempo", async () => {
  const { stores, metronome } = await createMetronome();
  await stores.timer.prefillSetup({ pieceId: "sarabande" });
  metronome.updateSettings({ bpm: 50 });
  await stores.timer.prefillSetup({ pieceId: "gigue" });
  metronome.updateSettings({ bpm: 144 });
  await applyPendingChanges();

  await stores.timer.prefillSetup({ pieceId: "sarabande" });

  expect(metronome.getState().settings.bpm).toBe(50);
});

test("a storage failure does not stop the click", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { driver, services, metronome } = await createMetronome();
  services.device.storage.setItem.mockRejectedValue(new Error("disk is full"));

  metronome.start();
  await flushPromises();

  expect([metronome.getState().failure, driver.soundingTitles]).toEqual(["storage", ["Metronome, 72 BPM"]]);
});

test("the beat position follows the player", async () => {
  const { driver, metronome } = await startMetronome();

  driver.setPositionSec(1.7);

  expect(metronome.getBeatPosition()).toEqual({ beatIndex: 2, bpm: 72 });
});
