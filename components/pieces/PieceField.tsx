import ChevronRight from "lucide-react-native/icons/chevron-right";
import Music from "lucide-react-native/icons/music";
import { useState } from "react";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { IconDisc } from "@/components/ui/IconDisc";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useIsNarrow } from "@/components/ui/useIsNarrow";
import { usePiece } from "@/hooks/usePracticeLog";
import { formatPieceDetails } from "@/utils/formatPiece";

import { PiecePickerSheet } from "./PiecePickerSheet";

type PieceFieldProps = { value: string | null; onChange: (pieceId: string | null) => void };

/** Shows the chosen piece and opens the picker. */
export function PieceField({ value, onChange }: PieceFieldProps) {
  const piece = usePiece(value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrow = useIsNarrow();

  return (
    <>
      <Card
        aria-label={piece ? `Piece: ${piece.title}` : "Choose a piece"}
        variant={piece ? "featured" : "plain"}
        onPress={() => setIsPickerOpen(true)}
      >
        <Row gap="md">
          <IconDisc icon={Music} />
          <Column isFlexible>
            <Text variant={isNarrow ? "pieceName" : "cardTitle"} numberOfLines={2}>
              {piece?.title ?? "Choose a piece"}
            </Text>
            <Text variant={isNarrow ? "caption" : "supporting"} tone="muted" numberOfLines={2}>
              {piece ? formatPieceDetails(piece) : "Optional"}
            </Text>
          </Column>
          <Icon icon={ChevronRight} tone="muted" />
        </Row>
      </Card>
      <PiecePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedPieceId={piece?.id ?? null}
        onSelect={onChange}
      />
    </>
  );
}
