import { type Settings, SPARK_TYPES, type SparkType } from "@/types/settings";

export type SparkPreferences = Pick<Settings, "sparkInterests" | "excludedSparkTypes">;

function listSelectedTypes({ sparkInterests, excludedSparkTypes }: SparkPreferences): SparkType[] {
  return SPARK_TYPES.filter(
    (type) =>
      (sparkInterests.length === 0 || sparkInterests.includes(type)) && !excludedSparkTypes.includes(type),
  );
}

export function hasEligibleType(preferences: SparkPreferences): boolean {
  return listSelectedTypes(preferences).length > 0;
}

/** Never empty: stored preferences that exclude every type are ignored. */
export function listEligibleTypes(preferences: SparkPreferences): SparkType[] {
  return hasEligibleType(preferences) ? listSelectedTypes(preferences) : [...SPARK_TYPES];
}

/** Adds or removes `type` in `listName`. A type is never both an interest and excluded. */
export function toggleSparkType(
  preferences: SparkPreferences,
  listName: keyof SparkPreferences,
  type: SparkType,
): SparkPreferences {
  const withoutType = {
    sparkInterests: preferences.sparkInterests.filter((other) => other !== type),
    excludedSparkTypes: preferences.excludedSparkTypes.filter((other) => other !== type),
  };
  if (preferences[listName].includes(type)) return withoutType;
  return { ...withoutType, [listName]: [...withoutType[listName], type] };
}
