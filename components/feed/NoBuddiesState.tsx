import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";

import { EmptyState } from "@/components/ui/EmptyState";

export function NoBuddiesState({ isCompact }: { isCompact?: boolean }) {
  return (
    <EmptyState
      icon={Users}
      title={isCompact ? undefined : "Better in good company"}
      message="Add buddies to see their progress"
      action={{ label: "Discover musicians", onPress: () => router.push("/discover") }}
      isCompact={isCompact}
    />
  );
}
