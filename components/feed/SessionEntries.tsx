import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { SessionCardEntry } from "@/types/post";
import { formatDuration } from "@/utils/formatDuration";

export function SessionEntries({ entries }: { entries: readonly SessionCardEntry[] }) {
  const untitledLabel = entries.length > 1 ? "More practice" : "Practice";

  return (
    <Card variant="inset" gap="xs">
      {entries.map(({ pieceTitle, durationSec }) => (
        <Row key={pieceTitle ?? ""} accessible gap="md" align="baseline">
          <Text variant="pieceName" numberOfLines={2} isFlexible>
            {pieceTitle ?? untitledLabel}
          </Text>
          <Text variant="supportingStrong" tone="accent">
            {formatDuration(durationSec)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
