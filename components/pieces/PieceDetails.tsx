import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Music from "lucide-react-native/icons/music";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import { SessionList } from "@/components/history/SessionList";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { ActionSheet, type MenuAction } from "@/components/ui/ActionSheet";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { usePieceActions } from "@/hooks/pieces/usePieceActions";
import type { PieceWithStats } from "@/types/piece";

import { PieceFormSheet } from "./PieceFormSheet";
import { PieceOverview } from "./PieceOverview";

export function PieceDetails({ piece }: { piece: PieceWithStats }) {
  const { practicePiece, toggleArchive, deletePiece } = usePieceActions(piece);
  const [openSheet, setOpenSheet] = useState<"menu" | "form" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const actions: MenuAction[] = [
    { icon: Pencil, label: "Edit piece", onPress: () => setOpenSheet("form") },
    piece.status === "archived"
      ? {
          icon: ArchiveRestore,
          label: "Unarchive",
          description: "Moves it back to Learning.",
          onPress: toggleArchive,
        }
      : {
          icon: Archive,
          label: "Archive",
          description: "Leaves it out of the timer and Sparks.",
          onPress: toggleArchive,
        },
    { icon: Trash, label: "Delete piece", isDestructive: true, onPress: deletePiece },
  ];

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          action={<IconButton icon={Ellipsis} label="Piece options" onPress={() => setOpenSheet("menu")} />}
        />
      }
      footer={<Button label="Practice this piece" icon={Play} isIconFilled onPress={practicePiece} />}
    >
      <ConnectionBanner />
      <SessionList
        pieceId={piece.id}
        header={<PieceOverview piece={piece} />}
        emptyState={
          <EmptyState
            icon={Music}
            title="No sessions yet"
            message="Your time and notes for this piece will gather here."
          />
        }
      />
      <ActionSheet isOpen={openSheet === "menu"} onClose={closeSheet} title={piece.title} actions={actions} />
      <PieceFormSheet isOpen={openSheet === "form"} onClose={closeSheet} piece={piece} />
    </Screen>
  );
}
