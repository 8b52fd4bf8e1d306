import { router } from "expo-router";
import Library from "lucide-react-native/icons/library";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { usePiece } from "@/hooks/usePracticeLog";

import { PieceDetails } from "./PieceDetails";

export function PieceScreen({ pieceId }: { pieceId: string }) {
  const piece = usePiece(pieceId);
  if (piece !== null) return <PieceDetails piece={piece} />;

  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon={Library}
        title="Piece not found"
        message="This piece is no longer in your list."
        action={{ label: "See your pieces", onPress: () => router.dismissTo("/pieces") }}
      />
    </Screen>
  );
}
