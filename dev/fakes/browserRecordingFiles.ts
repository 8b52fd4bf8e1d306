import type { RecordingFiles } from "@/device/recording/recordingFiles";

const openCache = (uid: string) => caches.open(`recordings/${uid}`);

/** Keeps the files in Cache Storage, so that they survive a reload as they survive a restart of the app. */
export const browserRecordingFiles: RecordingFiles = {
  getFreeBytes: () => Infinity,

  async importFile(uid, fileName, capturedUri) {
    const content = await (await fetch(capturedUri)).blob();
    await (await openCache(uid)).put(`/${fileName}`, new Response(content));
  },

  async findUri(uid, fileName) {
    const response = await (await openCache(uid)).match(`/${fileName}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  readBlob: async (uri) => (await fetch(uri)).blob(),
  releaseBlob: () => undefined,
  discardCapturedFile: async (capturedUri) => URL.revokeObjectURL(capturedUri),
  deleteFile: async (uid, fileName) => void (await (await openCache(uid)).delete(`/${fileName}`)),
  deleteUserFiles: async (uid) => void (await caches.delete(`recordings/${uid}`)),
};
