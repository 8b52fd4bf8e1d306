import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { useTimerSetup } from "@/hooks/timer/useTimer";
import { findSparkEntry } from "@/stores/spark/createSparkStore";
import type { Spark } from "@/types/spark";

/** The accepted Spark that the timer's setup or run belongs to, if any. */
export function useTimerSpark(): Spark | null {
  const { sparkId } = useTimerSetup();
  const spark = useStore(useStores().spark, (entries) =>
    sparkId === null ? null : findSparkEntry(entries, sparkId)?.spark,
  );
  return spark?.status === "accepted" ? spark : null;
}
