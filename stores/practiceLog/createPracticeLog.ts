import type { ConnectionState } from "@/stores/connectionStore";
import type { ReadonlyStore } from "@/stores/readonlyStore";
import type { UserScope } from "@/stores/userScope";
import { type Piece, pieceInputSchema } from "@/types/piece";
import { type Recording, recordingSchema } from "@/types/recording";
import { type Session, sessionInputSchema } from "@/types/session";
import { type Settings, settingsSchema } from "@/types/settings";
import { createSerialExecutor } from "@/utils/serialExecutor";

import { createPracticeViews } from "./practiceViews";
import { createServerCache } from "./serverCache";
import { createSyncQueue } from "./syncQueue";

/**
 * The user's own data, usable offline. Each save validates its record and resolves once it is on disk; the
 * sync queue then delivers it. Saving an existing id replaces that record.
 */
export async function createPracticeLog(scope: UserScope, connection: ReadonlyStore<ConnectionState>) {
  const cache = await createServerCache(scope);
  const syncQueue = await createSyncQueue(scope, connection, cache.applyAcknowledgedWrite);
  const views = createPracticeViews(cache, syncQueue);
  const { enqueueWrite } = syncQueue;
  const runSerially = createSerialExecutor();

  return {
    ...views,
    syncQueue,

    saveSession: async (session: Session) =>
      enqueueWrite({ collection: "sessions", id: session.id, record: sessionInputSchema.parse(session) }),

    savePiece: async (piece: Piece) =>
      enqueueWrite({ collection: "pieces", id: piece.id, record: pieceInputSchema.parse(piece) }),

    saveRecording: async (recording: Recording) =>
      enqueueWrite({ collection: "recordings", id: recording.id, record: recordingSchema.parse(recording) }),

    deleteRecord: (collection: "sessions" | "pieces" | "recordings", id: string) =>
      enqueueWrite({ collection, id, record: null }),

    /** Each update builds on the previous one, so two quick changes both apply. */
    updateSettings: (changes: Partial<Settings>) =>
      runSerially(() =>
        enqueueWrite({
          collection: "settings",
          id: scope.uid,
          record: settingsSchema.parse({ ...views.settings.getState(), ...changes }),
        }),
      ),
  };
}

export type PracticeLog = Awaited<ReturnType<typeof createPracticeLog>>;
