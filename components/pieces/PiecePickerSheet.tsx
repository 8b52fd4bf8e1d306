import Music from "lucide-react-native/icons/music";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { List } from "@/components/ui/List";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { searchPieces } from "@/domain/pieceSearch";
import { useGuardedClose } from "@/hooks/useGuardedClose";
import { usePieces } from "@/hooks/usePracticeLog";
import { formatPieceDetails } from "@/utils/formatPiece";

import { PieceForm } from "./PieceForm";
import { PieceOption } from "./PieceOption";

type PiecePickerSheetProps = {
  isOpen: boolean;
  /** Also runs after `onSelect`. */
  onClose: () => void;
  title?: string;
  /** Null marks "No piece". Without it, nothing is marked. */
  selectedPieceId?: string | null;
  onSelect: (pieceId: string | null) => void;
};

/** Searches the user's pieces, and picks one, none or a new one. */
export function PiecePickerSheet({
  isOpen,
  onClose,
  title = "Choose a piece",
  selectedPieceId,
  onSelect,
}: PiecePickerSheetProps) {
  const pieces = usePieces();
  const [query, setQuery] = useState("");
  const [isCreating, setIsCreating] = useState(false);
  const { requestClose: closeForm, setIsDirty } = useGuardedClose(() => setIsCreating(false));
  const isSearching = query.trim() !== "";

  function selectPiece(pieceId: string | null): void {
    onSelect(pieceId);
    onClose();
  }

  function resetSheet(): void {
    setQuery("");
    setIsCreating(false);
  }

  if (isCreating) {
    return (
      <Sheet isOpen={isOpen} onClose={closeForm} onClosed={resetSheet} title="New piece">
        <PieceForm
          initialTitle={query.trim()}
          onDirtyChange={setIsDirty}
          onSaved={(piece) => selectPiece(piece.id)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={resetSheet}
      title={title}
      isScrollable={false}
      footer={<Button label="New piece" icon={Plus} onPress={() => setIsCreating(true)} />}
    >
      {pieces.length > 0 && <SearchField label="Search your pieces" value={query} onChangeText={setQuery} />}
      <List
        items={searchPieces(pieces, query)}
        getKey={(piece) => piece.id}
        header={
          isSearching ? null : (
            <PieceOption
              title="No piece"
              details="Just play"
              isSelected={selectedPieceId === null}
              onPress={() => selectPiece(null)}
            />
          )
        }
        renderItem={(piece) => (
          <PieceOption
            title={piece.title}
            details={formatPieceDetails(piece)}
            isSelected={piece.id === selectedPieceId}
            onPress={() => selectPiece(piece.id)}
          />
        )}
        emptyState={
          isSearching ? (
            <EmptyState
              icon={Search}
              title="No pieces found"
              message="None of your pieces match. You can add it as a new one."
            />
          ) : (
            <EmptyState
              icon={Music}
              title="Your repertoire starts here"
              message="Add what you’re working on to see your time on each piece."
            />
          )
        }
      />
    </Sheet>
  );
}
