import { Directory, File, Paths } from "expo-file-system";

import { readFileBlob } from "@/device/readFileBlob";

/** The recordings on this phone, in one directory for each user. */
export interface RecordingFiles {
  getFreeBytes(): number;
  /** Moves a captured file into the user's directory. Repeating the call has no effect. */
  importFile(uid: string, fileName: string, capturedUri: string): Promise<void>;
  discardCapturedFile(capturedUri: string): Promise<void>;
  /** Null for a file that does not exist. */
  findUri(uid: string, fileName: string): Promise<string | null>;
  readBlob(uri: string): Promise<Blob>;
  /** Closes a Blob from `readBlob`. If an upload has sliced it, its memory stays until the next garbage collection. */
  releaseBlob(blob: Blob): void;
  deleteFile(uid: string, fileName: string): Promise<void>;
  deleteUserFiles(uid: string): Promise<void>;
}

function getDirectory(uid: string): Directory {
  return new Directory(Paths.document, "recordings", uid);
}

async function deleteEntry(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export const recordingFiles: RecordingFiles = {
  getFreeBytes: () => Paths.availableDiskSpace,

  async importFile(uid, fileName, capturedUri) {
    const directory = getDirectory(uid);
    directory.create({ intermediates: true, idempotent: true });
    const destination = new File(directory, fileName);
    if (!destination.exists) await new File(capturedUri).move(destination);
  },

  async findUri(uid, fileName) {
    const file = new File(getDirectory(uid), fileName);
    return file.exists ? file.uri : null;
  },

  // Only React Native's Blob has this method.
  releaseBlob(blob) {
    if ("close" in blob && typeof blob.close === "function") blob.close();
  },

  readBlob: readFileBlob,
  discardCapturedFile: (capturedUri) => deleteEntry(new File(capturedUri)),
  deleteFile: (uid, fileName) => deleteEntry(new File(getDirectory(uid), fileName)),
  deleteUserFiles: (uid) => deleteEntry(getDirectory(uid)),
};
