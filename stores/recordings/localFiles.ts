import { z } from "zod";

import type { StoreContext } from "@/stores/storeContext";
import { type LocalFile, localFileSchema } from "@/types/recording";

const localFilesStateSchema = z.object({
  /** The oldest first. */
  files: z.array(localFileSchema),
  allowsCellularVideo: z.boolean(),
});

/** The persisted index of the files that this phone recorded. */
export async function loadLocalFiles({ services, uid, loadStore }: StoreContext) {
  const { update, ...store } = await loadStore("uploads", localFilesStateSchema, {
    files: [],
    allowsCellularVideo: false,
  });

  function updateFiles(getNextFiles: (files: LocalFile[]) => LocalFile[]): Promise<void> {
    return update((state) => ({ ...state, files: getNextFiles(state.files) }));
  }

  /** "deleted" is final, so an upload that ends after the deletion cannot undo it. */
  function setStatus(id: string, status: LocalFile["status"]): Promise<void> {
    return updateFiles((files) =>
      files.map((file) => (file.id === id && file.status !== "deleted" ? { ...file, status } : file)),
    );
  }

  const deleteContent = (file: LocalFile) => services.device.recording.files.deleteFile(uid, file.fileName);

  return {
    ...store,
    findFile: (id: string) => store.getState().files.find((file) => file.id === id) ?? null,
    addFile: (file: LocalFile) => updateFiles((files) => [...files.filter(({ id }) => id !== file.id), file]),
    markUploaded: (file: LocalFile) => setStatus(file.id, "uploaded"),

    /** Frees the disk space at once, and leaves the entry for the upload queue to delete the server's copy. */
    async markDeleted(file: LocalFile): Promise<void> {
      await deleteContent(file);
      await setStatus(file.id, "deleted");
    },

    async removeFile(file: LocalFile): Promise<void> {
      await deleteContent(file);
      await updateFiles((files) => files.filter(({ id }) => id !== file.id));
    },

    setAllowsCellularVideo: (allowsCellularVideo: boolean) =>
      update((state) => ({ ...state, allowsCellularVideo })),
  };
}

export type LocalFiles = Awaited<ReturnType<typeof loadLocalFiles>>;
