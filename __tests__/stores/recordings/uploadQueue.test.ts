import { createTestStores, flushPromises, TEST_UID } from "@/__tests__/support/app";
import { createTestJournal } from "@/__tests__/support/recordings/createTestJournal";

const CELLULAR = { isConnected: true, isCellular: true };
const WIFI = { isConnected: true, isCellular: false };

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function runAndSettle(action: () => unknown): Promise<void> {
  await action();
  await flushPromises();
}

const failUpload = (upload) => runAndSettle(() => upload.reject(new Error("status 403")));
const getStatus = (stores, { fileId }) => stores.recordings.uploads.getState().statusesByFileId.get(fileId);

test("a finished upload marks the recording as uploaded", async () => {
  const { stores, uploads, recordAndSave } = await createTestJournal();
  await recordAndSave();

  await runAndSettle(uploads[0].resolve);

  expect(stores.practiceLog.recordings.getState()).toMatchObject([{ isUploaded: true }]);
  expect(stores.recordings.countPendingUploads()).toBe(0);
});

test("a take that was recorded offline uploads on reconnect", async () => {
  const { services, uploads, recordAndSave } = await createTestJournal({ isOnline: false });
  await recordAndSave();
  expect(uploads).toHaveLength(0);

  await runAndSettle(() => services.setOnline(true));

  expect(uploads).toHaveLength(1);
});

test("files upload one at a time, the oldest first", async () => {
  const { uploads, recordAndSave } = await createTestJournal();
  const [first, second] = [await recordAndSave(), await recordAndSave()];
  expect(uploads).toMatchObject([{ fileId: first.fileId }]);

  await runAndSettle(uploads[0].resolve);

  expect(uploads).toMatchObject([{ fileId: first.fileId }, { fileId: second.fileId }]);
});

test("a failed upload keeps the local file", async () => {
  const { stores, recording, uploads, recordAndSave } = await createTestJournal();
  const saved = await recordAndSave();

  await failUpload(uploads[0]);

  expect(getStatus(stores, saved)).toBe("retrying");
  expect(recording.files.paths.size).toBe(1);
});

test("a failed upload frees the memory of its Blob", async () => {
  const { recording, uploads, recordAndSave } = await createTestJournal();
  await recordAndSave();

  await failUpload(uploads[0]);

  expect(recording.files.releaseBlob).toHaveBeenCalledWith(uploads[0].content);
});

test("the delay before a retry doubles", async () => {
  const { uploads, recordAndSave } = await createTestJournal();
  await recordAndSave();
  await failUpload(uploads[0]);
  await jest.advanceTimersByTimeAsync(1000);
  await failUpload(uploads[1]);

  await jest.advanceTimersByTimeAsync(1999);
  expect(uploads).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(uploads).toHaveLength(3);
});

