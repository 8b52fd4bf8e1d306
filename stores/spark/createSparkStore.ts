import { z } from "zod";

import type { StoreContext } from "@/stores/storeContext";
import type { LocalDate } from "@/types/common";
import { type Spark, sparkSchema, type SparkStatus } from "@/types/spark";
import { logRejection } from "@/utils/logRejection";
import { createSerialExecutor } from "@/utils/serialExecutor";

/** A session that starts before midnight can still complete the previous date's Spark. */
const RETAINED_DATE_COUNT = 2;

const sparkEntrySchema = z.object({
  spark: sparkSchema,
  /** The server does not have this Spark, or its status, yet. */
  isPending: z.boolean(),
});
type SparkEntry = z.infer<typeof sparkEntrySchema>;

export function findSparkEntry(entries: SparkEntry[], date: LocalDate): SparkEntry | undefined {
  return entries.find(({ spark }) => spark.date === date);
}

function upsertEntry(entries: SparkEntry[], entry: SparkEntry): SparkEntry[] {
  const otherEntries = entries.filter(({ spark }) => spark.date !== entry.spark.date);
  return [entry, ...otherEntries].filter(({ isPending }, index) => isPending || index < RETAINED_DATE_COUNT);
}

/** The latest Sparks, usable offline. A change is written to disk first and then delivered to the server. */
export async function createSparkStore({
  services,
  uid,
  connection,
  practiceLog,
  loadStore,
  createRetryTimer,
  isDisposed,
  onDispose,
}: StoreContext) {
  const { sparks: sparksApi } = services.api;
  const store = await loadStore("cache/spark", z.array(sparkEntrySchema), []);
  // A status that reached the server after a swap would apply to the replacement, so requests run in order.
  const runSerially = createSerialExecutor();
  const retryTimer = createRetryTimer(() => void flushEntries());

  async function sendPendingEntries(): Promise<void> {
    for (const entry of store.getState().filter(({ isPending }) => isPending)) {
      if (isDisposed() || !connection.getState().isOnline) return;
      const spark = await sparksApi.saveSpark(uid, entry.spark);
      // A newer change may have replaced the entry during the request.
      await store.update((entries) =>
        entries.map((other) => (other === entry ? { spark, isPending: false } : other)),
      );
    }
  }

  async function flushEntries(): Promise<void> {
    try {
      await runSerially(sendPendingEntries);
      retryTimer.resetBackoff();
    } catch {
      // The entry is still pending, so the retry loses nothing.
      retryTimer.scheduleRetry();
    }
  }

  async function setStatus(spark: Spark, status: SparkStatus): Promise<void> {
    await store.update((entries) => upsertEntry(entries, { spark: { ...spark, status }, isPending: true }));
    void flushEntries();
  }

  function completeAcceptedSparks(): void {
    const sessions = practiceLog.sessions.getState();
    for (const { spark } of store.getState()) {
      if (spark.status === "accepted" && sessions.some(({ sparkId }) => sparkId === spark.date)) {
        logRejection(setStatus(spark, "done"), "completing a Spark");
      }
    }
  }

  onDispose(practiceLog.sessions.subscribe(completeAcceptedSparks));
  onDispose(connection.subscribe(() => void flushEntries()));
  completeAcceptedSparks();
  void flushEntries();

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    setStatus,

    /** A change that the server does not have yet outranks its Spark. */
    applyServerSpark: (spark: Spark) =>
      store.update((entries) =>
        findSparkEntry(entries, spark.date)?.isPending
          ? entries
          : upsertEntry(entries, { spark, isPending: false }),
      ),

    /** Stores and delivers the phone's own Spark, for a date on which the server has none. */
    async addGeneratedSpark(spark: Spark): Promise<void> {
      await store.update((entries) =>
        findSparkEntry(entries, spark.date) ? entries : upsertEntry(entries, { spark, isPending: true }),
      );
      void flushEntries();
    },

    swapSpark: () =>
      runSerially(async () => {
        const spark = await sparksApi.swapSpark();
        await store.update((entries) => upsertEntry(entries, { spark, isPending: false }));
      }),
  };
}
