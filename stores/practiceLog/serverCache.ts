import { z } from "zod";

import { addDaysToDate, toLocalDate } from "@/domain/calendar";
import { applyWrites } from "@/domain/overlay";
import { createTotalsArchive } from "@/domain/practiceTotals";
import type { PersistedStore } from "@/stores/persistedStore";
import type { UserScope } from "@/stores/userScope";
import { localDateSchema, type Unsubscribe } from "@/types/common";
import type { Observer } from "@/types/observer";
import type { PendingWrite } from "@/types/pendingWrite";
import { pieceSchema, pieceStatsSchema } from "@/types/piece";
import { profileSchema } from "@/types/profile";
import { recordingSchema } from "@/types/recording";
import { sessionSchema } from "@/types/session";
import { settingsSchema } from "@/types/settings";
import { totalsArchiveSchema } from "@/types/totalsArchive";
import { userStatsSchema } from "@/types/userStats";
import { logRejection } from "@/utils/logRejection";

export const CACHED_DAY_COUNT = 90;
export const CACHED_RECORDING_COUNT = 200;

/** Every session from `startDate` on. `startDate` is null until the first server snapshot. */
const sessionWindowSchema = z.object({
  startDate: localDateSchema.nullable(),
  sessions: z.array(sessionSchema),
});

/** `isLoaded` tells a user who has no profile from one whose profile has not arrived. */
const profileEntrySchema = z.object({ isLoaded: z.boolean(), profile: profileSchema.nullable() });

/** The last known server state of the user's own data. Listeners keep it current, and it opens offline. */
export async function createServerCache({ services, uid, loadStore, keepSubscribed }: UserScope) {
  const [profileEntry, settings, stats, dailyTotals, sessionWindow, pieces, pieceStats, recordings] =
    await Promise.all([
      loadStore("cache/profile", profileEntrySchema, { isLoaded: false, profile: null }),
      loadStore("cache/settings", settingsSchema.nullable(), null),
      loadStore("cache/stats", userStatsSchema.nullable(), null),
      loadStore("cache/dailyTotals", totalsArchiveSchema.nullable(), null),
      loadStore("cache/sessions", sessionWindowSchema, { startDate: null, sessions: [] }),
      loadStore("cache/pieces", z.array(pieceSchema), []),
      loadStore("cache/pieceStats", z.array(pieceStatsSchema), []),
      loadStore("cache/recordings", z.array(recordingSchema), []),
    ]);

  function mirrorToStore<State, Value extends State>(
    store: PersistedStore<State>,
    subscribe: (uid: string, observer: Observer<Value>) => Unsubscribe,
  ): void {
    keepSubscribed<Value>((observer) => subscribe(uid, observer), {
      onValue: (state) =>
        logRejection(
          store.update(() => state),
          "caching a snapshot",
        ),
    });
  }

  const api = services.api.userData;
  const startDate = addDaysToDate(toLocalDate(services.clock.getNow(), "UTC"), -CACHED_DAY_COUNT);
  mirrorToStore(settings, api.subscribeToSettings);
  mirrorToStore(stats, api.subscribeToStats);
  mirrorToStore(dailyTotals, (uid, observer) =>
    api.subscribeToDailyTotals(uid, {
      ...observer,
      onValue: (secondsByDate) => observer.onValue(createTotalsArchive(secondsByDate, startDate)),
    }),
  );
  mirrorToStore(pieces, api.subscribeToPieces);
  mirrorToStore(pieceStats, api.subscribeToPieceStats);
  mirrorToStore(recordings, (uid, observer) =>
    api.subscribeToRecordings(uid, CACHED_RECORDING_COUNT, observer),
  );
  mirrorToStore(profileEntry, (uid, observer) =>
    api.subscribeToProfile(uid, {
      ...observer,
      onValue: (profile) => observer.onValue({ isLoaded: true, profile }),
    }),
  );
  mirrorToStore(sessionWindow, (uid, observer) =>
    api.subscribeToSessions(uid, startDate, {
      ...observer,
      onValue: (sessions) => observer.onValue({ startDate, sessions }),
    }),
  );

  function applyAcknowledgedWrite(write: PendingWrite): Promise<void> {
    switch (write.collection) {
      case "sessions":
        return sessionWindow.update((state) => ({
          ...state,
          sessions: applyWrites(state.sessions, [write]),
        }));
      case "pieces":
        return pieces.update((records) => applyWrites(records, [write]));
      case "recordings":
        return recordings.update((records) => applyWrites(records, [write]));
      case "settings":
        return settings.update(() => write.record);
    }
  }

  return {
    profileEntry,
    settings,
    stats,
    dailyTotals,
    sessionWindow,
    pieces,
    pieceStats,
    recordings,
    applyAcknowledgedWrite,
  };
}

export type ServerCache = Awaited<ReturnType<typeof createServerCache>>;
