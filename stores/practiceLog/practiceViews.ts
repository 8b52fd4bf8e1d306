import { applyWrites } from "@/domain/overlay";
import { addPieceTotals } from "@/domain/pieceTotals";
import { sumSecondsByDate } from "@/domain/practiceSummary";
import { createTotalsArchive, extendTotalsArchive, type PracticeTotals } from "@/domain/practiceTotals";
import { resolveTimeZone } from "@/domain/timeZones";
import type { Settings } from "@/types/settings";
import { EMPTY_USER_STATS } from "@/types/userStats";

import { createDerivedStore } from "@/stores/readonlyStore";
import type { ServerCache } from "./serverCache";
import type { SyncQueue } from "./syncQueue";

/** Precedes every session's date. */
const EPOCH_DATE = "1970-01-01";

export type LoadStatus = "loading" | "needsOnboarding" | "ready";

/** Another phone may have stored a `timeZone` that this phone's Intl rejects, and every date would then throw. */
function resolveSettingsTimeZone(settings: Settings): Settings {
  const timeZone = resolveTimeZone(settings.timeZone) ?? "UTC";
  return timeZone === settings.timeZone ? settings : { ...settings, timeZone };
}

/** What screens show: the cached server state overlaid with the sync queue. Each view is a store. */
export function createPracticeViews(cache: ServerCache, syncQueue: SyncQueue) {
  function getPendingWrites() {
    return syncQueue.getState().pendingWrites;
  }

  const profile = createDerivedStore([cache.profileEntry], () => cache.profileEntry.getState().profile);

  const stats = createDerivedStore([cache.stats], () => cache.stats.getState() ?? EMPTY_USER_STATS);

  const settings = createDerivedStore([cache.settings, syncQueue], () => {
    const storedSettings =
      getPendingWrites().find((write) => write.collection === "settings")?.record ??
      cache.settings.getState();
    return storedSettings && resolveSettingsTimeZone(storedSettings);
  });

  // On a new day the two caches move their start date one after the other, so the later of the two applies.
  const earlierTotals = createDerivedStore([cache.dailyTotals, cache.sessionWindow], () => {
    const startDate = cache.sessionWindow.getState().startDate ?? EPOCH_DATE;
    return extendTotalsArchive(cache.dailyTotals.getState() ?? createTotalsArchive({}, startDate), startDate);
  });

  const recentStartDate = createDerivedStore([earlierTotals], () => earlierTotals.getState().endDate);

  const sessions = createDerivedStore([cache.sessionWindow, recentStartDate, syncQueue], () =>
    applyWrites(
      cache.sessionWindow.getState().sessions,
      getPendingWrites().filter((write) => write.collection === "sessions"),
    )
      .filter((session) => session.localDate >= recentStartDate.getState())
      .sort((first, second) => second.startedAt - first.startedAt),
  );

  const pieces = createDerivedStore([cache.pieces, cache.pieceStats, sessions, syncQueue], () =>
    addPieceTotals(
      applyWrites(
        cache.pieces.getState(),
        getPendingWrites().filter((write) => write.collection === "pieces"),
      ),
      cache.pieceStats.getState(),
      sessions.getState(),
    ),
  );

  const recordings = createDerivedStore([cache.recordings, syncQueue], () =>
    [
      ...applyWrites(
        cache.recordings.getState(),
        getPendingWrites().filter((write) => write.collection === "recordings"),
      ),
    ].sort((first, second) => second.createdAt - first.createdAt),
  );

  const totals = createDerivedStore<PracticeTotals>([sessions, earlierTotals], () => ({
    earlier: earlierTotals.getState(),
    recentSecondsByDate: sumSecondsByDate(sessions.getState()),
  }));

  const loadStatus = createDerivedStore<LoadStatus>(
    [cache.profileEntry, settings, cache.dailyTotals, cache.sessionWindow],
    () => {
      if (!cache.profileEntry.getState().isLoaded) return "loading";
      if (profile.getState() === null) return "needsOnboarding";
      const requiredValues = [
        settings.getState(),
        cache.dailyTotals.getState(),
        cache.sessionWindow.getState().startDate,
      ];
      return requiredValues.includes(null) ? "loading" : "ready";
    },
  );

  return {
    loadStatus,
    /** Null until `loadStatus` is "ready". */
    profile,
    /** Null until `loadStatus` is "ready". */
    settings,
    /** The server's record of badges and community counts. */
    stats,
    /** The first date that `sessions` covers. Older sessions are paged from the server. */
    recentStartDate,
    /** The newest first. */
    sessions,
    /** The most recently used first. */
    pieces,
    /** The newest first. */
    recordings,
    totals,
  };
}
