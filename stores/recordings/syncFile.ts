import type { StoreContext } from "@/stores/storeContext";
import type { LocalFile, Recording } from "@/types/recording";

import type { LocalFiles } from "./localFiles";
import type { RecordingEditor } from "./recordingEditor";

export interface UploadContext extends StoreContext {
  localFiles: LocalFiles;
  editor: RecordingEditor;
}

interface SyncOptions {
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

/** The latest version of a recording, or null once it has been deleted on any device. */
async function findRecording(
  { services, uid, practiceLog }: StoreContext,
  id: string,
): Promise<Recording | null> {
  const { pendingWrites, refusedWrites } = practiceLog.syncQueue.getState();
  const write = [...pendingWrites, ...refusedWrites]
    .filter((candidate) => candidate.collection === "recordings")
    .find((candidate) => candidate.id === id);
  if (write) return write.record;
  const cachedRecording = practiceLog.recordings.getState().find((recording) => recording.id === id);
  return cachedRecording ?? services.api.recordings.fetchRecording(uid, id);
}

/** Takes `file` to its next status: uploads a pending one, and removes any other. */
export async function syncFile(context: UploadContext, file: LocalFile, options: SyncOptions): Promise<void> {
  const { uid, localFiles, editor } = context;
  const { api, device } = context.services;

  // The trigger deletes the stored file too, but it can run before an upload in progress has finished.
  if (file.status === "deleted") await api.recordings.deleteFile(uid, file.id);
  if (file.status !== "pending") return localFiles.removeFile(file);

  const uri = await device.recording.files.findUri(uid, file.fileName);
  if (uri === null) return localFiles.removeFile(file);
  const content = await device.recording.files.readBlob(uri);
  try {
    await api.recordings.uploadFile(uid, file.id, { ...options, content, contentType: file.contentType });
  } finally {
    device.recording.files.releaseBlob(content);
  }

  const recording = await findRecording(context, file.id);
  if (recording === null || localFiles.findFile(file.id)?.status === "deleted") {
    return localFiles.markDeleted(file);
  }
  await editor.updateRecording(recording, { isUploaded: true });
  await localFiles.markUploaded(file);
}
