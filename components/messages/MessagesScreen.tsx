import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import SquarePen from "lucide-react-native/icons/square-pen";

import { ProfileButton } from "@/components/navigation/ProfileButton";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useInbox } from "@/hooks/messages/useInbox";
import { useIsOnline } from "@/hooks/useConnection";
import { getUserMessage } from "@/utils/userMessages";

import { OfflineState } from "./OfflineState";
import { ThreadRow } from "./ThreadRow";

function openNewMessage() {
  router.push("/threads/new");
}

function MessagesHeader() {
  return (
    <TabHeader
      title="Messages"
      actions={
        <>
          <IconButton variant="framed" icon={SquarePen} label="New message" onPress={openNewMessage} />
          <ProfileButton />
        </>
      }
    />
  );
}

export function MessagesScreen() {
  const { summaries, error, retry, hasMore, isLoadingMore, loadMore } = useInbox();
  const isOnline = useIsOnline();
  const isLoaded = summaries !== undefined;

  return (
    <Screen isScrollable={false} header={<MessagesHeader />}>
      {isLoaded && <ConnectionBanner message="You’re offline. Messages need a connection." />}
      <List
        items={summaries ?? []}
        getKey={({ thread }) => thread.id}
        renderItem={(summary) => <ThreadRow summary={summary} />}
        emptyState={
          isLoaded ? (
            <EmptyState
              icon={MessageCircle}
              title="No messages yet"
              message="Ask about a fingering, plan a rehearsal or just say hello to a buddy."
              action={{ label: "Write a message", onPress: openNewMessage }}
            />
          ) : (
            <OfflineState />
          )
        }
        isLoading={!isLoaded && isOnline && error === null}
        errorMessage={error && getUserMessage(error)}
        onRetry={retry}
        onLoadMore={hasMore && isOnline ? loadMore : undefined}
        isLoadingMore={isLoadingMore && isOnline}
        scrollAnchor="none"
      />
    </Screen>
  );
}
