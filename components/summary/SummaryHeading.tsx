import { secondsInHour } from "date-fns/constants";
import Check from "lucide-react-native/icons/check";

import { Column } from "@/components/ui/Column";
import { IconDisc } from "@/components/ui/IconDisc";
import { Text } from "@/components/ui/Text";
import { sumDurationSec } from "@/domain/practiceSummary";
import { usePieces } from "@/hooks/usePracticeLog";
import type { Session } from "@/types/session";
import { formatDuration, formatMinutes } from "@/utils/formatDuration";
import { joinDetails, NO_PIECE_TITLE } from "@/utils/labels";

export function SummaryHeading({ sessions }: { sessions: Session[] }) {
  const pieces = usePieces();
  const totalSec = sumDurationSec(sessions);
  const total = totalSec < secondsInHour ? formatMinutes(totalSec) : formatDuration(totalSec);

  return (
    <Column gap="xs" align="center">
      <IconDisc icon={Check} size="lg" />
      <Text role="heading" variant="title" align="center">
        {total}, saved
      </Text>
      {sessions.map(({ id, pieceId, durationSec }) => (
        <Text key={id} variant="supporting" tone="muted" align="center">
          {joinDetails(
            pieces.find((piece) => piece.id === pieceId)?.title ?? NO_PIECE_TITLE,
            sessions.length > 1 && formatDuration(durationSec),
          )}
        </Text>
      ))}
    </Column>
  );
}
