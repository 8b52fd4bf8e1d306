import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import EyeOff from "lucide-react-native/icons/eye-off";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { toLocalDate } from "@/domain/calendar";
import { useSettings } from "@/hooks/usePracticeLog";
import type { LocalDate } from "@/types/common";
import type { PieceWithStats } from "@/types/piece";
import { formatRelativeDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { joinDetails } from "@/utils/labels";

export function PieceCard({ piece, today }: { piece: PieceWithStats; today: LocalDate }) {
  const { timeZone } = useSettings();
  const lastDate =
    piece.lastPracticedAt === null ? null : toLocalDate(new Date(piece.lastPracticedAt), timeZone);
  const details = joinDetails(
    piece.composer,
    lastDate === null ? "No sessions yet" : formatRelativeDate(lastDate, today),
  );

  return (
    <Card gap="xxs" paddingVertical="md" onPress={() => router.push(`/pieces/${piece.id}`)}>
      <Row gap="sm">
        <Text variant="pieceName" numberOfLines={2} isFlexible>
          {piece.title}
        </Text>
        {!piece.isShownToOthers && <Icon icon={EyeOff} size="sm" tone="muted" label="Hidden from others" />}
        <Icon icon={ChevronRight} size="sm" tone="muted" />
      </Row>
      <Row gap="md">
        <Text variant="supporting" tone="muted" numberOfLines={1} isFlexible>
          {details}
        </Text>
        {lastDate !== null && (
          <Text variant="supportingStrong" tone="accent">
            {formatDuration(piece.totalDurationSec)}
          </Text>
        )}
      </Row>
    </Card>
  );
}
