import { ProfileButton } from "@/components/navigation/ProfileButton";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useOwnProfile } from "@/hooks/usePracticeLog";
import { getFirstName } from "@/utils/labels";

export function HomeScreen() {
  const title = `Welcome, ${getFirstName(useOwnProfile().displayName)}`;
  return (
    <Screen header={<TabHeader title={title} actions={<ProfileButton />} />}>
      <ConnectionBanner />
    </Screen>
  );
}
