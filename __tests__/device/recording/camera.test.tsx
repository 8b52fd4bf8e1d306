import { render } from "@testing-library/react-native";
import { useImperativeHandle } from "react";
import { Platform } from "react-native";

import { camera } from "@/device/recording/camera";

jest.mock("expo-camera", () => ({ CameraView: jest.fn() }));

const { CameraView } = jest.requireMock("expo-camera");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startRecording() {
  let finishVideo;
  const view = {
    recordAsync: jest.fn(
      () => new Promise((resolve) => (finishVideo = () => resolve({ uri: "file:///video" }))),
    ),
    stopRecording: jest.fn(),
  };
  CameraView.mockImplementation(function FakeCameraView({ ref }) {
    useImperativeHandle(ref, () => view);
    return null;
  });
  const onReady = jest.fn();
  render(<camera.Preview facing="front" onReady={onReady} onError={jest.fn()} />);
  const props = CameraView.mock.lastCall[0];
  props.onCameraReady();

  const controller = new AbortController();
  const result = onReady.mock.lastCall[0].record({ signal: controller.signal, onProgress: jest.fn() });
  return { view, props, controller, result, finishVideo };
}

test("it records H.264 at 720p and 2 Mbit/s, for at most 5 minutes and 200 MB", () => {
  const { view, props } = startRecording();

  expect(props).toMatchObject({ mode: "video", videoQuality: "720p", videoBitrate: 2_000_000 });
  expect(view.recordAsync).toHaveBeenCalledWith({
    maxDuration: 300,
    maxFileSize: 200_000_000,
    codec: "avc1",
  });
});

test("the file has the platform's container format", async () => {
  const { result, finishVideo } = startRecording();

  finishVideo();

  expect(await result).toMatchObject({
    contentType: Platform.OS === "ios" ? "video/quicktime" : "video/mp4",
  });
});

test("the duration ends at the stop, even when the file arrives much later", async () => {
  const { controller, result, finishVideo } = startRecording();
  jest.advanceTimersByTime(48_000);

  controller.abort();
  jest.advanceTimersByTime(60_000);
  finishVideo();

  expect(await result).toMatchObject({ durationSec: 48 });
});

test("a stop is repeated until the camera has finished", () => {
  const { view, controller } = startRecording();

  controller.abort();
  jest.advanceTimersByTime(100);

  expect(view.stopRecording).toHaveBeenCalledTimes(2);
});
