import Newspaper from "lucide-react-native/icons/newspaper";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { EmptyState } from "@/components/ui/EmptyState";
import { useHasBuddies } from "@/hooks/feed/useHasBuddies";
import { useIsOnline } from "@/hooks/useConnection";

import { NoBuddiesState } from "./NoBuddiesState";

export function EmptyFeed() {
  const hasBuddies = useHasBuddies();
  const isOnline = useIsOnline();

  if (hasBuddies === false) return <NoBuddiesState />;
  return isOnline ? (
    <EmptyState
      icon={Newspaper}
      title="All quiet for now"
      message="Your buddies’ practice and wins will show here."
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      title="You’re offline"
      message="Your feed will load when you’re back online."
    />
  );
}
