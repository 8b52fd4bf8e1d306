import Flame from "lucide-react-native/icons/flame";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { IconDisc } from "@/components/ui/IconDisc";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { type PartnerStreak, useSharedStreakActions } from "@/hooks/sharedStreaks/useSharedStreaks";
import type { SharedStreak } from "@/types/sharedStreak";
import { formatQuantity } from "@/utils/formatDuration";
import { getFirstName } from "@/utils/labels";

const COUNTING_RULE =
  "Each day that you both practice adds one. It’s counted after midnight, once the day has ended for both of you.";

function getSheetText({ status, current }: SharedStreak, partnerName: string) {
  const days = formatQuantity(current, "day");
  if (status === "pending") {
    return { heading: "Invitation sent", body: `It begins when ${partnerName} accepts. ${COUNTING_RULE}` };
  }
  if (status === "broken") {
    const body = "Rest is part of practice, too.";
    return { heading: current > 0 ? `You reached ${days} together` : "A fresh start", body };
  }
  return { heading: current > 0 ? `${days} together` : "Just getting started", body: COUNTING_RULE };
}

type SharedStreakSheetProps = PartnerStreak & { isOpen: boolean; onClose: () => void };

export function SharedStreakSheet({ streak, partner, isOpen, onClose }: SharedStreakSheetProps) {
  const { start, dismiss, end } = useSharedStreakActions(partner);
  const partnerName = getFirstName(partner.displayName);
  const { heading, body } = getSheetText(streak, partnerName);

  return (
    <Sheet title={`You and ${partnerName}`} isOpen={isOpen} onClose={onClose}>
      <Column gap="md" align="center" paddingVertical="md">
        <IconDisc icon={Flame} size="xl" isIconFilled={streak.status === "active"} />
        <Text role="heading" variant="subtitle" align="center">
          {heading}
        </Text>
        <Text tone="muted" align="center">
          {body}
        </Text>
      </Column>
      {streak.status === "broken" && (
        <Button
          label="Start again together"
          isLoading={start.isPending}
          onPress={() => start.mutate(undefined, { onSuccess: onClose })}
        />
      )}
      {streak.status === "pending" ? (
        <Button
          variant="secondary"
          label="Cancel invitation"
          isLoading={dismiss.isPending}
          onPress={dismiss.mutate}
        />
      ) : (
        <Button
          variant="text"
          tone="muted"
          label="End shared streak"
          isDisabled={end.isPending}
          onPress={end.mutate}
        />
      )}
    </Sheet>
  );
}
