import Timer from "lucide-react-native/icons/timer";

import { PieceOption } from "@/components/pieces/PieceOption";
import { EmptyState } from "@/components/ui/EmptyState";
import { List } from "@/components/ui/List";
import { Sheet } from "@/components/ui/Sheet";
import { usePiece, useRecentSessions } from "@/hooks/usePracticeLog";
import { useToday } from "@/hooks/useToday";
import type { Session } from "@/types/session";
import { formatRelativeDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { joinDetails, NO_PIECE_TITLE } from "@/utils/labels";

type SessionOptionProps = { session: Session; isSelected: boolean; onPress: () => void };

function SessionOption({ session, ...optionProps }: SessionOptionProps) {
  const title = usePiece(session.pieceId)?.title ?? NO_PIECE_TITLE;
  const date = formatRelativeDate(session.localDate, useToday());
  return (
    <PieceOption
      {...optionProps}
      title={title}
      details={joinDetails(date, formatDuration(session.durationSec))}
    />
  );
}

type SessionPickerSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  selectedSessionId: string | null;
  onSelect: (session: Session) => void;
};

export function SessionPickerSheet({
  isOpen,
  onClose,
  selectedSessionId,
  onSelect,
}: SessionPickerSheetProps) {
  const sessions = useRecentSessions();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Attach to a session" isScrollable={false}>
      <List
        items={sessions}
        getKey={(session) => session.id}
        renderItem={(session) => (
          <SessionOption
            session={session}
            isSelected={session.id === selectedSessionId}
            onPress={() => onSelect(session)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Timer}
            title="No recent sessions"
            message="Your sessions of the last 90 days will appear here."
          />
        }
      />
    </Sheet>
  );
}
