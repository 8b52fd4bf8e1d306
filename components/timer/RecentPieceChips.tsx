import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { PieceFormSheet } from "@/components/pieces/PieceFormSheet";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { usePieces } from "@/hooks/usePracticeLog";

const RECENT_PIECE_COUNT = 3;

type RecentPieceChipsProps = { selectedPieceId: string | null; onSelect: (pieceId: string) => void };

export function RecentPieceChips({ selectedPieceId, onSelect }: RecentPieceChipsProps) {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const recentPieces = usePieces()
    .filter((piece) => piece.status !== "archived" && piece.id !== selectedPieceId)
    .slice(0, RECENT_PIECE_COUNT);

  return (
    <>
      <ChipGroup label="Recent pieces" isScrollable>
        <Chip label="New" aria-label="Add a piece" icon={Plus} onPress={() => setIsFormOpen(true)} />
        {recentPieces.map((piece) => (
          <Chip key={piece.id} label={piece.title} onPress={() => onSelect(piece.id)} />
        ))}
      </ChipGroup>
      <PieceFormSheet
        isOpen={isFormOpen}
        onClose={() => setIsFormOpen(false)}
        onSaved={(piece) => onSelect(piece.id)}
      />
    </>
  );
}
