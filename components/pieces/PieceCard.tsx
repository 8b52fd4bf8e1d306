import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import EyeOff from "lucide-react-native/icons/eye-off";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { toLocalDate } from "@/domain/calendar";
import { useSettings } from "@/hooks/usePracticeLog";
import type { LocalDate } from "@/types/common";
import type { PieceWithStats } from "@/types/piece";
import { formatRelativeDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";

export function PieceCard({ piece, today }: { piece: PieceWithStats; today: LocalDate }) {
  const { timeZone } = useSettings();

  return (
    <Card paddingVertical="md" onPress={() => router.push(`/pieces/${piece.id}`)}>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="pieceName" numberOfLines={2}>
            {piece.title}
          </Text>
          {piece.composer !== null && (
            <Text variant="supporting" tone="muted" numberOfLines={1}>
              {piece.composer}
            </Text>
          )}
        </Column>
        {!piece.isShownToOthers && <Icon icon={EyeOff} size="sm" tone="muted" label="Hidden from others" />}
        {piece.lastPracticedAt !== null && (
          <Column align="end" gap="xxs">
            <Text variant="supportingStrong" tone="accent">
              {formatDuration(piece.totalDurationSec)}
            </Text>
            <Text variant="caption" tone="muted">
              {formatRelativeDate(toLocalDate(new Date(piece.lastPracticedAt), timeZone), today)}
            </Text>
          </Column>
        )}
        <Icon icon={ChevronRight} size="sm" tone="muted" />
      </Row>
    </Card>
  );
}
