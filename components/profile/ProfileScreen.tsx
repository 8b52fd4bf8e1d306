import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Library from "lucide-react-native/icons/library";
import Mic from "lucide-react-native/icons/mic";
import Pencil from "lucide-react-native/icons/pencil";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";

import { BadgeGrid } from "@/components/badges/BadgeGrid";
import { PublicWins } from "@/components/feed/PublicWins";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { ActionTile } from "@/components/ui/ActionTile";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useOwnProgress } from "@/hooks/profile/useOwnProgress";
import { useOwnProfile } from "@/hooks/usePracticeLog";

import { AvatarEditor } from "./AvatarEditor";
import { PracticeOverview } from "./PracticeOverview";
import { ProfileHeader } from "./ProfileHeader";

export function ProfileScreen() {
  const profile = useOwnProfile();
  const { badges, ...overview } = useOwnProgress();

  return (
    <Screen
      header={
        <StackHeader
          action={
            <>
              <IconButton icon={Pencil} label="Edit profile" onPress={() => router.push("/profile/edit")} />
              <IconButton icon={Settings} label="Settings" onPress={() => router.push("/settings")} />
            </>
          }
        />
      }
    >
      <ConnectionBanner />
      <ProfileHeader profile={profile} avatar={<AvatarEditor size="xl" />} />
      <PracticeOverview {...overview}>
        <Row gap="sm" hasEqualWidths>
          <ActionTile icon={History} label="History" onPress={() => router.push("/history")} />
          <ActionTile icon={Library} label="Pieces" onPress={() => router.push("/pieces")} />
          <ActionTile icon={Mic} label="Journal" onPress={() => router.push("/journal")} />
          <ActionTile icon={Users} label="Buddies" onPress={() => router.push("/buddies")} />
        </Row>
      </PracticeOverview>
      <BadgeGrid badges={badges} />
      <PublicWins author={profile} />
    </Screen>
  );
}
