import { router } from "expo-router";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useRequestProfiles } from "@/hooks/buddies/useBuddies";
import { isIncomingInvitation, useSharedStreaks } from "@/hooks/sharedStreaks/useSharedStreaks";
import { formatQuantity } from "@/utils/formatDuration";
import { getFirstName } from "@/utils/labels";

/** Home's link to the Buddies screen, while a request or a shared streak invitation is waiting. */
export function BuddyRequestsCard() {
  const requesters = useRequestProfiles("incomingRequest");
  const inviters = useSharedStreaks()
    .filter(isIncomingInvitation)
    .map(({ partner }) => partner);
  const [sender, ...otherSenders] = [...requesters, ...inviters];
  if (sender === undefined) return null;

  const proposal = requesters.length > 0 ? "be buddies" : "share a streak";
  return (
    <Card paddingVertical="xs">
      <ListRow
        leading={<MusicianAvatar profile={sender} size="sm" />}
        title={`${getFirstName(sender.displayName)} would like to ${proposal}`}
        subtitle={
          otherSenders.length > 0 ? `And ${formatQuantity(otherSenders.length, "more request")}` : null
        }
        onPress={() => router.push("/buddies")}
      />
    </Card>
  );
}
