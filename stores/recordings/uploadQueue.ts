import { createStore } from "zustand/vanilla";

import { getRetryDelayMs } from "@/domain/backoff";
import { createDerivedStore } from "@/stores/readonlyStore";
import type { LocalFile, UploadStatus } from "@/types/recording";

import { syncFile, type UploadContext } from "./syncFile";

interface QueueState {
  activeFileId: string | null;
  /** Of the active file, from 0 to 1. */
  progress: number;
  failureCounts: Record<string, number>;
}

/** Sends the local files to the server one at a time, with backoff. The SDK cannot resume after a restart. */
export function createUploadQueue(context: UploadContext) {
  const { connection, practiceLog, localFiles, isDisposed, onDispose } = context;
  const store = createStore<QueueState>(() => ({ activeFileId: null, progress: 0, failureCounts: {} }));
  let activeUpload: { file: LocalFile; controller: AbortController } | null = null;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const getFailureCount = (file: LocalFile) => store.getState().failureCounts[file.id] ?? 0;

  function isWaitingForWifi(file: LocalFile): boolean {
    const isAllowed = file.kind === "audio" || localFiles.getState().allowsCellularVideo;
    return file.status === "pending" && connection.getState().isCellular && !isAllowed;
  }

  /** An uploaded file stays for offline playback until its recording is deleted or leaves the cache. */
  function findNextFile(): LocalFile | undefined {
    const { isOnline, isAccountInactive } = connection.getState();
    if (!isOnline || isAccountInactive || isDisposed()) return undefined;
    const cachedIds = new Set(practiceLog.recordings.getState().map(({ id }) => id));
    // The fewest failures first, so that one file that keeps failing does not block the others.
    return localFiles
      .getState()
      .files.filter((file) =>
        file.status === "uploaded" ? !cachedIds.has(file.id) : !isWaitingForWifi(file),
      )
      .sort((first, second) => getFailureCount(first) - getFailureCount(second))[0];
  }

  function scheduleRetry(file: LocalFile, error: unknown): void {
    const failureCount = getFailureCount(file) + 1;
    console.warn(`syncing fileId ${file.id} failed, failureCount ${failureCount}`, error);
    store.setState(({ failureCounts }) => ({ failureCounts: { ...failureCounts, [file.id]: failureCount } }));
    retryTimeoutId = setTimeout(retryNow, getRetryDelayMs(failureCount));
  }

  async function processFile(file: LocalFile): Promise<void> {
    const controller = new AbortController();
    activeUpload = { file, controller };
    store.setState({ activeFileId: file.id, progress: 0 });
    try {
      await syncFile(context, file, {
        signal: controller.signal,
        onProgress: (progress) => store.setState({ progress }),
      });
    } catch (error) {
      if (!controller.signal.aborted) scheduleRetry(file, error);
    }
    activeUpload = null;
    store.setState({ activeFileId: null });
    advanceQueue();
  }

  function advanceQueue(): void {
    if (activeUpload !== null) {
      const { file, controller } = activeUpload;
      const isDeleted = file.status === "pending" && localFiles.findFile(file.id)?.status === "deleted";
      if (isDeleted || isWaitingForWifi(file)) controller.abort();
    } else if (retryTimeoutId === undefined) {
      const file = findNextFile();
      if (file) void processFile(file);
    }
  }

  function retryNow(): void {
    clearTimeout(retryTimeoutId);
    retryTimeoutId = undefined;
    advanceQueue();
  }

  function getStatus(file: LocalFile): UploadStatus {
    if (file.status === "uploaded") return "uploaded";
    if (isWaitingForWifi(file)) return "waitingForWifi";
    if (!connection.getState().isOnline) return "queued";
    if (store.getState().activeFileId === file.id) return "uploading";
    return getFailureCount(file) > 0 ? "retrying" : "queued";
  }

  const view = createDerivedStore([store, localFiles, connection], () => ({
    progress: store.getState().progress,
    statusesByFileId: new Map(localFiles.getState().files.map((file) => [file.id, getStatus(file)])),
  }));

  onDispose(connection.subscribe(retryNow));
  onDispose(localFiles.subscribe(advanceQueue));
  onDispose(practiceLog.recordings.subscribe(advanceQueue));
  onDispose(() => {
    clearTimeout(retryTimeoutId);
    activeUpload?.controller.abort();
  });
  advanceQueue();

  return { ...view, retryNow };
}