test("a failing file does not block the next one", async () => {
  const { uploads, recordAndSave } = await createTestJournal();
  await recordAndSave();
  const second = await recordAndSave();

  await failUpload(uploads[0]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(uploads[1].fileId).toBe(second.fileId);
});

test("after a restart with a moved document directory, the upload starts again", async () => {
  const { services, recording, uploads, recordAndSave } = await createTestJournal();
  const { id } = await recordAndSave();
  recording.files.documentUri = "file:///container-2";

  await createTestStores(services);

  expect(uploads[1].content).toEqual({ uri: `file:///container-2/${TEST_UID}/${id}.m4a` });
});

test("after a restart with a moved document directory, playback finds the local file", async () => {
  const { services, recording, recordAndSave } = await createTestJournal({ isOnline: false });
  const saved = await recordAndSave();
  recording.files.documentUri = "file:///container-2";

  const stores = await createTestStores(services);

  expect(await stores.recordings.resolveUrl(saved)).toBe(`file:///container-2/${TEST_UID}/${saved.id}.m4a`);
});

test("the next user of the phone does not upload the previous user's file", async () => {
  const { services, uploads, recordAndSave } = await createTestJournal();
  await recordAndSave();

  await createTestStores(services, "jonas");

  expect(uploads.map(({ signal }) => signal.aborted)).toEqual([true]);
});

describe("on mobile data", () => {
  async function recordVideoOnCellular() {
    const journal = await createTestJournal();
    journal.services.device.connectivity.emit(CELLULAR);
    return { ...journal, video: await journal.recordAndSave("video") };
  }

  test("audio uploads while a video waits", async () => {
    const { stores, uploads, video, recordAndSave } = await recordVideoOnCellular();

    const audio = await recordAndSave("audio");

    expect(uploads).toMatchObject([{ fileId: audio.fileId }]);
    expect(getStatus(stores, video)).toBe("waitingForWifi");
  });

  test("a video uploads once Wi-Fi is back", async () => {
    const { services, uploads } = await recordVideoOnCellular();

    await runAndSettle(() => services.device.connectivity.emit(WIFI));

    expect(uploads).toHaveLength(1);
  });

  test("a video uploads once the user allows it", async () => {
    const { stores, uploads } = await recordVideoOnCellular();

    await runAndSettle(() => stores.recordings.localFiles.setAllowsCellularVideo(true));

    expect(uploads).toHaveLength(1);
  });

  test("a video upload that began on Wi-Fi is canceled", async () => {
    const { services, uploads, recordAndSave } = await createTestJournal();
    await recordAndSave("video");

    await runAndSettle(() => services.device.connectivity.emit(CELLULAR));

    expect(uploads.map(({ signal }) => signal.aborted)).toEqual([true]);
  });
});

test("a rename at the moment the upload ends keeps both changes", async () => {
  const { stores, uploads, recordAndSave } = await createTestJournal();
  const saved = await recordAndSave();

  uploads[0].resolve();
  await runAndSettle(() => stores.recordings.updateRecording(saved, { title: " Coda " }));

  expect(stores.practiceLog.recordings.getState()).toMatchObject([{ title: "Coda", isUploaded: true }]);
});

describe("deleting", () => {
  test("frees the disk at once, offline too", async () => {
    const { stores, recording, recordAndSave } = await createTestJournal({ isOnline: false });

    await stores.recordings.deleteRecording(await recordAndSave());

    expect(recording.files.paths.size).toBe(0);
  });

  test("cancels the upload in progress", async () => {
    const { stores, uploads, recordAndSave } = await createTestJournal();

    await stores.recordings.deleteRecording(await recordAndSave());

    expect(uploads[0].signal.aborted).toBe(true);
  });

  test("at the moment the upload ends leaves neither a recording nor a stored file", async () => {
    const { services, stores, uploads, recordAndSave } = await createTestJournal();
    const saved = await recordAndSave();

    uploads[0].resolve();
    await runAndSettle(() => stores.recordings.deleteRecording(saved));

    expect(stores.practiceLog.recordings.getState()).toEqual([]);
    expect(services.api.recordings.deleteFile).toHaveBeenCalledWith(TEST_UID, saved.fileId);
  });

  test("on another device during the upload deletes the stored file", async () => {
    const { services, uploads, recordAndSave } = await createTestJournal();
    const saved = await recordAndSave();
    await runAndSettle(() => services.server.recordings.emit([]));

    await runAndSettle(uploads[0].resolve);

    expect(services.api.recordings.deleteFile).toHaveBeenCalledWith(TEST_UID, saved.fileId);
  });

  test("on another device after the upload removes the local file", async () => {
    const { services, recording, uploads, recordAndSave } = await createTestJournal();
    await recordAndSave();
    await runAndSettle(uploads[0].resolve);
    expect(recording.files.paths.size).toBe(1);

    await runAndSettle(() => services.server.recordings.emit([]));

    expect(recording.files.paths.size).toBe(0);
  });
});
