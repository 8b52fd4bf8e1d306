import { act, fireEvent, screen } from "@testing-library/react-native";

import { createSession, flushPromises } from "@/__tests__/support/app";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { RefusedWritesScreen } from "@/components/sync/RefusedWritesScreen";
import { AppError } from "@/types/appError";

async function renderWithRefusedSession() {
  const commitWrite = jest.fn().mockRejectedValueOnce(new AppError("permissionDenied", "refused"));
  const { stores } = await renderScreen(<RefusedWritesScreen />, { api: { userData: { commitWrite } } });
  await act(async () => {
    await stores.practiceLog.saveSession(createSession({ note: "Start at bar 17" }));
    await flushPromises();
  });
  return { commitWrite };
}

test("a refused session is listed with its content", async () => {
  await renderWithRefusedSession();

  expect(screen.getByText("10 min of practice · Today")).toBeOnTheScreen();
  expect(screen.getByText("Start at bar 17")).toBeOnTheScreen();
});

test("Try again sends the refused write again", async () => {
  const { commitWrite } = await renderWithRefusedSession();

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Nothing needs your attention.")).toBeOnTheScreen();
  expect(commitWrite).toHaveBeenCalledTimes(2);
});
