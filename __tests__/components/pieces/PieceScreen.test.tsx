import { screen } from "@testing-library/react-native";

import { createPiece, createSession } from "@/__tests__/support/app";
import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { PieceScreen } from "@/components/pieces/PieceScreen";

const PIECE = createPiece();

test("a note older than the cache comes from the server", async () => {
  const session = createSession({ pieceId: PIECE.id, localDate: "2026-05-01", note: "Third position" });

  await renderScreen(<PieceScreen pieceId={PIECE.id} />, {
    server: { pieces: [PIECE], dailyTotals: { [session.localDate]: session.durationSec } },
    api: { history: { fetchLatestNote: async () => [session] } },
  });

  expect(await screen.findByText("Third position")).toBeOnTheScreen();
});

test("another piece's sessions are left out", async () => {
  const sessions = [createSession({ pieceId: "other", note: "Other note" })];

  await renderScreen(<PieceScreen pieceId={PIECE.id} />, { server: { pieces: [PIECE], sessions } });

  expect(screen.queryByText("Other note")).toBeNull();
});

test("Practice this piece prefills the timer", async () => {
  const { stores } = await renderScreen(<PieceScreen pieceId={PIECE.id} />, { server: { pieces: [PIECE] } });

  await pressControl("button", "Practice this piece");

  expect(stores.timer.getState().setup.pieceId).toBe(PIECE.id);
});

test("a link to a deleted piece offers the piece list", async () => {
  await renderScreen(<PieceScreen pieceId="deleted" />);

  expect(screen.getByRole("button", { name: "See your pieces" })).toBeOnTheScreen();
});
