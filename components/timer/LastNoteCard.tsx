import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useLastNote } from "@/hooks/history/useLastNote";
import { useToday } from "@/hooks/useToday";
import { formatRelativeDate } from "@/utils/formatDate";

export function LastNoteCard({ pieceId }: { pieceId: string | null }) {
  const today = useToday();
  const session = useLastNote(pieceId);
  if (!session) return null;

  return (
    <Card gap="xs" paddingVertical="md">
      <Text variant="label" tone="faint">
        Your note from {formatRelativeDate(session.localDate, today)}
      </Text>
      <Text variant="supporting">{session.note}</Text>
    </Card>
  );
}
