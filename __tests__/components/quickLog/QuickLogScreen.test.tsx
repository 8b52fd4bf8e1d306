import { fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { QuickLogScreen } from "@/components/quickLog/QuickLogScreen";

test("it saves a manual session on the chosen date", async () => {
  const { stores } = await renderScreen(<QuickLogScreen />);
  await pressControl("radio", "Yesterday");
  await pressControl("radio", "45 minutes");

  await pressControl("button", "Save session");

  expect(stores.practiceLog.sessions.getState()).toMatchObject([
    { localDate: "2027-03-09", durationSec: 2700, source: "manual", note: null },
  ]);
});

test("a double tap saves one session", async () => {
  const { stores } = await renderScreen(<QuickLogScreen />);
  await pressControl("radio", "20 minutes");

  fireEvent.press(screen.getByRole("button", { name: "Save session" }));
  await pressControl("button", "Save session");

  expect(stores.practiceLog.sessions.getState()).toHaveLength(1);
});

test("offline, it announces a new badge", async () => {
  await renderScreen(<QuickLogScreen />, { isOnline: false });
  await pressControl("radio", "20 minutes");

  await pressControl("button", "Save session");

  expect(screen.getByText("20 minutes, saved. New badge: First session")).toBeOnTheScreen();
});

test("more than 600 minutes shows an error beside the field", async () => {
  await renderScreen(<QuickLogScreen />);
  fireEvent.changeText(screen.getByLabelText("Minutes"), "601");

  await pressControl("button", "Save session");

  expect(screen.getByText(/from 1 to 600/)).toBeOnTheScreen();
});

test("a failed save is shown and keeps the input", async () => {
  const { services } = await renderScreen(<QuickLogScreen />);
  fireEvent.changeText(screen.getByLabelText("Minutes"), "25");
  services.device.storage.setItem.mockRejectedValueOnce(new Error("storage failed"));

  await pressControl("button", "Save session");

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("25");
});
