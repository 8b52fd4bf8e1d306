import { Platform } from "react-native";

import { audioRecorder } from "@/device/recording/audioRecorder";

jest.mock("expo-audio", () => ({
  ...jest.requireActual("expo-audio/build/RecordingConstants"),
  AudioModule: { AudioRecorder: jest.fn() },
}));

const { AudioModule } = jest.requireMock("expo-audio");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Records for 40 s at -20 dBFS. */
async function startRecording() {
  const native = {
    uri: "file:///cache/recording.m4a",
    isRecording: true,
    prepareToRecordAsync: jest.fn(async () => undefined),
    record: jest.fn(),
    getStatus: jest.fn(() => ({ durationMillis: 40_000, metering: -20 })),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    stop: jest.fn(async () => undefined),
    release: jest.fn(),
  };
  AudioModule.AudioRecorder.mockImplementation(() => native);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = audioRecorder.record({ signal: controller.signal, onProgress });
  await jest.advanceTimersByTimeAsync(100);
  return { native, controller, onProgress, result };
}

test("it records AAC at 192 kbit/s with the platform's options at the top level", async () => {
  await startRecording();

  expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
    bitRate: 192_000,
    sampleRate: 44_100,
    isMeteringEnabled: true,
    outputFormat: Platform.OS === "ios" ? "aac " : "mpeg4",
  });
});

test("the native recorder enforces the 20 minutes", async () => {
  const { native } = await startRecording();

  expect(native.record).toHaveBeenCalledWith({ forDuration: 1200 });
});

test("it reports the duration and the metered level", async () => {
  const { onProgress } = await startRecording();

  expect(onProgress).toHaveBeenLastCalledWith({ durationSec: 40, level: 32 });
});

test("an abort stops and releases the recorder without waiting for a timer", async () => {
  const { native, controller, result } = await startRecording();

  controller.abort();

  expect(await result).toMatchObject({ uri: native.uri, contentType: "audio/mp4", durationSec: 40 });
  expect(native.stop).toHaveBeenCalled();
  expect(native.release).toHaveBeenCalled();
});

test("a pause without an event finalizes the file", async () => {
  const { native, result } = await startRecording();

  native.isRecording = false;
  await jest.advanceTimersByTimeAsync(100);

  expect(await result).toMatchObject({ durationSec: 40 });
  expect(native.stop).toHaveBeenCalled();
});

test("a recorder that stopped by itself keeps its last duration", async () => {
  const { native, result } = await startRecording();

  native.isRecording = false;
  native.getStatus.mockReturnValue({ durationMillis: 0, metering: -160 });
  await jest.advanceTimersByTimeAsync(100);

  expect(await result).toMatchObject({ durationSec: 40 });
});

test("an error event ends the recording", async () => {
  const { native, result } = await startRecording();

  native.addListener.mock.lastCall[1]({ hasError: true });
  await jest.advanceTimersByTimeAsync(100);

  expect(await result).toMatchObject({ durationSec: 40 });
});
