import { hasEligibleType, toggleSparkType } from "@/domain/spark/sparkPreferences";
import { SPARK_TYPES } from "@/types/settings";

test("excluding a type removes it from the interests", () => {
  const preferences = toggleSparkType(
    { sparkInterests: ["warmup", "theory"], excludedSparkTypes: [] },
    "excludedSparkTypes",
    "theory",
  );

  expect(preferences).toEqual({ sparkInterests: ["warmup"], excludedSparkTypes: ["theory"] });
});

test("toggling a selected interest removes it", () => {
  const preferences = toggleSparkType(
    { sparkInterests: ["warmup"], excludedSparkTypes: [] },
    "sparkInterests",
    "warmup",
  );

  expect(preferences.sparkInterests).toEqual([]);
});

test("hasEligibleType is false when every type is excluded", () => {
  expect(hasEligibleType({ sparkInterests: [], excludedSparkTypes: [...SPARK_TYPES] })).toBe(false);
});
