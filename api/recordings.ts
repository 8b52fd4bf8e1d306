import { collection, doc, documentId, limit, orderBy, query, startAfter, where } from "firebase/firestore";
import { deleteObject, getDownloadURL, ref, uploadBytesResumable } from "firebase/storage";

import { getErrorReason } from "@/types/appError";
import {
  getRecordingFilePath,
  type Recording,
  RECORDING_PAGE_SIZE,
  recordingSchema,
} from "@/types/recording";

import { fetchDocument, fetchDocuments } from "./documents";
import { awaitRequest, toAppError } from "./errors";
import type { FirebaseClients } from "./firebaseClients";

interface FileUpload {
  content: Blob;
  contentType: string;
  /** Cancels the upload, which then rejects. */
  signal: AbortSignal;
  /** Receives the fraction that has been sent, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Changes to a recording's document go through the sync queue, not through this module. */
export function createRecordingsApi({ firestore, storage }: FirebaseClients) {
  const getCollection = (uid: string) => collection(firestore, "users", uid, "recordings");
  const getFileReference = (uid: string, fileId: string) => ref(storage, getRecordingFilePath(uid, fileId));

  return {
    fetchRecording: (uid: string, id: string): Promise<Recording | null> =>
      fetchDocument(doc(getCollection(uid), id), recordingSchema),

    /** The recordings before `cursor`, the newest first. A page shorter than RECORDING_PAGE_SIZE is the last. */
    fetchRecordingPage: (uid: string, cursor: Pick<Recording, "createdAt" | "id">): Promise<Recording[]> =>
      fetchDocuments(
        query(
          getCollection(uid),
          orderBy("createdAt", "desc"),
          orderBy(documentId(), "desc"),
          startAfter(cursor.createdAt, cursor.id),
          limit(RECORDING_PAGE_SIZE),
        ),
        recordingSchema,
      ),

    async fetchFirstRecording(uid: string, pieceId: string): Promise<Recording | null> {
      const recordings = await fetchDocuments(
        query(getCollection(uid), where("pieceId", "==", pieceId), orderBy("createdAt"), limit(1)),
        recordingSchema,
      );
      return recordings[0] ?? null;
    },

    fetchFileUrl: (uid: string, fileId: string): Promise<string> =>
      awaitRequest(getDownloadURL(getFileReference(uid, fileId))),

    /** It has no timeout of its own: the SDK retries a lost connection for 10 minutes and then rejects. */
    async uploadFile(uid: string, fileId: string, upload: FileUpload): Promise<void> {
      const { content, contentType, signal, onProgress } = upload;
      const task = uploadBytesResumable(getFileReference(uid, fileId), content, { contentType });
      task.on("state_changed", ({ bytesTransferred, totalBytes }) =>
        onProgress(bytesTransferred / totalBytes),
      );
      signal.addEventListener("abort", () => task.cancel());
      if (signal.aborted) task.cancel();
      try {
        await task;
      } catch (error) {
        throw toAppError(error);
      }
    },

    /** Also succeeds when the file does not exist. */
    async deleteFile(uid: string, fileId: string): Promise<void> {
      try {
        await awaitRequest(deleteObject(getFileReference(uid, fileId)));
      } catch (error) {
        if (getErrorReason(error) !== "notFound") throw error;
      }
    },
  };
}
