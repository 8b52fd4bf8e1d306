import { useRouter } from "expo-router";
import { useStore } from "zustand";

import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { countUsedSwaps } from "@/domain/spark/sparkSchedule";
import { useAction } from "@/hooks/useAction";
import { useIsOnline } from "@/hooks/useConnection";
import { MAX_SWAPS_PER_DAY, type Spark } from "@/types/spark";
import { EMPTY_TIMER_SETUP } from "@/types/timer";

export function useSparkActions(spark: Spark) {
  const { connection, spark: sparkStore, timer } = useStores();
  const router = useRouter();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const usedSwapCount = useStore(connection, ({ account }) =>
    account ? countUsedSwaps(account, spark.date) : 0,
  );

  async function clearPrefill(): Promise<void> {
    if (timer.getState().setup.sparkId === spark.date) await timer.prefillSetup(EMPTY_TIMER_SETUP);
  }

  const swap = useAction(sparkStore.swapSpark, { onSuccess: clearPrefill });
  const dismissal = useAction(() => sparkStore.setStatus(spark, "dismissed"), { onSuccess: clearPrefill });
  const restoration = useAction(() => sparkStore.setStatus(spark, "offered"));
  const acceptance = useAction(async () => {
    await sparkStore.setStatus(spark, "accepted");
    const { date, pieceId, title, minutes } = spark;
    const isPrefilled = await timer.prefillSetup({ sparkId: date, pieceId, goal: title, targetMin: minutes });
    if (isPrefilled) router.navigate("/practice");
    else showToast("Your Spark will be here after this session.");
  });

  return {
    isOnline,
    remainingSwapCount: MAX_SWAPS_PER_DAY - usedSwapCount,
    isSwapping: swap.isPending,
    swapSpark: () => swap.mutate(),
    acceptSpark: () => acceptance.mutate(),
    dismissSpark: () => dismissal.mutate(),
    restoreSpark: () => restoration.mutate(),
  };
}

export type SparkActions = ReturnType<typeof useSparkActions>;
