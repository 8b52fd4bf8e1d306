import { createTestServices, createTestStores, flushPromises } from "@/__tests__/support/app";
import { createTestAudio } from "@/__tests__/support/audio/createTestAudio";
import type { RecordingKind } from "@/types/recording";

import { FakeRecordingDevice } from "./FakeRecordingDevice";

/** Fakes for recording, with `options` for `createTestServices` or `renderScreen`. Each upload stays open in `uploads`. */
export function createRecordingFakes({ api = {}, ...serviceOptions } = {}) {
  const { driver, device } = createTestAudio();
  const recording = new FakeRecordingDevice();
  const uploads = [];

  const recordingsApi = {
    uploadFile: (_uid, fileId, upload) =>
      new Promise((resolve, reject) => {
        uploads.push({ ...upload, fileId, resolve, reject });
        upload.signal.addEventListener("abort", () => reject(new Error("canceled")));
      }),
    deleteFile: jest.fn(async () => undefined),
    fetchRecording: jest.fn(async () => null),
    fetchFileUrl: jest.fn(async (_uid, fileId) => `https://storage.test/${fileId}`),
    ...api,
  };

  return {
    driver,
    recording,
    uploads,
    options: { ...serviceOptions, api: { recordings: recordingsApi }, device: { ...device, recording } },
  };
}

/** The real stores on `createRecordingFakes(serviceOptions)`. */
export async function createTestJournal(serviceOptions = {}) {
  const fakes = createRecordingFakes(serviceOptions);
  const services = createTestServices(fakes.options);
  const stores = await createTestStores(services);
  const recorder = fakes.recording.audioRecorder;

  async function startTake(kind: RecordingKind = "audio") {
    const controller = new AbortController();
    const take = stores.recordings.captureTake({
      kind,
      recorder,
      signal: controller.signal,
      onProgress() {},
    });
    await flushPromises();
    return { take, stop: () => controller.abort() };
  }

  async function recordAndSave(kind: RecordingKind = "audio") {
    const { take, stop } = await startTake(kind);
    recorder.advance(40);
    stop();
    const recording = await stores.recordings.saveTake(await take, { pieceId: null, sessionId: null });
    await flushPromises();
    return recording;
  }

  return { ...fakes, services, stores, recorder, startTake, recordAndSave };
}
