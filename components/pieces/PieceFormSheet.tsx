import type { ReactNode } from "react";

import { Sheet } from "@/components/ui/Sheet";
import type { Piece } from "@/types/piece";

import { PieceForm } from "./PieceForm";

type PieceFormSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** The piece to edit. Without it, the sheet creates one. */
  piece?: Piece | null;
  onSaved?: (piece: Piece) => void;
  /** Follows the form, as a Delete button does. */
  children?: ReactNode;
};

export function PieceFormSheet({ isOpen, onClose, piece, onSaved, children }: PieceFormSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={piece ? "Edit piece" : "New piece"}>
      <PieceForm
        key={piece?.id}
        piece={piece}
        onSaved={(savedPiece) => {
          onSaved?.(savedPiece);
          onClose();
        }}
      />
      {children}
    </Sheet>
  );
}
