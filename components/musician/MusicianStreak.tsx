import Flame from "lucide-react-native/icons/flame";

import { SharedStreakCard } from "@/components/sharedStreaks/SharedStreakCard";
import { Button } from "@/components/ui/Button";
import { useBuddyRelation } from "@/hooks/buddies/useBuddies";
import { useSharedStreakActions, useSharedStreaks } from "@/hooks/sharedStreaks/useSharedStreaks";
import type { Profile } from "@/types/profile";

/** The shared streak with a buddy, or the offer to start one. */
export function MusicianStreak({ profile }: { profile: Profile }) {
  const isBuddy = useBuddyRelation(profile.id) === "buddy";
  const partnerStreak = useSharedStreaks().find(({ partner }) => partner.id === profile.id);
  const { start } = useSharedStreakActions(profile);

  if (partnerStreak) return <SharedStreakCard {...partnerStreak} />;
  if (!isBuddy) return null;
  return (
    <Button label="Start a shared streak" icon={Flame} isLoading={start.isPending} onPress={start.mutate} />
  );
}
