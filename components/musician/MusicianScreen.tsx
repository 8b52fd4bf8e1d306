import { router } from "expo-router";
import UserX from "lucide-react-native/icons/user-x";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { PublicWins } from "@/components/feed/PublicWins";
import { MessageButton } from "@/components/messages/MessageButton";
import { ProfileHeader } from "@/components/profile/ProfileHeader";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { StackHeader } from "@/components/ui/StackHeader";
import { controlSizes } from "@/constants/designTokens";
import { useMusicianProfile } from "@/hooks/musician/useMusician";
import type { Profile } from "@/types/profile";
import { getUserMessage } from "@/utils/userMessages";

import { BuddyButton } from "./BuddyButton";
import { CurrentPiecesSection } from "./CurrentPiecesSection";
import { MusicianMenu } from "./MusicianMenu";
import { MusicianPractice } from "./MusicianPractice";
import { MusicianStreak } from "./MusicianStreak";

function MusicianDetails({ profile }: { profile: Profile }) {
  return (
    <>
      <ConnectionBanner message="You’re offline. This profile may be out of date." />
      <ProfileHeader profile={profile} />
      <Row gap="sm" hasEqualWidths>
        <BuddyButton profile={profile} />
        <MessageButton profile={profile} />
      </Row>
      <MusicianStreak profile={profile} />
      <MusicianPractice uid={profile.id} />
      <CurrentPiecesSection uid={profile.id} />
      <PublicWins author={profile} />
    </>
  );
}

/** Another user's profile. */
export function MusicianScreen({ uid }: { uid: string }) {
  const { query, profile } = useMusicianProfile(uid);

  function renderContent() {
    if (profile) return <MusicianDetails profile={profile} />;
    if (profile === null) {
      return (
        <EmptyState
          icon={UserX}
          title="Not available"
          message="This profile isn’t available."
          action={{ label: "Discover musicians", onPress: () => router.dismissTo("/discover") }}
        />
      );
    }
    if (query.isPaused) {
      return <EmptyState icon={WifiOff} title="You’re offline" message="This profile needs a connection." />;
    }
    if (query.isError) {
      return <ErrorState message={getUserMessage(query.error)} onRetry={() => void query.refetch()} />;
    }
    return <SkeletonRows count={3} bodyHeight={controlSizes.field} />;
  }

  return (
    <Screen header={<StackHeader title="Profile" action={profile && <MusicianMenu profile={profile} />} />}>
      {renderContent()}
    </Screen>
  );
}
