import Flame from "lucide-react-native/icons/flame";
import Hourglass from "lucide-react-native/icons/hourglass";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { AvatarStack } from "@/components/ui/AvatarStack";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { getDaySec } from "@/domain/practiceTotals";
import { isPracticedDay } from "@/domain/streak";
import type { PartnerStreak } from "@/hooks/sharedStreaks/useSharedStreaks";
import { useOwnProfile, usePracticeTotals } from "@/hooks/usePracticeLog";
import { useToday } from "@/hooks/useToday";
import { formatCount, formatQuantity } from "@/utils/formatDuration";
import { formatStreakStatus } from "@/utils/formatSharedStreak";
import { getFirstName, joinDetails } from "@/utils/labels";

export function StreakSummary({ streak, partner, onPress }: PartnerStreak & { onPress: () => void }) {
  const ownProfile = useOwnProfile();
  const today = useToday();

  // The user's own practice comes from the phone, so it shows before the session has synced.
  const hasPracticed = isPracticedDay(getDaySec(usePracticeTotals(), today));
  const hasPartnerPracticed = streak.practicedDates[partner.id]?.includes(today) ?? false;
  const partnerName = getFirstName(partner.displayName);
  const title = `You and ${partnerName}`;
  const status = formatStreakStatus(streak.status, { partnerName, hasPracticed, hasPartnerPracticed });
  const isActive = streak.status === "active";

  return (
    <Card
      paddingVertical="md"
      aria-label={joinDetails(title, isActive && formatQuantity(streak.current, "day"), status)}
      onPress={onPress}
    >
      <Row gap="md">
        <AvatarStack>
          <MusicianAvatar profile={ownProfile} size="xs" />
          <MusicianAvatar profile={partner} size="xs" />
        </AvatarStack>
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {status}
          </Text>
        </Column>
        {isActive ? (
          <Row gap="xs">
            <Icon icon={Flame} isFilled={hasPracticed && hasPartnerPracticed} />
            <Text variant="numeral">{formatCount(streak.current)}</Text>
          </Row>
        ) : (
          <Icon icon={streak.status === "broken" ? RotateCcw : Hourglass} tone="muted" />
        )}
      </Row>
    </Card>
  );
}
