import Plus from "lucide-react-native/icons/plus";
import UsersRound from "lucide-react-native/icons/users-round";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";

import { ProfileButton } from "@/components/navigation/ProfileButton";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { TabHeader } from "@/components/ui/TabHeader";
import { Text } from "@/components/ui/Text";
import { controlSizes } from "@/constants/designTokens";
import { useJoinedRoom } from "@/hooks/rooms/useRoom";
import { useJoinRoom } from "@/hooks/rooms/useRoomActions";
import { useRoomList } from "@/hooks/rooms/useRoomList";
import { useIsOnline } from "@/hooks/useConnection";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import type { RoomFilter } from "@/types/room";
import { getUserMessage } from "@/utils/userMessages";

import { RoomCard } from "./RoomCard";
import { RoomFormSheet } from "./RoomFormSheet";
import { openRoom } from "./roomRoute";

const FILTER_OPTIONS = [
  { value: "all", label: "All rooms" },
  { value: "buddies", label: "Buddies" },
] as const;

const EMPTY_TEXTS: Record<RoomFilter, { title: string; message: string }> = {
  all: { title: "It’s quiet right now", message: "Open a room, and others can practice beside you." },
  buddies: { title: "No buddies in a room", message: "Open one, and your buddies will find it here." },
};

export function RoomsScreen() {
  const [filter, setFilter] = useState<RoomFilter>("all");
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { query, rooms, isLoading } = useRoomList(filter);
  const joinedRoom = useJoinedRoom();
  const join = useJoinRoom();
  const isOnline = useIsOnline();
  const { isRefreshing, startRefresh } = usePullToRefresh(query.refetch);

  function enterRoom(roomId: string) {
    if (roomId === joinedRoom?.id) return openRoom(roomId);
    if (join.isPending) return;
    join.mutate(roomId, {
      onSuccess: (hasJoined) => hasJoined && openRoom(roomId),
      // A refusal means that the list is out of date.
      onError: () => void query.refetch(),
    });
  }

  const headerActions = (
    <>
      <IconButton
        variant="framed"
        icon={Plus}
        label="New room"
        isDisabled={!isOnline}
        onPress={() => setIsFormOpen(true)}
      />
      <ProfileButton />
    </>
  );
  const emptyState = isOnline ? (
    <EmptyState
      icon={UsersRound}
      {...EMPTY_TEXTS[filter]}
      action={{ label: "Open a room", onPress: () => setIsFormOpen(true) }}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      title="You’re offline"
      message="Rooms need a connection. Your timer doesn’t."
    />
  );

  return (
    <Screen header={<TabHeader title="Rooms" actions={headerActions} />} isScrollable={false}>
      <Text variant="supporting" tone="muted">
        Quiet company while you practice.
      </Text>
      <SegmentedControl label="Rooms to show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      {rooms.length > 0 && <ConnectionBanner message="You’re offline. Rooms need a connection." />}
      <List
        key={filter}
        items={rooms}
        getKey={({ id }) => id}
        renderItem={(room) => (
          <RoomCard
            room={room}
            isJoined={room.id === joinedRoom?.id}
            isJoining={join.isPending && join.variables === room.id}
            onEnter={() => enterRoom(room.id)}
          />
        )}
        // The user's own room moves to the top, where it should come into view.
        scrollAnchor="none"
        emptyState={emptyState}
        isLoading={isOnline && isLoading}
        skeleton={<SkeletonRows bodyHeight={controlSizes.pill} />}
        errorMessage={isOnline && query.isError ? getUserMessage(query.error) : null}
        onRetry={() => void query.refetch()}
        onRefresh={isOnline ? startRefresh : undefined}
        isRefreshing={isRefreshing}
        onLoadMore={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
        isLoadingMore={query.isFetchingNextPage}
      />
      <RoomFormSheet isOpen={isFormOpen} onClose={() => setIsFormOpen(false)} onSaved={openRoom} />
    </Screen>
  );
}
