import { createStore } from "zustand/vanilla";

import type { StoreContext } from "@/stores/storeContext";
import { type Recording, recordingTitleSchema } from "@/types/recording";
import { createSerialExecutor } from "@/utils/serialExecutor";

export type RecordingChanges = Partial<Pick<Recording, "title" | "pieceId" | "sessionId" | "isUploaded">>;
type RecordingEdit = { id: string; record: Recording | null };

/** Changes documents one at a time, so that a rename and the end of an upload cannot overwrite each other. */
export function createRecordingEditor({ practiceLog }: StoreContext) {
  const { setState, ...edits } = createStore<RecordingEdit[]>(() => []);
  const runSerially = createSerialExecutor();

  const addEdit = (edit: RecordingEdit) => setState((earlierEdits) => [...earlierEdits, edit], true);

  return {
    /** The changes since sign-in, the oldest first. No listener reports them for recordings older than the cache. */
    edits,

    updateRecording: (recording: Recording, changes: RecordingChanges) =>
      runSerially(async () => {
        const current = practiceLog.recordings.getState().find(({ id }) => id === recording.id) ?? recording;
        const record = { ...current, ...changes };
        record.title = recordingTitleSchema.parse(record.title);
        await practiceLog.saveRecording(record);
        addEdit({ id: recording.id, record });
      }),

    deleteDocument: (id: string) =>
      runSerially(async () => {
        await practiceLog.deleteRecord("recordings", id);
        addEdit({ id, record: null });
      }),
  };
}

export type RecordingEditor = ReturnType<typeof createRecordingEditor>;
