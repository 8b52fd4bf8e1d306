import { fireEvent, screen } from "@testing-library/react-native";

import { createPiece } from "@/__tests__/support/app";
import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { PiecePickerSheet } from "@/components/pieces/PiecePickerSheet";

const PIECES = [
  createPiece({ title: "Humoresque", composer: "Dvořák" }),
  createPiece({ title: "Subito", composer: "Lutosławski" }),
  createPiece({ title: "Minuet", status: "archived" }),
];

async function renderPicker() {
  const onSelect = jest.fn();
  const { stores } = await renderScreen(<PiecePickerSheet isOpen onClose={jest.fn()} onSelect={onSelect} />, {
    server: { pieces: PIECES },
  });
  return { onSelect, listPieces: stores.practiceLog.pieces.getState };
}

function typeQuery(query: string): void {
  fireEvent.changeText(screen.getByLabelText("Search your pieces"), query);
}

test.each([
  ["dvorak", "Humoresque"],
  ["LUTOSLAWSKI", "Subito"],
])("%s finds only %s", async (query, expectedTitle) => {
  await renderPicker();

  typeQuery(query);

  expect(screen.getByRole("radio")).toHaveTextContent(new RegExp(expectedTitle));
});

test("an archived piece appears only in search results", async () => {
  await renderPicker();
  expect(screen.queryByText("Minuet")).toBeNull();

  typeQuery("min");

  expect(screen.getByText("Minuet")).toBeOnTheScreen();
});

test("No piece selects null", async () => {
  const { onSelect } = await renderPicker();

  await pressControl("radio", /No piece/);

  expect(onSelect).toHaveBeenCalledWith(null);
});

test("a query without a match becomes the title of a new, selected piece", async () => {
  const { onSelect, listPieces } = await renderPicker();
  typeQuery("Chaconne");

  await pressControl("button", "New piece");
  await pressControl("button", "Add piece");

  expect(listPieces()[0]).toMatchObject({ id: onSelect.mock.lastCall[0], title: "Chaconne" });
});

test("a new piece is shown to others by default", async () => {
  await renderPicker();

  await pressControl("button", "New piece");

  expect(screen.getByRole("switch", { name: "Show to others" })).toBeChecked();
});

test("a new piece needs a title", async () => {
  await renderPicker();
  await pressControl("button", "New piece");

  await pressControl("button", "Add piece");

  expect(screen.getByText("Give the piece a title.")).toBeOnTheScreen();
});

test("closing the form asks before it discards a typed title", async () => {
  await renderPicker();
  await pressControl("button", "New piece");
  fireEvent.changeText(screen.getByLabelText("Title"), "Chaconne");

  await pressControl("button", "Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
