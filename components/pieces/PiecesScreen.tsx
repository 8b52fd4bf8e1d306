import Library from "lucide-react-native/icons/library";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";

import { GroupHeading } from "@/components/history/GroupHeading";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { StackHeader } from "@/components/ui/StackHeader";
import { listPieceRows, type PieceListRow } from "@/domain/pieceList";
import { usePieces } from "@/hooks/usePracticeLog";
import { useToday } from "@/hooks/useToday";
import { formatQuantity } from "@/utils/formatDuration";
import { PIECE_STATUS_LABELS } from "@/utils/labels";

import { PieceCard } from "./PieceCard";
import { PieceFormSheet } from "./PieceFormSheet";

export function PiecesScreen() {
  const pieces = usePieces();
  const today = useToday();
  const [query, setQuery] = useState("");
  const [isFormOpen, setIsFormOpen] = useState(false);
  const openForm = () => setIsFormOpen(true);
  const clearQuery = () => setQuery("");

  function renderRow(row: PieceListRow) {
    if (row.kind === "piece") return <PieceCard piece={row.piece} today={today} />;
    return (
      <GroupHeading
        title={PIECE_STATUS_LABELS[row.status]}
        detail={formatQuantity(row.pieceCount, "piece")}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title="Pieces"
          action={<IconButton icon={Plus} label="New piece" onPress={openForm} />}
        />
      }
    >
      <ConnectionBanner />
      {pieces.length > 0 && <SearchField label="Search your pieces" value={query} onChangeText={setQuery} />}
      <List
        items={listPieceRows(pieces, query)}
        getKey={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        scrollAnchor="none"
        emptyState={
          pieces.length > 0 ? (
            <EmptyState
              icon={Search}
              title="No pieces found"
              message="None of your pieces match."
              action={{ label: "Show all pieces", onPress: clearQuery }}
            />
          ) : (
            <EmptyState
              icon={Library}
              title="Your repertoire starts here"
              message="Add what you’re working on to see your time and notes for each piece."
              action={{ label: "Add a piece", onPress: openForm }}
            />
          )
        }
      />
      <PieceFormSheet isOpen={isFormOpen} onClose={() => setIsFormOpen(false)} onSaved={clearQuery} />
    </Screen>
  );
}
