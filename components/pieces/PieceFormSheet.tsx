import { Sheet } from "@/components/ui/Sheet";
import { useGuardedClose } from "@/hooks/useGuardedClose";
import type { Piece } from "@/types/piece";

import { PieceForm } from "./PieceForm";

type PieceFormSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** The piece to edit. Without it, the sheet creates one. */
  piece?: Piece | null;
  onSaved?: (piece: Piece) => void;
};

export function PieceFormSheet({ isOpen, onClose, piece, onSaved }: PieceFormSheetProps) {
  const { requestClose, setIsDirty } = useGuardedClose(onClose);

  return (
    <Sheet isOpen={isOpen} onClose={requestClose} title={piece ? "Edit piece" : "New piece"}>
      <PieceForm
        key={piece?.id}
        piece={piece}
        onDirtyChange={setIsDirty}
        onSaved={(savedPiece) => {
          onSaved?.(savedPiece);
          onClose();
        }}
      />
    </Sheet>
  );
}
