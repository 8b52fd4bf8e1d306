import { act, fireEvent, screen } from "expo-router/testing-library";

import { createSettings, flushPromises } from "@/__tests__/support/app";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { SparkSettingsScreen } from "@/components/settings/SparkSettingsScreen";
import { SPARK_TYPES } from "@/types/settings";

test("excluding the last eligible type is refused", async () => {
  const excludedSparkTypes = SPARK_TYPES.filter((type) => type !== "theory");
  const { stores } = await renderScreen(<SparkSettingsScreen />, {
    server: { settings: createSettings({ excludedSparkTypes }) },
  });

  fireEvent.press(screen.getByRole("checkbox", { name: "Never suggest theory" }));
  await act(flushPromises);

  expect(screen.getByText("Keep at least one kind of Spark.")).toBeOnTheScreen();
  expect(stores.practiceLog.settings.getState().excludedSparkTypes).toEqual(excludedSparkTypes);
});
