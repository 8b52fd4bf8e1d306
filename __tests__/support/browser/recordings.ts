import { expect, type Page } from "@playwright/test";

import { admin, seedFile } from "@/__tests__/support/backend";
import { createRecording } from "@/__tests__/support/recordings/createRecording";
import { encodeWav } from "@/domain/audio/pcm";
import { getRecordingFilePath, type Recording } from "@/types/recording";

const SEED_SAMPLE_RATE = 8000;

/** Gives the page a microphone that hears a swelling tone and a camera that sees a moving shape. Call it before `goto`. */
export async function connectFakeMediaDevices(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const context = new AudioContext();
      const destination = context.createMediaStreamDestination();
      const [tone, swell] = [440, 0.7].map((frequency) => new OscillatorNode(context, { frequency }));
      const volume = new GainNode(context, { gain: 0.25 });
      swell.connect(new GainNode(context, { gain: 0.22 })).connect(volume.gain);
      tone.connect(volume).connect(destination);
      tone.start();
      swell.start();
      if (!constraints?.video) return destination.stream;

      const canvas = Object.assign(document.createElement("canvas"), { width: 180, height: 320 });
      const painter = canvas.getContext("2d");
      setInterval(() => {
        painter.fillStyle = "darkslategray";
        painter.fillRect(0, 0, 180, 320);
        painter.fillStyle = "tan";
        painter.fillRect(60 + 20 * Math.sin(context.currentTime), 120, 60, 80);
      }, 200);
      return new MediaStream([...canvas.captureStream().getTracks(), ...destination.stream.getTracks()]);
    };
  });
}

/** Starts on the recorder screen, and returns once its clock has passed `minDurationSec`, from 1 to 9. */
export async function startRecording(page: Page, minDurationSec = 2): Promise<void> {
  await page.getByRole("button", { name: "Start recording" }).click();
  await expect(page.getByRole("timer").last()).toHaveText(new RegExp(`00:(0[${minDurationSec}-9]|[1-5]\\d)`));
}

export async function recordTake(page: Page): Promise<void> {
  await startRecording(page);
  await page.getByRole("button", { name: "Stop recording" }).click();
  await expect(page.getByText("Saved to your journal")).toBeVisible();
}

/** A recording on the server, with a silent file if it is uploaded. */
export async function seedRecording(uid: string, fields: Partial<Recording> = {}): Promise<void> {
  const { id, ...recording } = createRecording(fields);
  await admin.firestore.doc(`users/${uid}/recordings/${id}`).set(recording);
  if (!recording.isUploaded) return;
  const content = encodeWav(new Int16Array(recording.durationSec * SEED_SAMPLE_RATE), SEED_SAMPLE_RATE);
  await seedFile(getRecordingFilePath(uid, recording.fileId), Buffer.from(content), "audio/wav");
}

export async function listServerRecordings(uid: string) {
  const snapshot = await admin.firestore.collection(`users/${uid}/recordings`).get();
  return snapshot.docs.map((document) => document.data());
}

export async function countStoredFiles(uid: string): Promise<number> {
  const [files] = await admin.bucket.getFiles({ prefix: getRecordingFilePath(uid, "") });
  return files.length;
}
