import { ProfileButton } from "@/components/navigation/ProfileButton";
import { TabHeader } from "@/components/ui/TabHeader";
import { useTodayProgress } from "@/hooks/home/useTodayProgress";
import { useOwnProfile } from "@/hooks/usePracticeLog";
import { formatGreeting } from "@/utils/formatGreeting";
import { getFirstName } from "@/utils/labels";

export function HomeHeader() {
  const { displayName } = useOwnProfile();
  const { streakStatus, time } = useTodayProgress();
  const greeting = formatGreeting(streakStatus, time);

  return <TabHeader title={`${greeting}, ${getFirstName(displayName)}`} actions={<ProfileButton />} />;
}
