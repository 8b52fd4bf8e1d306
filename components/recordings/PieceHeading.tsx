import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { PieceComparison } from "@/domain/recordings";
import { usePiece } from "@/hooks/usePracticeLog";
import { NO_PIECE_TITLE } from "@/utils/labels";

type PieceHeadingProps = {
  pieceId: string | null;
  comparison: PieceComparison | null;
  onCompare: (comparison: PieceComparison) => void;
};

export function PieceHeading({ pieceId, comparison, onCompare }: PieceHeadingProps) {
  const title = usePiece(pieceId)?.title ?? NO_PIECE_TITLE;

  return (
    <Row gap="md" paddingVertical={comparison ? "none" : "sm"}>
      <Text role="heading" variant="cardTitle" numberOfLines={2} isFlexible>
        {title}
      </Text>
      {comparison && (
        <Button
          variant="text"
          label="Then and now"
          aria-label={`Then and now, ${title}`}
          onPress={() => onCompare(comparison)}
        />
      )}
    </Row>
  );
}
