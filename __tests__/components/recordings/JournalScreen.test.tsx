import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen } from "@testing-library/react-native";

import { createPiece, createSession } from "@/__tests__/support/app";
import { createRecording } from "@/__tests__/support/recordings/createRecording";
import { createRecordingFakes } from "@/__tests__/support/recordings/createTestJournal";
import {
  pressControl,
  renderWithRecordingFakes,
  runAndSettle,
} from "@/__tests__/support/recordings/renderWithRecordingFakes";
import { JournalScreen } from "@/components/recordings/JournalScreen";
import { RecordingPickerSheet } from "@/components/recordings/RecordingPickerSheet";

const PIECE = createPiece();
const SESSION = createSession({ pieceId: PIECE.id });

function renderJournal(recordings, options = {}) {
  const server = { recordings, pieces: [PIECE], sessions: [SESSION] };
  return renderWithRecordingFakes(<JournalScreen />, createRecordingFakes({ server, ...options }));
}

async function chooseMenuAction(label: string): Promise<void> {
  await pressControl("Options for First read");
  await pressControl(label);
}

/** As many as the cache holds, the newest first. */
function createFullCache() {
  return Array.from({ length: 200 }, (_, index) =>
    createRecording({ title: `Take ${200 - index}`, pieceId: PIECE.id, createdAt: 2000 - index }),
  );
}

test("offline, a recording from another phone says that it needs a connection", async () => {
  await renderJournal([createRecording()], { isOnline: false });

  await pressControl("Play First read");

  expect(screen.getByText("You’re offline. Check your connection and try again.")).toBeOnTheScreen();
});

test("a recording that another phone has not uploaded cannot be played", async () => {
  await renderJournal([createRecording({ isUploaded: false })]);

  expect(screen.getByRole("button", { name: "Play First read" })).toBeDisabled();
});

test("the speed button slows the playback", async () => {
  const { recording } = await renderJournal([createRecording()]);
  await pressControl("Play First read");

  await pressControl("Speed, 1 times");

  expect(recording.players[0].rate).toBe(0.75);
});

test("a screen reader seeks in steps of 5 seconds", async () => {
  const { recording } = await renderJournal([createRecording()]);
  await pressControl("Play First read");

  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(recording.players[0].positionSec).toBe(5);
});

test("Then and now plays the latest recording after the first", async () => {
  const { recording } = await renderJournal(
    ["first", "middle", "latest"].map((id, index) =>
      createRecording({ id, pieceId: PIECE.id, createdAt: index }),
    ),
  );
  await pressControl(/Then and now/);
  await pressControl("Play both");

  await runAndSettle(recording.players[0].listener.onEnd);

  expect(recording.players.map(({ uri }) => uri)).toEqual([
    "https://storage.test/first",
    "https://storage.test/latest",
  ]);
});

test("Then and now finds a first recording that is older than the cache", async () => {
  const fetchFirstRecording = async () => createRecording({ pieceId: PIECE.id, createdAt: 1 });
  await renderJournal(createFullCache(), { api: { fetchFirstRecording } });

  await pressControl(/Then and now/);
  await runAndSettle();

  expect(screen.getByText("First read")).toBeOnTheScreen();
});

test("the end of the list adds older recordings once, without those that are cached", async () => {
  const cachedRecordings = createFullCache();
  const olderRecording = createRecording({ pieceId: PIECE.id, createdAt: 1 });
  const fetchRecordingPage = async () => [...cachedRecordings.slice(181), olderRecording];
  await renderJournal(cachedRecordings, { api: { fetchRecordingPage } });

  await runAndSettle(screen.UNSAFE_getByType(FlashList).props.onEndReached);
  await runAndSettle();

  const rowKeys = screen.UNSAFE_getByType(FlashList).props.data.map(({ key }) => key);
  expect(rowKeys.slice(1)).toEqual([...cachedRecordings, olderRecording].map(({ id }) => id));
});

test("a blank name is refused", async () => {
  await renderJournal([createRecording()]);
  await chooseMenuAction("Rename");

  fireEvent.changeText(screen.getByLabelText("Name"), "   ");
  await pressControl("Save");

  expect(screen.getByText("Give it a name.")).toBeOnTheScreen();
});

test("a recording without a piece takes the piece of the session it is attached to", async () => {
  const { stores } = await renderJournal([createRecording()]);
  await chooseMenuAction("Attach to a session");

  await pressControl(/Partita/, "radio");

  expect(stores.practiceLog.recordings.getState()).toMatchObject([
    { sessionId: SESSION.id, pieceId: PIECE.id },
  ]);
});

test("deleting the recording that plays stops it", async () => {
  const { recording } = await renderJournal([createRecording()]);
  await pressControl("Play First read");
  await chooseMenuAction("Delete");

  await pressControl("Delete");
  await runAndSettle();

  expect(recording.players[0].isReleased).toBe(true);
});

test("the picker offers only uploaded recordings, and says why for the others", async () => {
  const recordings = [createRecording(), createRecording({ title: "Coda", isUploaded: false })];
  await renderWithRecordingFakes(
    <RecordingPickerSheet isOpen selectedRecordingId={null} onSelect={jest.fn()} onClose={jest.fn()} />,
    createRecordingFakes({ server: { recordings } }),
  );

  expect(screen.getAllByRole("radio")).toHaveLength(1);
  expect(screen.getByText(/You can share it once it’s uploaded/)).toBeOnTheScreen();
});
