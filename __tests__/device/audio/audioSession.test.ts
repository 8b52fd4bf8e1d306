import { FakeAudioDriver } from "@/__tests__/support/audio/FakeAudioDriver";
import { createAudioSession } from "@/device/audio/audioSession";

const CLICK = {
  track: { sampleRate: 16000, intro: null, loop: new Int16Array(1) },
  lockScreenTitle: "Click",
  onInterrupt: jest.fn(),
};

async function startClick() {
  const driver = new FakeAudioDriver();
  const session = createAudioSession(driver);
  return { driver, session, click: await session.playClick(CLICK) };
}

test.each(["tuner", "playback", "videoRecording"] as const)("a %s claim pauses the click", async (use) => {
  const { driver, session } = await startClick();

  await session.claimSession(use);

  expect(driver.soundingTitles).toEqual([]);
});

test("the click plays on during an audio recording", async () => {
  const { driver, session } = await startClick();

  await session.claimSession("audioRecording");

  expect([driver.mode, driver.soundingTitles]).toEqual(["recording", ["Click"]]);
});

test("starting the click keeps a running recording's mode", async () => {
  const driver = new FakeAudioDriver();
  const session = createAudioSession(driver);
  await session.claimSession("audioRecording");

  await session.playClick(CLICK);

  expect(driver.mode).toBe("recording");
});

test("the click resumes only when the last claim is released", async () => {
  const { driver, session } = await startClick();
  const releaseFirst = await session.claimSession("playback");
  const releaseSecond = await session.claimSession("playback");

  await releaseFirst();
  const titlesAfterFirst = driver.soundingTitles;
  await releaseSecond();

  expect([titlesAfterFirst, driver.soundingTitles]).toEqual([[], ["Click"]]);
});

test("a click that was stopped while paused does not resume", async () => {
  const { driver, session, click } = await startClick();
  const release = await session.claimSession("playback");

  await click.stop();
  await release();

  expect(driver.loops).toEqual([]);
});

test("closing the microphone restores the playback mode", async () => {
  const { driver, session } = await startClick();
  const stopListening = await session.startListening(jest.fn());

  await stopListening();

  expect(driver.mode).toBe("playback");
});

test("a second release has no effect on a later stream", async () => {
  const { driver, session } = await startClick();
  const stopListening = await session.startListening(jest.fn());
  await stopListening();
  await session.startListening(jest.fn());

  await stopListening();

  expect(driver.isMicrophoneOpen).toBe(true);
});

test("the click resumes when the microphone fails to open", async () => {
  const { driver, session } = await startClick();
  driver.error = new Error("microphone is busy");

  await expect(session.startListening(jest.fn())).rejects.toThrow("microphone is busy");

  expect(driver.soundingTitles).toEqual(["Click"]);
});

test("a failed operation does not block the next one", async () => {
  const { driver, session } = await startClick();
  driver.error = new Error("disk is full");
  await expect(session.playDrone(CLICK)).rejects.toThrow();

  await session.claimSession("videoRecording");

  expect(driver.mode).toBe("recording");
});
