import { screen } from "@testing-library/react-native";

import { createPiece } from "@/__tests__/support/app";
import { createRecordingFakes } from "@/__tests__/support/recordings/createTestJournal";
import {
  pressControl,
  renderWithRecordingFakes,
  runAndSettle,
} from "@/__tests__/support/recordings/renderWithRecordingFakes";
import { RecorderScreen } from "@/components/recordings/RecorderScreen";
import type { RecordingKind } from "@/types/recording";

const PIECE = createPiece();

function renderRecorder(kind: RecordingKind, configureFakes = (_fakes) => undefined) {
  const fakes = createRecordingFakes({ server: { pieces: [PIECE] } });
  configureFakes(fakes);
  return renderWithRecordingFakes(<RecorderScreen kind={kind} pieceId={PIECE.id} sessionId="run" />, fakes);
}

async function recordSeconds({ audioRecorder }, durationSec: number): Promise<void> {
  await pressControl("Start recording");
  await runAndSettle(() => audioRecorder.advance(durationSec));
}

test.each(["audio", "video"] as const)("stopping saves %s with its piece and session", async (kind) => {
  const { recording, stores } = await renderRecorder(kind);
  await recordSeconds(recording, 8);

  await pressControl("Stop recording");

  expect(screen.getByText("Saved to your journal")).toBeOnTheScreen();
  expect(stores.practiceLog.recordings.getState()).toMatchObject([
    { kind, title: "Take 1", durationSec: 8, pieceId: PIECE.id, sessionId: "run" },
  ]);
});

test("a call at 40 s leaves a playable take and a notice, and the timer continues", async () => {
  const { recording, stores } = await renderRecorder("audio");
  await runAndSettle(() => stores.timer.start());
  await recordSeconds(recording, 40);

  await runAndSettle(recording.audioRecorder.end);
  await pressControl("Play Take 1");

  expect(screen.getByText(/recording was interrupted/)).toBeOnTheScreen();
  expect(screen.getByText("Today · 0:40")).toBeOnTheScreen();
  expect(recording.playingUris).toHaveLength(1);
  expect(stores.timer.getState().run).toMatchObject({ paused: false });
});

test("the camera's preview claims the audio session until the user switches to audio", async () => {
  const { driver } = await renderRecorder("video");
  expect(driver.mode).toBe("recording");

  await pressControl("Audio", "radio");

  expect(driver.mode).toBe("playback");
});

test("the last 30 seconds count down", async () => {
  const { recording } = await renderRecorder("video");

  await recordSeconds(recording, 288);

  expect(screen.getByText("12 seconds left")).toBeOnTheScreen();
});

test("a full disk is explained before anything is recorded", async () => {
  const { recording } = await renderRecorder(
    "audio",
    (fakes) => void (fakes.recording.files.freeBytes = 5e6),
  );

  await pressControl("Start recording");

  expect(screen.getByText("Your phone is out of space. Free some up and try again.")).toBeOnTheScreen();
  expect(recording.audioRecorder.isRecording).toBe(false);
});

test("a take that could not be saved can be saved again", async () => {
  const { recording } = await renderRecorder("audio");
  recording.files.importFile.mockRejectedValueOnce(new Error("move failed"));
  await recordSeconds(recording, 8);
  await pressControl("Stop recording");

  await pressControl("Save again");

  expect(screen.getByText("Saved to your journal")).toBeOnTheScreen();
});

test.each(["audio", "video"] as const)("%s without the microphone links to the settings", async (kind) => {
  const { services } = await renderRecorder(kind, ({ driver }) => void (driver.permission = "denied"));

  await pressControl("Open settings");

  expect(screen.getByText("Recording needs the microphone")).toBeOnTheScreen();
  expect(services.device.openSettings).toHaveBeenCalled();
});

test("audio still works when the camera is denied", async () => {
  await renderRecorder("video", ({ recording }) => void (recording.isCameraAllowed = false));
  expect(screen.getByText("Video needs the camera")).toBeOnTheScreen();

  await pressControl("Audio", "radio");
  await runAndSettle();

  expect(screen.getByRole("button", { name: "Start recording" })).toBeEnabled();
});

test("returning from the settings checks the permission without asking again", async () => {
  const { recording, services } = await renderRecorder(
    "video",
    (fakes) => void (fakes.recording.isCameraAllowed = false),
  );

  recording.isCameraAllowed = true;
  await runAndSettle(() => services.device.appState.emit(true));

  expect(screen.getByRole("button", { name: "Start recording" })).toBeEnabled();
  expect(recording.camera.requestPermission).toHaveBeenCalledTimes(1);
});

test("a camera that did not start can be tried again", async () => {
  const { recording } = await renderRecorder("video", (fakes) => void (fakes.recording.isCameraBusy = true));

  recording.isCameraBusy = false;
  await pressControl("Try again");

  expect(screen.getByRole("button", { name: "Start recording" })).toBeEnabled();
});
