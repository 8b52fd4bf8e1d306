import { useMemo } from "react";
import { useStore } from "zustand";

import { useConfirm } from "@/context/DialogContext";
import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { getPartnerId } from "@/domain/sharedStreak";
import { useAction } from "@/hooks/useAction";
import type { Profile } from "@/types/profile";
import type { SharedStreak } from "@/types/sharedStreak";
import { getFirstName } from "@/utils/labels";

export interface PartnerStreak {
  streak: SharedStreak;
  partner: Profile;
}

const STATUS_ORDER: SharedStreak["status"][] = ["active", "broken", "pending"];

function compareStreaks({ streak: first }: PartnerStreak, { streak: second }: PartnerStreak): number {
  return (
    STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) || second.current - first.current
  );
}

export function isIncomingInvitation({ streak, partner }: PartnerStreak): boolean {
  return streak.status === "pending" && streak.inviterId === partner.id;
}

/** Active streaks, the longest first; then broken ones; then invitations. */
export function useSharedStreaks(): PartnerStreak[] {
  const { uid, social } = useStores();
  const streaks = useStore(social.sharedStreaks);
  const buddyList = useStore(social.buddyList);

  return useMemo(
    () =>
      streaks
        .flatMap((streak) => {
          const entry = buddyList?.entries[getPartnerId(streak, uid)];
          return entry?.relation === "buddy" ? [{ streak, partner: entry.profile }] : [];
        })
        .sort(compareStreaks),
    [streaks, buddyList, uid],
  );
}

export function useSharedStreakActions({ id, displayName }: Profile) {
  const { sharedStreaks } = useServices().api;
  const confirm = useConfirm();

  return {
    start: useAction(() => sharedStreaks.startSharedStreak(id)),
    accept: useAction(() => sharedStreaks.acceptSharedStreak(id)),
    /** Cancels or declines an invitation. */
    dismiss: useAction(() => sharedStreaks.endSharedStreak(id)),

    end: useAction(async () => {
      const isConfirmed = await confirm({
        title: `End your streak with ${getFirstName(displayName)}?`,
        message: "You stay buddies, and your own streak doesn’t change.",
        confirmLabel: "End streak",
        isDestructive: true,
      });
      if (isConfirmed) await sharedStreaks.endSharedStreak(id);
    }),
  };
}
