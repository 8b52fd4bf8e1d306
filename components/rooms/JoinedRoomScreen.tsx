import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";

import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useStores } from "@/context/StoresContext";
import { useNewCheer } from "@/hooks/rooms/useCheers";
import { useParticipants } from "@/hooks/rooms/useParticipants";
import { useRoomState } from "@/hooks/rooms/useRoom";
import { useLeaveRoom } from "@/hooks/rooms/useRoomActions";
import { useRoomChat } from "@/hooks/rooms/useRoomChat";
import { useIsOnline } from "@/hooks/useConnection";
import type { RoomReference } from "@/types/room";
import { CHAT_MESSAGE_COUNTS } from "@/types/roomMessage";

import { ChatComposer } from "./ChatComposer";
import { ChatHistory } from "./ChatHistory";
import { ChatStrip } from "./ChatStrip";
import { CheerBurst } from "./CheerBurst";
import { ParticipantGrid } from "./ParticipantGrid";
import { RoomPlaceholder } from "./RoomPlaceholder";
import { RoomSubheader } from "./RoomSubheader";
import { RoomTimerControls } from "./RoomTimerControls";

export function JoinedRoomScreen({ joinedRoom }: { joinedRoom: RoomReference }) {
  const roomStore = useStores().room;
  const { room, hasError } = useRoomState();
  const [isChatOpen, setIsChatOpen] = useState(false);
  const [chatMessageCount, setChatMessageCount] = useState(CHAT_MESSAGE_COUNTS.strip);
  const { participants, subscription: presence } = useParticipants(room);
  const { entries, sendMessage, subscription: chat } = useRoomChat(joinedRoom.id, room, chatMessageCount);
  const newCheer = useNewCheer(chat.data, entries);
  const leave = useLeaveRoom();
  const isOnline = useIsOnline();
  const hasListenerError = hasError || presence.error !== null || chat.error !== null;
  const isReadOnly = !isOnline || hasListenerError || room === null;

  function openChat() {
    setIsChatOpen(true);
    // Offline, a new listener would replace the loaded messages with nothing.
    if (!isReadOnly) setChatMessageCount(CHAT_MESSAGE_COUNTS.history);
  }

  function retryListeners() {
    roomStore.retry();
    presence.retry();
    chat.retry();
  }

  function renderContent() {
    if (room === null || presence.data === undefined) {
      return <RoomPlaceholder isLoading={isOnline && !hasListenerError} />;
    }
    if (isChatOpen) {
      return (
        <ChatHistory
          roomId={room.id}
          entries={entries}
          isLoading={chat.data === undefined}
          isReadOnly={isReadOnly}
          onResend={sendMessage}
          onClose={() => setIsChatOpen(false)}
        />
      );
    }
    return <ParticipantGrid room={room} participants={participants} isReadOnly={isReadOnly} />;
  }

  const header = (
    <>
      <StackHeader
        title={(room ?? joinedRoom).name}
        action={<Button variant="text" label="Leave" onPress={() => leave.mutate()} />}
      />
      {room !== null && <RoomSubheader room={room} isReadOnly={isReadOnly} />}
    </>
  );
  const footer = (
    <Column gap="sm">
      {!isChatOpen && chat.data !== undefined && <ChatStrip entries={entries} onPress={openChat} />}
      <ChatComposer roomId={joinedRoom.id} isReadOnly={isReadOnly} onSend={sendMessage} />
      <RoomTimerControls />
    </Column>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false} gap="sm">
      <ConnectionBanner message="You’re offline. The room is read-only; your timer still works." />
      {isOnline && hasListenerError && (
        <Banner
          icon={WifiOff}
          message="Connection lost. The room is read-only for now."
          action={{ label: "Try again", onPress: retryListeners }}
        />
      )}
      {renderContent()}
      {newCheer !== null && <CheerBurst key={newCheer.sentAt} authorName={newCheer.authorName} />}
    </Screen>
  );
}
