import BellOff from "lucide-react-native/icons/bell-off";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import UsersRound from "lucide-react-native/icons/users-round";
import { useState } from "react";

import { MusicianRow } from "@/components/musician/MusicianRow";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Divider } from "@/components/ui/Divider";
import { IconDisc } from "@/components/ui/IconDisc";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { StackHeader } from "@/components/ui/StackHeader";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useStores } from "@/context/StoresContext";
import { useLeaveGroup, useMute } from "@/hooks/messages/useThreadActions";
import { useHiddenUserIds } from "@/hooks/useConnection";
import { useProfile } from "@/hooks/useProfile";
import type { Thread } from "@/types/thread";
import { formatQuantity } from "@/utils/formatDuration";
import { formatGroupName, formatMemberName } from "@/utils/formatThread";

import { MemberAvatar } from "./MemberAvatar";
import { RenameGroupForm } from "./RenameGroupForm";
import { ThreadGate } from "./ThreadGate";

function MemberRow({ memberId }: { memberId: string }) {
  const profile = useProfile(memberId);
  const isOwn = memberId === useStores().uid;
  if (profile) return <MusicianRow profile={profile} subtitle={isOwn ? "You" : undefined} />;
  return <ListRow title={formatMemberName(profile)} leading={<MemberAvatar uid={memberId} />} />;
}

function GroupDetails({ group }: { group: Thread }) {
  const [isRenaming, setIsRenaming] = useState(false);
  const hiddenUserIds = useHiddenUserIds();
  const { isMuted, setIsMuted } = useMute(group.id);
  const leave = useLeaveGroup(group);
  const memberIds = group.memberIds.filter((uid) => !hiddenUserIds.includes(uid));

  return (
    <Screen gap="lg" header={<StackHeader title="Group details" />}>
      <ConnectionBanner message="You’re offline. Changes need a connection." />
      <Column gap="md" align="center">
        <IconDisc icon={UsersRound} size="xl" />
        <Text role="heading" variant="subtitle" align="center">
          {formatGroupName(group)}
        </Text>
      </Column>
      <Card gap="none" paddingVertical="xs">
        <ListRow icon={Pencil} title="Rename group" onPress={() => setIsRenaming(true)} />
        <Divider />
        <SwitchRow
          icon={BellOff}
          title="Mute"
          subtitle="No notifications or tab badge"
          value={isMuted}
          onChange={setIsMuted}
        />
      </Card>
      <Section title={formatQuantity(memberIds.length, "member")}>
        <Card gap="none" paddingVertical="xs">
          {memberIds.map((memberId) => (
            <MemberRow key={memberId} memberId={memberId} />
          ))}
        </Card>
      </Section>
      <Button
        variant="danger"
        icon={LogOut}
        label="Leave group"
        isLoading={leave.isPending}
        onPress={leave.mutate}
      />
      <Sheet title="Rename group" isOpen={isRenaming} onClose={() => setIsRenaming(false)}>
        <RenameGroupForm group={group} onRenamed={() => setIsRenaming(false)} />
      </Sheet>
    </Screen>
  );
}

export function GroupDetailsScreen({ threadId }: { threadId: string }) {
  return (
    <ThreadGate
      threadId={threadId}
      skeleton={<SkeletonRows />}
      renderScreen={(thread) =>
        thread.kind === "group" ? <GroupDetails group={thread} /> : <NotFoundScreen />
      }
    />
  );
}
