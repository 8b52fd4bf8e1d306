import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Lock from "lucide-react-native/icons/lock";

import { openMusicianProfile } from "@/components/musician/musicianRoute";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useStores } from "@/context/StoresContext";
import { getPartnerId } from "@/domain/threads";
import { useBuddyRelation, useIsBuddyListLoaded } from "@/hooks/buddies/useBuddies";
import { useBannerSuppression } from "@/hooks/notifications/useBannerSuppression";
import { useProfile } from "@/hooks/useProfile";
import type { Thread } from "@/types/thread";
import { formatGroupName, formatMemberName } from "@/utils/formatThread";

import { DirectThreadMenu } from "./DirectThreadMenu";
import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import { MessageSkeleton } from "./MessageSkeleton";
import { ThreadGate } from "./ThreadGate";

const OFFLINE_MESSAGE = "You’re offline. You can send again once you’re connected.";

function DirectThread({ thread, partnerId }: { thread: Thread; partnerId: string }) {
  const partner = useProfile(partnerId);
  const isBuddy = useBuddyRelation(partnerId) === "buddy";
  const isReadOnly = useIsBuddyListLoaded() && !isBuddy;

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={formatMemberName(partner)}
          action={partner && <DirectThreadMenu threadId={thread.id} partner={partner} />}
        />
      }
      footer={
        isReadOnly ? (
          <Banner
            icon={Lock}
            message="Only buddies can write to each other. You can still read this conversation."
            action={partner ? { label: "Profile", onPress: () => openMusicianProfile(partnerId) } : undefined}
          />
        ) : (
          <MessageComposer threadId={thread.id} />
        )
      }
    >
      <ConnectionBanner message={OFFLINE_MESSAGE} />
      <MessageList thread={thread} />
    </Screen>
  );
}

function GroupThread({ thread }: { thread: Thread }) {
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={formatGroupName(thread)}
          action={
            <IconButton
              icon={Ellipsis}
              label="Group details"
              onPress={() => router.push(`/groups/${thread.id}`)}
            />
          }
        />
      }
      footer={<MessageComposer threadId={thread.id} />}
    >
      <ConnectionBanner message={OFFLINE_MESSAGE} />
      <MessageList thread={thread} />
    </Screen>
  );
}

export function ThreadScreen({ threadId }: { threadId: string }) {
  const { uid } = useStores();
  useBannerSuppression(`/threads/${threadId}`);

  function renderScreen(thread: Thread) {
    const partnerId = getPartnerId(thread, uid);
    return partnerId === null ? (
      <GroupThread thread={thread} />
    ) : (
      <DirectThread thread={thread} partnerId={partnerId} />
    );
  }

  return <ThreadGate threadId={threadId} skeleton={<MessageSkeleton />} renderScreen={renderScreen} />;
}
