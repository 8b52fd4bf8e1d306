import { act, fireEvent, screen } from "@testing-library/react-native";

import { createSession, flushPromises } from "@/__tests__/support/app";
import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { createRecording } from "@/__tests__/support/recordings/createRecording";
import { HistoryScreen } from "@/components/history/HistoryScreen";
import { AppError } from "@/types/appError";

const RECENT_SESSION = createSession({ note: "Recent note", durationSec: 635 });
const OLD_SESSION = createSession({ note: "Old note", localDate: "2026-05-01" });

function renderHistory({ fetchSessionPage = async () => [OLD_SESSION], isOnline = true } = {}) {
  return renderScreen(<HistoryScreen />, {
    isOnline,
    server: { sessions: [RECENT_SESSION], dailyTotals: { [OLD_SESSION.localDate]: OLD_SESSION.durationSec } },
    api: { history: { fetchSessionPage } },
  });
}

async function openEditor(note) {
  fireEvent.press(await screen.findByText(note));
  await act(flushPromises);
}

test("a user without older sessions makes no request", async () => {
  const { services } = await renderScreen(<HistoryScreen />, { server: { sessions: [RECENT_SESSION] } });

  expect(services.api.history.fetchSessionPage).not.toHaveBeenCalled();
});

test("older sessions follow from the server", async () => {
  await renderHistory();

  expect(await screen.findByText("May 1, 2026")).toBeOnTheScreen();
});

test("offline, it says that older sessions need a connection", async () => {
  await renderHistory({ isOnline: false });

  expect(await screen.findByText(/more than 90 days ago need a connection/)).toBeOnTheScreen();
});

test("a failed page loads after Try again", async () => {
  const fetchSessionPage = jest
    .fn(async () => [OLD_SESSION])
    .mockRejectedValueOnce(new AppError("timeout", "fetchSessionPage"));
  await renderHistory({ fetchSessionPage });

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Old note")).toBeOnTheScreen();
});

test("an older session's edit stays after the server acknowledges it", async () => {
  await renderHistory();
  await openEditor("Old note");
  await pressControl("radio", "45 minutes");

  await pressControl("button", "Save changes");

  expect(screen.getAllByText("45 min")).toHaveLength(2);
});

test("editing only the mood keeps the session's seconds", async () => {
  const { stores } = await renderHistory();
  await openEditor("Recent note");
  await pressControl("radio", "Great");

  await pressControl("button", "Save changes");

  expect(stores.practiceLog.sessions.getState()).toEqual([{ ...RECENT_SESSION, mood: 5 }]);
});

test("closing the editor with changes asks first", async () => {
  await renderHistory();
  await openEditor("Recent note");
  await pressControl("radio", "Great");

  await pressControl("button", "Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("a deleted older session leaves the list", async () => {
  await renderHistory();
  await openEditor("Old note");
  await pressControl("button", "Delete session");

  await pressControl("button", "Delete");

  expect(screen.queryByText("Old note")).toBeNull();
});

describe("a session with an attached recording", () => {
  const recordings = [
    createRecording({ title: "Exposition", sessionId: RECENT_SESSION.id }),
    createRecording(),
  ];

  beforeEach(() => renderScreen(<HistoryScreen />, { server: { sessions: [RECENT_SESSION], recordings } }));

  test("its card counts the recording", async () => {
    expect(await screen.findByText(/· 1 recording$/)).toBeOnTheScreen();
  });

  test("its editor offers to play the recording", async () => {
    await openEditor("Recent note");

    expect(screen.getByRole("button", { name: "Play Exposition" })).toBeOnTheScreen();
  });
});
