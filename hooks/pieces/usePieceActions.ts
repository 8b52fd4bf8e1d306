import { router } from "expo-router";

import { useConfirm } from "@/context/DialogContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { useAction } from "@/hooks/useAction";
import type { Piece } from "@/types/piece";

export function usePieceActions(piece: Piece) {
  const { practiceLog, timer } = useStores();
  const showToast = useToast();
  const confirm = useConfirm();

  const restore = useAction(practiceLog.savePiece);

  const practice = useAction(async () => {
    const isPrefilled = await timer.prefillSetup({ pieceId: piece.id });
    if (!isPrefilled) showToast("Your timer is already running. Use Next piece to switch.");
    router.dismissTo("/practice");
  });

  const toggleArchive = useAction(async () => {
    const isArchived = piece.status === "archived";
    await practiceLog.savePiece({ ...piece, status: isArchived ? "learning" : "archived" });
    if (!isArchived && timer.getState().setup.pieceId === piece.id)
      await timer.prefillSetup({ pieceId: null });
    showToast(isArchived ? "Moved to Learning" : "Archived", {
      action: { label: "Undo", onPress: () => restore.mutate(piece) },
    });
  });

  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: "Delete this piece?",
      message: "Its sessions, minutes and notes stay in your history, without the title.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await practiceLog.deleteRecord("pieces", piece.id);
    router.dismissTo("/pieces");
    showToast("Piece deleted", { action: { label: "Undo", onPress: () => restore.mutate(piece) } });
  });

  return {
    practicePiece: () => practice.mutate(),
    toggleArchive: () => toggleArchive.mutate(),
    deletePiece: () => remove.mutate(),
  };
}
