import { router } from "expo-router";
import UsersRound from "lucide-react-native/icons/users-round";
import { ActivityIndicator } from "react-native";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Card } from "@/components/ui/Card";
import { IconDisc } from "@/components/ui/IconDisc";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { colors } from "@/constants/designTokens";
import { useBuddyIds } from "@/hooks/buddies/useBuddies";
import { useOpenDirectThread } from "@/hooks/messages/useThreadActions";
import type { Profile } from "@/types/profile";
import { formatInstruments } from "@/utils/labels";

import { BuddyPicker } from "./BuddyPicker";

export function NewMessageScreen() {
  const open = useOpenDirectThread(({ threadId }) => router.replace(`/threads/${threadId}`));
  const hasBuddies = useBuddyIds().length > 0;

  function renderBuddy(profile: Profile) {
    const isOpening = open.isPending && open.variables === profile.id;
    return (
      <Card paddingVertical="xs">
        <ListRow
          title={profile.displayName}
          subtitle={formatInstruments(profile.instruments)}
          subtitleLineCount={1}
          leading={<MusicianAvatar profile={profile} />}
          trailing={isOpening && <ActivityIndicator aria-label="Opening" color={colors.accent} />}
          onPress={() => {
            if (!open.isPending) open.mutate(profile.id);
          }}
        />
      </Card>
    );
  }

  return (
    <Screen isScrollable={false} header={<StackHeader title="New message" />}>
      <ConnectionBanner message="You’re offline. Messages need a connection." />
      {hasBuddies && (
        <Card variant="featured" paddingVertical="xs">
          <ListRow
            title="New group"
            leading={<IconDisc icon={UsersRound} />}
            onPress={() => router.replace("/groups/new")}
          />
        </Card>
      )}
      <BuddyPicker renderBuddy={renderBuddy} />
    </Screen>
  );
}
