import { getDefaultTitle, RESERVED_BYTES } from "@/domain/recordings";
import type { StoreContext } from "@/stores/storeContext";
import { AppError } from "@/types/appError";
import type { Recording, RecordingLinks } from "@/types/recording";

import { assertFreeSpace, type CaptureOptions, captureTake, type Take } from "./captureTake";
import { loadLocalFiles } from "./localFiles";
import { createPlaybackStore } from "./playbackStore";
import { createRecordingEditor } from "./recordingEditor";
import { createUploadQueue } from "./uploadQueue";

/** The files of the user's recordings. Their documents are in `practiceLog.recordings`. */
export async function createRecordingStore(context: StoreContext) {
  const { services, uid, connection, practiceLog } = context;
  const { api, device } = services;
  const localFiles = await loadLocalFiles(context);
  const editor = createRecordingEditor(context);

  /** Saving the same take again, after a failure, creates no second recording. */
  async function saveTake(take: Take, links: RecordingLinks): Promise<Recording> {
    const { id, kind, file, durationSec, levels, createdAt } = take;
    const fileName = `${id}.${file.extension}`;
    const title = getDefaultTitle(practiceLog.recordings.getState(), links.pieceId);
    const recording = {
      ...links,
      id,
      kind,
      fileId: id,
      durationSec,
      title,
      createdAt,
      levels,
      isUploaded: false,
    };
    try {
      await device.recording.files.importFile(uid, fileName, file.uri);
      await practiceLog.saveRecording(recording);
      await localFiles.addFile({ id, kind, fileName, contentType: file.contentType, status: "pending" });
    } catch (error) {
      assertFreeSpace(services, RESERVED_BYTES, error);
      throw error;
    }
    return recording;
  }

  async function deleteRecording(recording: Recording): Promise<void> {
    // The file goes first, so that a deletion also works on a full disk.
    const file = localFiles.findFile(recording.fileId);
    if (file) await localFiles.markDeleted(file);
    await editor.deleteDocument(recording.id);
  }

  /** The file on this phone if there is one, and otherwise the server's copy. */
  async function resolveUrl({ fileId }: Recording): Promise<string> {
    const file = localFiles.findFile(fileId);
    const uri = file && (await device.recording.files.findUri(uid, file.fileName));
    if (uri !== null) return uri;
    if (!connection.getState().isOnline) throw new AppError("offline", `fileId ${fileId} has no local file`);
    return api.recordings.fetchFileUrl(uid, fileId);
  }

  return {
    localFiles,
    uploads: createUploadQueue({ ...context, localFiles, editor }),
    playback: createPlaybackStore(context),
    edits: editor.edits,
    captureTake: (options: CaptureOptions) => captureTake(services, options),
    saveTake,
    updateRecording: editor.updateRecording,
    deleteRecording,
    resolveUrl,
    countPendingUploads: () =>
      localFiles.getState().files.filter(({ status }) => status === "pending").length,
  };
}
