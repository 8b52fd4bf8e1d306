import Lock from "lucide-react-native/icons/lock";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { AvatarStack } from "@/components/ui/AvatarStack";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { LiveDot } from "@/components/ui/LiveDot";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { isRoomFull, listRoomInstruments } from "@/domain/rooms";
import { useHiddenUserIds, useIsOnline } from "@/hooks/useConnection";
import type { RoomSummary } from "@/types/room";
import { formatOccupancy } from "@/utils/formatRoom";
import { formatInstruments, joinDetails } from "@/utils/labels";

const MAX_AVATAR_COUNT = 4;

type RoomCardProps = { room: RoomSummary; isJoined: boolean; isJoining: boolean; onEnter: () => void };

export function RoomCard({ room, isJoined, isJoining, onEnter }: RoomCardProps) {
  const isOnline = useIsOnline();
  const hiddenUserIds = useHiddenUserIds();
  const participants = room.participants.filter(({ id }) => !hiddenUserIds.includes(id));
  const actionLabel = isJoined ? "Open" : "Join";

  return (
    <Card role="group" aria-label={room.name} variant={isJoined ? "featured" : "plain"} gap="sm">
      <Column gap="xxs">
        <Row gap="sm">
          <Text variant="cardTitle" numberOfLines={2} isFlexible>
            {room.name}
          </Text>
          {isJoined && <LiveDot />}
          {room.visibility === "buddies" && <Icon icon={Lock} size="sm" tone="muted" label="Buddies only" />}
          <Text variant="supporting" tone="muted">
            {joinDetails(isRoomFull(room) && "Full", formatOccupancy(room))}
          </Text>
        </Row>
        {room.topic !== null && (
          <Text variant="supporting" tone="muted" numberOfLines={2}>
            {room.topic}
          </Text>
        )}
      </Column>
      <Row gap="sm">
        {participants.length > 0 && (
          <AvatarStack>
            {participants.slice(0, MAX_AVATAR_COUNT).map((participant) => (
              <MusicianAvatar key={participant.id} profile={participant} size="xs" />
            ))}
          </AvatarStack>
        )}
        <Text variant="caption" tone="muted" numberOfLines={2} isFlexible>
          {participants.length === 0
            ? "Nobody here yet"
            : formatInstruments(listRoomInstruments(participants))}
        </Text>
        <Button
          // A seat may have opened since the list loaded, so a full room still asks the server.
          variant={isJoined || !isRoomFull(room) ? "solid" : "secondary"}
          size="small"
          label={actionLabel}
          aria-label={`${actionLabel} ${room.name}`}
          isLoading={isJoining}
          isDisabled={!isJoined && !isOnline}
          onPress={onEnter}
        />
      </Row>
    </Card>
  );
}
