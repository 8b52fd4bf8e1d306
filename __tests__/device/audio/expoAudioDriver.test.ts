import type { AudioStatus } from "expo-audio";
import { File } from "expo-file-system";

import { createExpoAudioDriver } from "@/device/audio/expoAudioDriver";
import { encodeWav, type LoopTrack } from "@/domain/audio/pcm";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioStream: jest.fn() },
  createAudioPlayer: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const expoAudio = jest.requireMock("expo-audio");
const STEADY_TRACK = { sampleRate: 8000, intro: null, loop: Int16Array.of(1, 2, 3) };
const TRACK_WITH_INTRO = { ...STEADY_TRACK, intro: new Int16Array(80000) };

function createNativePlayer() {
  return {
    loop: false,
    currentTime: 0,
    currentStatus: {},
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    play: jest.fn(),
    pause: jest.fn(),
    replace: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
  };
}

function startPlayer(track: LoopTrack) {
  const nativePlayer = createNativePlayer();
  expoAudio.createAudioPlayer.mockReturnValue(nativePlayer);
  const onInterrupt = jest.fn();
  const player = createExpoAudioDriver().createLoopPlayer({
    track,
    lockScreenTitle: "Metronome",
    onInterrupt,
  });

  function emitStatus(status: Partial<AudioStatus>): void {
    nativePlayer.currentStatus = { timeControlStatus: status.playing ? "playing" : "paused", ...status };
    nativePlayer.addListener.mock.lastCall[1](nativePlayer.currentStatus);
  }

  player.play();
  emitStatus({ playing: true });
  const file = new File(expoAudio.createAudioPlayer.mock.lastCall[0].uri);
  return { player, nativePlayer, file, onInterrupt, emitStatus };
}

function createNativeStream() {
  const stream = {
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    start: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  };
  expoAudio.AudioModule.AudioStream.mockImplementation(() => stream);
  return stream;
}

describe("loop player", () => {
  test("the track is played from a WAV file", async () => {
    const { file } = startPlayer(STEADY_TRACK);

    expect(await file.bytes()).toEqual(encodeWav(STEADY_TRACK.loop, 8000));
  });

  test("the native player repeats the loop, so a blocked JavaScript thread cannot delay a click", () => {
    expect(startPlayer(STEADY_TRACK).nativePlayer.loop).toBe(true);
  });

  test("the player is active for the lock screen, which keeps Android playing while locked", () => {
    const { nativePlayer } = startPlayer(STEADY_TRACK);

    expect(nativePlayer.setActiveForLockScreen.mock.lastCall[0]).toBe(true);
  });

  test("an intro is not repeated", () => {
    expect(startPlayer(TRACK_WITH_INTRO).nativePlayer.loop).toBe(false);
  });

  test("the loop follows the intro", async () => {
    const { nativePlayer, emitStatus } = startPlayer(TRACK_WITH_INTRO);

    emitStatus({ playing: false, didJustFinish: true });

    const bytes = await new File(nativePlayer.replace.mock.lastCall[0].uri).bytes();
    expect([bytes, nativePlayer.loop]).toEqual([encodeWav(STEADY_TRACK.loop, 8000), true]);
  });

  test("the position in the loop includes the intro", () => {
    const { player, nativePlayer, emitStatus } = startPlayer(TRACK_WITH_INTRO);

    emitStatus({ playing: false, didJustFinish: true });
    nativePlayer.currentTime = 2;

    expect(player.getPositionSec()).toBe(12);
  });

  test.each([
    ["a pause by the system", { playing: false, currentTime: 3 }, 1],
    ["a playback error", { error: "Cannot Open" }, 1],
    ["the pause at the end of the intro", { playing: false, currentTime: 10 }, 0],
    ["buffering", { playing: false, timeControlStatus: "waitingToPlayAtSpecifiedRate" }, 0],
  ])("%s with status %j reports %i interruptions", (_, status, expectedCount) => {
    const { onInterrupt, emitStatus } = startPlayer(TRACK_WITH_INTRO);

    emitStatus(status);

    expect(onInterrupt).toHaveBeenCalledTimes(expectedCount);
  });

  test("the app's own pause is not an interruption", () => {
    const { player, onInterrupt, emitStatus } = startPlayer(STEADY_TRACK);

    player.pause();
    emitStatus({ playing: false });

    expect(onInterrupt).not.toHaveBeenCalled();
  });

  test("releasing the player deletes its file", () => {
    const { player, file } = startPlayer(STEADY_TRACK);

    player.release();

    expect(file.exists).toBe(false);
  });
});

describe("microphone", () => {
  test("each buffer is delivered with its own sample rate", async () => {
    const stream = createNativeStream();
    const onBuffer = jest.fn();
    await createExpoAudioDriver().openMicrophone(onBuffer);

    stream.addListener.mock.lastCall[1]({
      data: Float32Array.of(0.5, -1).buffer,
      sampleRate: 44100,
      channels: 1,
    });

    expect(onBuffer).toHaveBeenCalledWith({ samples: Float32Array.of(0.5, -1), sampleRate: 44100 });
  });

  test("closing stops the native stream", async () => {
    const stream = createNativeStream();
    const closeMicrophone = await createExpoAudioDriver().openMicrophone(jest.fn());

    closeMicrophone();

    expect(stream.stop).toHaveBeenCalled();
  });

  test("a stream that fails to start is released", async () => {
    const stream = createNativeStream();
    stream.start.mockRejectedValue(new Error("microphone is busy"));

    await expect(createExpoAudioDriver().openMicrophone(jest.fn())).rejects.toThrow("microphone is busy");

    expect(stream.release).toHaveBeenCalled();
  });

  test.each(["granted", "denied", "undetermined"])("the permission status %s is reported", async (status) => {
    expoAudio.requestRecordingPermissionsAsync.mockResolvedValue({ status, granted: status === "granted" });

    expect(await createExpoAudioDriver().requestMicrophonePermission()).toBe(status);
  });
});

test("playback continues in the background and ignores the silent switch", async () => {
  await createExpoAudioDriver().setMode("playback");

  expect(expoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      shouldPlayInBackground: true,
      playsInSilentMode: true,
      allowsRecording: false,
    }),
  );
});
