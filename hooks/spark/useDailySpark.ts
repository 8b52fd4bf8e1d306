import { useCallback, useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { generateSpark } from "@/domain/spark/generateSpark";
import { useOwnProfile, usePieces, useSettings } from "@/hooks/usePracticeLog";
import { useSubscription } from "@/hooks/useSubscription";
import { useToday } from "@/hooks/useToday";
import { findSparkEntry } from "@/stores/spark/createSparkStore";
import type { Observer } from "@/types/observer";
import type { Spark } from "@/types/spark";
import { logRejection } from "@/utils/logRejection";

/** Today's Spark. Until the server has answered, and offline, the phone generates it, so it is never absent. */
export function useDailySpark(): Spark {
  const { api } = useServices();
  const { uid, spark: sparkStore } = useStores();
  const date = useToday();
  const profile = useOwnProfile();
  const preferences = useSettings();
  const pieces = usePieces();

  const storedSpark = useStore(sparkStore, (entries) => findSparkEntry(entries, date)?.spark);
  const spark = useMemo(
    () =>
      storedSpark ??
      generateSpark({ date, profile, preferences, swapNumber: 0, replacedTitle: null }, pieces),
    [storedSpark, date, profile, preferences, pieces],
  );
  const { data: serverSpark } = useSubscription(
    useCallback(
      (observer: Observer<Spark | null>) => api.sparks.subscribeToSpark(uid, date, observer),
      [api, uid, date],
    ),
  );

  useEffect(() => {
    if (serverSpark) logRejection(sparkStore.applyServerSpark(serverSpark), "applyServerSpark");
  }, [sparkStore, serverSpark]);

  useEffect(() => {
    if (serverSpark === null) logRejection(sparkStore.addGeneratedSpark(spark), "addGeneratedSpark");
  }, [sparkStore, serverSpark, spark]);

  return spark;
}
