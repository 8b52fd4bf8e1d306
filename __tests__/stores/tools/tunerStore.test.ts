import { createTestServices } from "@/__tests__/support/app/createTestServices";
import { createTestStores, flushPromises } from "@/__tests__/support/app/createTestStores";
import { createTestAudio } from "@/__tests__/support/audio/createTestAudio";
import { STALL_TIMEOUT_MS } from "@/stores/tools/pitchListener";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["setImmediate"] }));
afterEach(() => jest.restoreAllMocks());

/** Opens the tuner while the click is playing. */
async function openTuner(driverState = {}) {
  const audio = createTestAudio(driverState);
  const services = createTestServices({ device: audio.device });
  const { tuner, metronome } = (await createTestStores(services)).tools;
  metronome.start();
  await flushPromises();
  tuner.listen();
  await flushPromises();
  return { ...audio, services, tuner };
}

test("listening pauses the click", async () => {
  const { driver } = await openTuner();

  expect([driver.isMicrophoneOpen, driver.soundingTitles]).toEqual([true, []]);
});

test("closing releases the microphone and resumes the click", async () => {
  const { driver, tuner } = await openTuner();

  tuner.close();
  await flushPromises();

  expect([driver.isMicrophoneOpen, driver.soundingTitles]).toEqual([false, ["Metronome, 72 BPM"]]);
});

test("closing during the permission prompt never opens the microphone", async () => {
  const prompt = jest.fn();
  const { driver, tuner } = await openTuner({ requestMicrophonePermission: () => new Promise(prompt) });
  const openMicrophone = jest.spyOn(driver, "openMicrophone");

  tuner.close();
  prompt.mock.lastCall[0]("granted");
  await flushPromises();

  expect(openMicrophone).not.toHaveBeenCalled();
});

test("the microphone is released in the background", async () => {
  const { driver, services } = await openTuner();

  services.device.appState.emit(false);
  await flushPromises();

  expect(driver.isMicrophoneOpen).toBe(false);
});

test("a permission granted in Settings takes effect on return", async () => {
  const { driver, services, tuner } = await openTuner({ permission: "denied" });

  driver.permission = "granted";
  services.device.appState.emit(true);
  await flushPromises();

  expect(tuner.getState().status).toBe("listening");
});

test("returning to the app does not repeat the permission prompt", async () => {
  const { driver, services } = await openTuner({ permission: "denied" });

  services.device.appState.emit(true);
  await flushPromises();

  expect(driver.permissionRequestCount).toBe(1);
});

test("a change of the buffers' sample rate does not change the reading", async () => {
  const { playTone, tuner } = await openTuner();

  playTone(440, 48000);
  playTone(440, 44100);

  expect(tuner.getState().trace.at(-1)?.frequencyHz).toBeCloseTo(440, 0);
});

test("a stream that stalls is reopened", async () => {
  const { driver, playTone } = await openTuner();
  const openMicrophone = jest.spyOn(driver, "openMicrophone");
  playTone(440);

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  await flushPromises();

  expect(openMicrophone).toHaveBeenCalledTimes(1);
});

test("a stream that never delivers audio is closed as a failure", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { driver, tuner } = await openTuner();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  await flushPromises();

  expect([tuner.getState().status, driver.isMicrophoneOpen]).toEqual(["microphoneFailed", false]);
});

test("the drone pauses listening and keeps the click paused", async () => {
  const { driver, tuner } = await openTuner();

  tuner.playDrone();
  await flushPromises();

  expect([driver.isMicrophoneOpen, driver.soundingTitles]).toEqual([false, ["Drone"]]);
});

test("a new reference pitch renders the drone again", async () => {
  const { driver, tuner } = await openTuner();
  tuner.playDrone();
  await flushPromises();
  const loopCount = driver.createdLoopCount;

  await tuner.updateSettings({ referenceHz: 415 });
  await flushPromises();

  expect([driver.createdLoopCount, driver.soundingTitles]).toEqual([loopCount + 1, ["Drone"]]);
});

test("a drone interrupted in the background does not open the microphone", async () => {
  const { driver, services, tuner } = await openTuner();
  tuner.playDrone();
  await flushPromises();

  services.device.appState.emit(false);
  driver.loops.at(-1)?.onInterrupt();
  await flushPromises();

  expect([driver.isMicrophoneOpen, driver.soundingTitles]).toEqual([false, []]);
});

test("the reference pitch and the transposition survive a restart", async () => {
  const { services, tuner } = await openTuner();
  await tuner.updateSettings({ referenceHz: 442, transposition: "eFlat" });

  const { tools } = await createTestStores(services);

  expect(tools.tuner.settings.getState()).toMatchObject({ referenceHz: 442, transposition: "eFlat" });
});

test.each([414, 467])("a reference pitch of %i Hz is refused", async (referenceHz) => {
  const { tuner } = await openTuner();

  await expect(tuner.updateSettings({ referenceHz })).rejects.toThrow("referenceHz");
});
