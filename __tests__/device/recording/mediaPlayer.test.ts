import { createMediaPlayer } from "@/device/recording/mediaPlayer";
import type { RecordingKind } from "@/types/recording";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn() }));
jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn(), VideoView: () => null }));

function createPlayer(kind: RecordingKind) {
  const handlers = new Map();
  const native = {
    addListener(event, handler) {
      handlers.set(event, handler);
      return { remove: () => handlers.delete(event) };
    },
    ...Object.fromEntries(
      ["play", "pause", "remove", "release", "setPlaybackRate"].map((name) => [name, jest.fn()]),
    ),
    seekTo: jest.fn(async () => undefined),
  };
  jest.requireMock("expo-audio").createAudioPlayer.mockReturnValue(native);
  jest.requireMock("expo-video").createVideoPlayer.mockReturnValue(native);
  const listener = { onStatus: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  return { native, handlers, listener, player: createMediaPlayer(kind, "file:///take", listener) };
}

test("slower audio keeps its pitch", () => {
  const { native, player } = createPlayer("audio");

  player.play(0.5);

  expect(native).toMatchObject({ shouldCorrectPitch: true });
  expect(native.setPlaybackRate).toHaveBeenCalledWith(0.5, "high");
});

test("slower video keeps its pitch", () => {
  const { native, player } = createPlayer("video");

  player.play(0.5);

  expect(native).toMatchObject({ preservesPitch: true, playbackRate: 0.5 });
});

test("audio seeks without tolerance", () => {
  const { native, player } = createPlayer("audio");

  player.seek(12);

  expect(native.seekTo).toHaveBeenCalledWith(12, 0, 0);
});

test("audio that waits for the network is buffering, not paused", () => {
  const { handlers, listener } = createPlayer("audio");

  handlers.get("playbackStatusUpdate")({ playing: false, isBuffering: true, currentTime: 3 });

  expect(listener.onStatus).toHaveBeenCalledWith({ activity: "buffering", positionSec: 3 });
});

test.each([
  ["audio", "playbackStatusUpdate", { didJustFinish: true }, "onEnd"],
  ["audio", "playbackStatusUpdate", { error: "status 404" }, "onError"],
  ["video", "playToEnd", undefined, "onEnd"],
  ["video", "statusChange", { status: "error" }, "onError"],
] as const)("%s: %s with %j calls %s", (kind, event, payload, callbackName) => {
  const { handlers, listener } = createPlayer(kind);

  handlers.get(event)(payload);

  expect(listener[callbackName]).toHaveBeenCalledTimes(1);
});

test.each(["audio", "video"] as const)("releasing %s frees the native player and its listeners", (kind) => {
  const { native, handlers, player } = createPlayer(kind);

  player.release();

  expect(native.release).toHaveBeenCalled();
  expect(handlers.size).toBe(0);
});
