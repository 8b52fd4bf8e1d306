import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { hasEligibleType, type SparkPreferences, toggleSparkType } from "@/domain/spark/sparkPreferences";
import { useAction } from "@/hooks/useAction";
import { useSettings } from "@/hooks/usePracticeLog";
import type { SparkType } from "@/types/settings";

export function useSparkPreferences() {
  const preferences: SparkPreferences = useSettings();
  const { mutate: updateSettings } = useAction(useStores().practiceLog.updateSettings);
  const showToast = useToast();

  function toggleType(listName: keyof SparkPreferences, type: SparkType): void {
    const nextPreferences = toggleSparkType(preferences, listName, type);
    if (hasEligibleType(nextPreferences)) updateSettings(nextPreferences);
    else showToast("Keep at least one kind of Spark.");
  }

  return { preferences, toggleType };
}
