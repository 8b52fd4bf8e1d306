import { act, screen } from "expo-router/testing-library";

import { createSession } from "@/__tests__/support/app";
import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { AccountDataScreen } from "@/components/settings/AccountDataScreen";
import { AppError } from "@/types/appError";

const rejectWithTimeout = () => Promise.reject(new AppError("timeout", "no response"));

test.each([
  ["Export sessions as CSV", "csv", "text/csv"],
  ["Export everything as JSON", "json", "application/json"],
])("%s shares that file", async (label, format, mimeType) => {
  const { services } = await renderScreen(<AccountDataScreen />, {
    api: { accountData: { fetchExport: async (requestedFormat) => `${requestedFormat} content` } },
  });

  await pressControl("button", label);

  expect(services.device.sharing.shareFile).toHaveBeenCalledWith({
    name: expect.stringMatching(new RegExp(`^sostenuto-.+\\.${format}$`)),
    mimeType,
    content: `${format} content`,
  });
});

test("a failed export is shown", async () => {
  await renderScreen(<AccountDataScreen />, { api: { accountData: { fetchExport: rejectWithTimeout } } });

  await pressControl("button", "Export sessions as CSV");

  expect(screen.getByText("That took too long. Try again.")).toBeOnTheScreen();
});

test("deletion waits for a running export", async () => {
  await renderScreen(<AccountDataScreen />);

  await pressControl("button", "Export everything as JSON");

  expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
});

test("unsynced changes are named as missing from an export", async () => {
  const { stores } = await renderScreen(<AccountDataScreen />, { isOnline: false });

  await act(() => stores.practiceLog.saveSession(createSession()));

  expect(screen.getByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
});

test.each(["Export sessions as CSV", "Delete my account"])("%s is disabled offline", async (name) => {
  await renderScreen(<AccountDataScreen />, { isOnline: false });

  expect(screen.getByRole("button", { name })).toBeDisabled();
});

test("declining the confirmation deletes nothing", async () => {
  const { services } = await renderScreen(<AccountDataScreen />);
  await pressControl("button", "Delete my account");

  await pressControl("button", "Keep it");

  expect(services.api.accountData.deleteAccount).not.toHaveBeenCalled();
});

test("a failed deletion is shown", async () => {
  await renderScreen(<AccountDataScreen />, { api: { accountData: { deleteAccount: rejectWithTimeout } } });
  await pressControl("button", "Delete my account");

  await pressControl("button", "Delete forever");

  expect(screen.getByText("That took too long. Try again.")).toBeOnTheScreen();
});
