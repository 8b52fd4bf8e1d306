import type { FlashListRef } from "@shopify/flash-list";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useEffect, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { END_THRESHOLD, List } from "@/components/ui/List";
import type { MessageRow } from "@/domain/messageRows";
import { useMessages } from "@/hooks/messages/useMessages";
import { useIsOnline } from "@/hooks/useConnection";
import type { Message } from "@/types/message";
import type { Thread } from "@/types/thread";
import { getUserMessage } from "@/utils/userMessages";

import { MessageMenu } from "./MessageMenu";
import { MessageSkeleton } from "./MessageSkeleton";
import { OfflineState } from "./OfflineState";
import { SentMessage } from "./SentMessage";
import { UnsentMessage } from "./UnsentMessage";

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distance <= layoutMeasurement.height * END_THRESHOLD;
}

export function MessageList({ thread }: { thread: Thread }) {
  const { rows, error, retry, hasEarlierMessages, isLoadingMore, loadMore } = useMessages(thread.id);
  const isOnline = useIsOnline();
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const isNearEndRef = useRef(true);
  const lastRow = rows?.at(-1);
  const lastUnsentId = lastRow?.type === "unsent" ? lastRow.id : null;

  // Sending shows the new message even when the user had scrolled back.
  useEffect(() => {
    if (lastUnsentId !== null) listRef.current?.scrollToEnd();
  }, [lastUnsentId]);

  if (rows === undefined) {
    if (!isOnline) return <OfflineState />;
    return error ? <ErrorState message={getUserMessage(error)} onRetry={retry} /> : <MessageSkeleton />;
  }

  function renderRow(row: MessageRow) {
    if (row.type === "unsent") return <UnsentMessage entry={row.entry} />;
    return (
      <SentMessage
        row={row}
        isInGroup={thread.kind === "group"}
        isLast={row.id === lastRow?.id}
        onSelect={setSelectedMessage}
      />
    );
  }

  const canLoadMore = hasEarlierMessages && isOnline;
  return (
    <Column
      isFlexible
      onLayout={() => {
        if (isNearEndRef.current) listRef.current?.scrollToEnd({ animated: false });
      }}
    >
      <List
        ref={listRef}
        items={rows}
        getKey={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        hasGaps={false}
        header={
          canLoadMore ? (
            <Button
              variant="text"
              label="Show earlier messages"
              isLoading={isLoadingMore}
              onPress={loadMore}
            />
          ) : null
        }
        emptyState={
          <EmptyState icon={MessageCircle} title="Say hello" message="Your conversation starts here." />
        }
        errorMessage={error && getUserMessage(error)}
        onRetry={retry}
        onStartReached={canLoadMore ? loadMore : undefined}
        onScroll={({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
          isNearEndRef.current = isNearEnd(nativeEvent);
        }}
        scrollAnchor="end"
      />
      <MessageMenu threadId={thread.id} message={selectedMessage} onClose={() => setSelectedMessage(null)} />
    </Column>
  );
}
