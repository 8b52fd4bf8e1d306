import { admin, createTestUser, readDocument, seedFile, waitForAssertion } from "@/__tests__/support/backend";
import { createRecording } from "@/__tests__/support/recordings/createRecording";
import { reconcileRecordingFile } from "@/functions/recordingFiles/reconcileRecordingFile";
import { getRecordingFilePath, type Recording } from "@/types/recording";

async function createOwner() {
  const { uid, api } = await createTestUser();
  const recording = createRecording();
  const filePath = getRecordingFilePath(uid, recording.fileId);
  const saveRecording = (record: Recording | null, id = record?.id ?? recording.id) =>
    api.userData.commitWrite(uid, { collection: "recordings", id, record });
  await Promise.all([saveRecording(recording), seedFile(filePath, "samples", "audio/mp4")]);
  const hasFile = async () => (await admin.bucket.file(filePath).exists())[0];
  return { uid, api, recording, saveRecording, hasFile };
}

test("deleting a recording deletes its stored file", async () => {
  const { saveRecording, hasFile } = await createOwner();

  await saveRecording(null);

  await waitForAssertion(async () => expect(await hasFile()).toBe(false));
});

test("a late deletion event keeps the file of a recording that exists", async () => {
  const { uid, recording, hasFile } = await createOwner();

  await reconcileRecordingFile(admin, uid, { before: recording, after: null });

  expect(await hasFile()).toBe(true);
});

test("deleting a recording that was never uploaded succeeds", async () => {
  const change = { before: createRecording({ isUploaded: false }), after: null };

  await expect(reconcileRecordingFile(admin, "nobody", change)).resolves.toBeUndefined();
});

test("a rename from a phone that had not seen the upload keeps the recording uploaded", async () => {
  const { uid, recording, saveRecording } = await createOwner();

  await saveRecording({ ...recording, title: "Coda", isUploaded: false });

  await waitForAssertion(async () =>
    expect(await readDocument(`users/${uid}/recordings/${recording.id}`)).toMatchObject({
      title: "Coda",
      isUploaded: true,
    }),
  );
});

test("deleteFile succeeds for a file that does not exist", async () => {
  const { uid, api } = await createTestUser();

  await expect(api.recordings.deleteFile(uid, "absent")).resolves.toBeUndefined();
});

test("fetchRecordingPage continues between recordings of the same instant", async () => {
  const { uid, api, saveRecording } = await createOwner();
  await Promise.all(["a", "b", "c"].map((id) => saveRecording(createRecording({ id, createdAt: 5 }))));

  const page = await api.recordings.fetchRecordingPage(uid, { createdAt: 5, id: "c" });

  expect(page.map(({ id }) => id)).toEqual(["b", "a"]);
});

test("fetchFirstRecording finds the oldest recording of the piece", async () => {
  const { uid, api, saveRecording } = await createOwner();
  await saveRecording(createRecording({ id: "other", pieceId: "ravel", createdAt: 1 }));
  await saveRecording(createRecording({ id: "first", pieceId: "bach", createdAt: 2 }));
  await saveRecording(createRecording({ id: "latest", pieceId: "bach", createdAt: 3 }));

  expect(await api.recordings.fetchFirstRecording(uid, "bach")).toMatchObject({ id: "first" });
});
