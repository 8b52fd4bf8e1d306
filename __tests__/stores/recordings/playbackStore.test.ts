import { flushPromises } from "@/__tests__/support/app";
import { createTestJournal } from "@/__tests__/support/recordings/createTestJournal";

const CLICK = {
  track: { sampleRate: 8000, intro: null, loop: Int16Array.of(1) },
  lockScreenTitle: "Metronome",
  onInterrupt() {},
};

async function createPlayback() {
  const journal = await createTestJournal();
  const { playback } = journal.stores.recordings;

  async function playUrl(key: string, resolveUrl = async () => key): Promise<void> {
    playback.play({ key, kind: "audio", resolveUrl });
    await flushPromises();
  }

  return { ...journal, playback, playUrl };
}

test("a second recording replaces the first", async () => {
  const { recording, playUrl } = await createPlayback();

  await playUrl("first");
  await playUrl("second");

  expect(recording.playingUris).toEqual(["second"]);
});

test("a URL that arrives after another request is not played", async () => {
  const { recording, playUrl } = await createPlayback();
  let resolveSlowUrl;
  await playUrl("slow", () => new Promise((resolve) => (resolveSlowUrl = resolve)));
  await playUrl("fast");

  resolveSlowUrl("slow");
  await flushPromises();

  expect(recording.playingUris).toEqual(["fast"]);
});

test("the metronome is silent only while a recording plays", async () => {
  const { driver, services, playback, playUrl } = await createPlayback();
  await services.device.audio.playClick(CLICK);
  await playUrl("take");
  expect(driver.soundingTitles).toEqual([]);

  playback.pause();
  await flushPromises();

  expect(driver.soundingTitles).toEqual(["Metronome"]);
});

test("resuming keeps the position and the speed", async () => {
  const { recording, playback, playUrl } = await createPlayback();
  await playUrl("take");
  playback.pause();
  playback.seek(30);
  playback.setRate(0.5);

  await playUrl("take");

  expect(recording.players).toMatchObject([{ isPlaying: true, positionSec: 30, rate: 0.5 }]);
});

test("leaving the app pauses", async () => {
  const { recording, services, playUrl } = await createPlayback();
  await playUrl("take");

  services.device.appState.emit(false);

  expect(recording.playingUris).toEqual([]);
});

test.each([
  ["paused", "paused"],
  ["buffering", "playing"],
] as const)("a player that reports %s shows as %s", async (activity, expectedStatus) => {
  const { recording, playback, playUrl } = await createPlayback();
  await playUrl("take");

  recording.players[0].listener.onStatus({ activity, positionSec: 3 });

  expect(playback.getState().status).toBe(expectedStatus);
});

test("the end rewinds and pauses", async () => {
  const { recording, playback, playUrl } = await createPlayback();
  await playUrl("take");
  playback.seek(59);

  recording.players[0].listener.onEnd();

  expect(playback.getState()).toMatchObject({ status: "paused", positionSec: 0 });
});

test("playing after a failure resolves the URL again, because a signed URL expires", async () => {
  const { recording, playUrl } = await createPlayback();
  await playUrl("take", async () => "expired");
  recording.players[0].listener.onError(new Error("status 403"));

  await playUrl("take", async () => "renewed");

  expect(recording.playingUris).toEqual(["renewed"]);
});

test("sign-out releases the player", async () => {
  const { recording, stores, playUrl } = await createPlayback();
  await playUrl("take");

  await stores.dispose();

  expect(recording.players[0].isReleased).toBe(true);
});
