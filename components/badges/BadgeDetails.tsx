import { Column } from "@/components/ui/Column";
import { Text } from "@/components/ui/Text";
import type { BadgeProgress } from "@/domain/badgeProgress";
import { toLocalDate } from "@/domain/calendar";
import { useSettings } from "@/hooks/usePracticeLog";
import { formatBadgeProgress } from "@/utils/formatBadge";
import { formatDate } from "@/utils/formatDate";

import { BadgeMedal } from "./BadgeMedal";

function formatStatus(badge: BadgeProgress, timeZone: string): string {
  if (!badge.isEarned) return formatBadgeProgress(badge);
  if (badge.earnedAt === null) return "Earned";
  const date = toLocalDate(new Date(badge.earnedAt), timeZone);
  return `Earned ${formatDate(date, { month: "long", day: "numeric", year: "numeric" })}`;
}

export function BadgeDetails({ badge }: { badge: BadgeProgress }) {
  const { timeZone } = useSettings();

  return (
    <Column gap="lg" align="center" paddingVertical="md">
      <BadgeMedal badge={badge} size="large" />
      <Column gap="xs">
        <Text role="heading" variant="subtitle" align="center">
          {badge.name}
        </Text>
        <Text tone="muted" align="center">
          {badge.rule}
        </Text>
      </Column>
      <Text variant="supportingStrong" tone={badge.isEarned ? "accent" : "default"}>
        {formatStatus(badge, timeZone)}
      </Text>
    </Column>
  );
}
