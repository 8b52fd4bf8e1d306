import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { WinComposerScreen } from "@/components/feed/WinComposerScreen";
import { AppError } from "@/types/appError";

function submitText(text: string): void {
  fireEvent.changeText(screen.getByLabelText("What went well?"), text);
  fireEvent.press(screen.getByRole("button", { name: "Share" }));
}

test.each([
  ["281 characters", "a".repeat(281), "Keep it to 280 characters or fewer."],
  ["only spaces", "   ", "Write a few words first."],
])("a win of %s is refused beside the field", async (_, text, expectedMessage) => {
  await renderScreen(<WinComposerScreen sessionId={null} />);

  submitText(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a failed win keeps its text and is retried under the same id", async () => {
  const createWin = jest.fn().mockRejectedValue(new AppError("timeout", "no response"));
  await renderScreen(<WinComposerScreen sessionId={null} />, { api: { posts: { createWin } } });
  submitText("From memory");
  await screen.findByText("That took too long. Try again.");

  fireEvent.press(await screen.findByRole("button", { name: "Share", disabled: false }));

  await waitFor(() => expect(createWin).toHaveBeenCalledTimes(2));
  expect(createWin.mock.calls[1]).toEqual(createWin.mock.calls[0]);
});

test("a win from the summary starts with the session's recording", async () => {
  const recording = {
    id: "take",
    kind: "audio",
    fileId: "take",
    durationSec: 60,
    title: "Evening take",
    pieceId: null,
    sessionId: "session",
    createdAt: 0,
    levels: [],
    isUploaded: true,
  };

  await renderScreen(<WinComposerScreen sessionId="session" />, { server: { recordings: [recording] } });

  expect(screen.getByText("Evening take")).toBeOnTheScreen();
});

test("Share is disabled offline", async () => {
  await renderScreen(<WinComposerScreen sessionId={null} />, { isOnline: false });

  expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
});
