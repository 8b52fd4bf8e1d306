import { screen } from "@testing-library/react-native";

import { createPiece, createSession } from "@/__tests__/support/app";
import { advanceTime, pressControl } from "@/__tests__/support/app/interactions";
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

test("archiving the timer's piece takes it out of the next run", async () => {
  const { services, stores } = await renderScreen(<PieceScreen pieceId={PIECE.id} />, {
    server: { pieces: [PIECE] },
  });
  await stores.timer.prefillSetup({ pieceId: PIECE.id });
  await pressControl("button", "Piece options");

  await pressControl("button", /^Archive/);
  await advanceTime(services, 1000);

  expect(stores.timer.getState().setup.pieceId).toBeNull();
});

test("a link to a deleted piece offers the piece list", async () => {
  await renderScreen(<PieceScreen pieceId="deleted" />);

  expect(screen.getByRole("button", { name: "See your pieces" })).toBeOnTheScreen();
});
