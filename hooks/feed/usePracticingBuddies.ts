import { millisecondsInMinute } from "date-fns/constants";
import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { isUnexpired } from "@/domain/practicingNow";
import { useBuddyProfiles } from "@/hooks/buddies/useBuddies";
import { useIsOnline } from "@/hooks/useConnection";
import { useNow } from "@/hooks/useNow";
import { useSubscription } from "@/hooks/useSubscription";
import type { Observer } from "@/types/observer";
import type { PracticingNow } from "@/types/practicingNow";
import type { Profile } from "@/types/profile";

export interface PracticingBuddy {
  profile: Profile;
  run: PracticingNow;
}

/** The latest start first. Empty offline, where a timer could have stopped unnoticed. */
export function usePracticingBuddies(): PracticingBuddy[] {
  const { api } = useServices();
  const { uid } = useStores();
  const profiles = useBuddyProfiles();
  const now = useNow(millisecondsInMinute);
  const isOnline = useIsOnline();
  const { data: runs = [] } = useSubscription(
    useCallback(
      (observer: Observer<PracticingNow[]>) => api.feed.subscribeToPracticingBuddies(uid, observer),
      [api, uid],
    ),
  );

  return runs.flatMap((run) => {
    const profile = profiles.find(({ id }) => id === run.id);
    return isOnline && profile && isUnexpired(run, now) ? { profile, run } : [];
  });
}
