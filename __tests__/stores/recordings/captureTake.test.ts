import { createTestJournal } from "@/__tests__/support/recordings/createTestJournal";

const NO_LINKS = { pieceId: null, sessionId: null };

test("a call at 40 s keeps a take of 40 s", async () => {
  const { recorder, startTake } = await createTestJournal();
  const { take } = await startTake();

  recorder.advance(40);
  recorder.end();

  expect(await take).toMatchObject({ durationSec: 40, endReason: "interrupted" });
});

test("leaving the app stops and keeps the take", async () => {
  const { recorder, services, startTake } = await createTestJournal();
  const { take } = await startTake();

  recorder.advance(12);
  services.device.appState.emit(false);

  expect(await take).toMatchObject({ durationSec: 12, endReason: "interrupted" });
});

test.each([
  ["audio", 1200],
  ["video", 300],
] as const)("%s that overruns its limit is stored with %d s", async (kind, maxSec) => {
  const { recorder, startTake } = await createTestJournal();
  const { take } = await startTake(kind);

  recorder.advance(maxSec + 0.8);
  recorder.end();

  expect(await take).toMatchObject({ durationSec: maxSec, endReason: "limitReached" });
});

test("a take under one second is discarded", async () => {
  const { recorder, recording, startTake } = await createTestJournal();
  const { take, stop } = await startTake();

  recorder.advance(0.4);
  stop();

  expect(await take).toBeNull();
  expect(recording.files.discardCapturedFile).toHaveBeenCalled();
});

test("the waveform is the 80 peaks of the measured levels", async () => {
  const { recorder, startTake } = await createTestJournal();
  const { take, stop } = await startTake();

  for (let index = 0; index < 800; index++) recorder.advance(0.1, index === 795 ? 90 : 10);
  stop();

  expect((await take).levels).toEqual([...Array(79).fill(10), 90]);
});

test("the audio session is in recording mode only during a take", async () => {
  const { driver, startTake } = await createTestJournal();
  const { take, stop } = await startTake();
  expect(driver.mode).toBe("recording");

  stop();
  await take;

  expect(driver.mode).toBe("playback");
});

test("a failed recorder releases the audio session and the screen", async () => {
  const { driver, recorder, services, startTake } = await createTestJournal();
  const { take } = await startTake();

  recorder.fail(new Error("encoder failed"));

  await expect(take).rejects.toThrow("encoder failed");
  expect(driver.mode).toBe("playback");
  expect(services.device.keepAwake.acquire.mock.results[0].value).toHaveBeenCalled();
});

test("a disk that fills during a take is reported as full", async () => {
  const { recorder, recording, startTake } = await createTestJournal();
  const { take } = await startTake();

  recording.files.freeBytes = 0;
  recorder.fail(new Error("write failed"));

  await expect(take).rejects.toMatchObject({ reason: "storageFull" });
});

test("saving a take again creates no second recording", async () => {
  const { recorder, stores, startTake } = await createTestJournal({ isOnline: false });
  const { take, stop } = await startTake();
  recorder.advance(5);
  stop();

  await stores.recordings.saveTake(await take, NO_LINKS);
  await stores.recordings.saveTake(await take, NO_LINKS);

  expect(stores.practiceLog.recordings.getState()).toHaveLength(1);
  expect(stores.recordings.countPendingUploads()).toBe(1);
});
