import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";
import type { Recording, UploadStatus } from "@/types/recording";

export function useUploadStatus({ fileId, isUploaded }: Recording): UploadStatus {
  return useStore(useStores().recordings.uploads, ({ statusesByFileId }) =>
    isUploaded ? "uploaded" : (statusesByFileId.get(fileId) ?? "unavailable"),
  );
}

/** Of the file that is being uploaded, from 0 to 1. */
export function useUploadProgress(): number {
  return useStore(useStores().recordings.uploads, ({ progress }) => progress);
}

export function useHasUpload(status: UploadStatus): boolean {
  return useStore(useStores().recordings.uploads, ({ statusesByFileId }) =>
    [...statusesByFileId.values()].includes(status),
  );
}

export function useCellularVideo() {
  const { localFiles } = useStores().recordings;
  return {
    isAllowed: useStore(localFiles, (state) => state.allowsCellularVideo),
    setIsAllowed: useAction(localFiles.setAllowsCellularVideo).mutate,
  };
}
