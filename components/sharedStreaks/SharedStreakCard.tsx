import { useState } from "react";

import { InvitationCard } from "@/components/buddies/InvitationCard";
import {
  isIncomingInvitation,
  type PartnerStreak,
  useSharedStreakActions,
} from "@/hooks/sharedStreaks/useSharedStreaks";

import { SharedStreakSheet } from "./SharedStreakSheet";
import { StreakSummary } from "./StreakSummary";

export function SharedStreakCard(props: PartnerStreak) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { accept, dismiss } = useSharedStreakActions(props.partner);

  if (isIncomingInvitation(props)) {
    return (
      <InvitationCard
        sender={props.partner}
        message="Would like to share a streak"
        subject={`shared streak with ${props.partner.displayName}`}
        accept={accept}
        decline={dismiss}
      />
    );
  }
  return (
    <>
      <StreakSummary {...props} onPress={() => setIsSheetOpen(true)} />
      <SharedStreakSheet {...props} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
