import { useRef } from "react";

import { Sheet } from "@/components/ui/Sheet";
import { useGuardedClose } from "@/hooks/useGuardedClose";
import type { Room } from "@/types/room";

import { RoomForm } from "./RoomForm";

type RoomFormSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** The room to rename. Without it, the sheet creates one. */
  room?: Room;
  /** Runs after the sheet has closed, so it can navigate. */
  onSaved?: (roomId: string) => void;
};

export function RoomFormSheet({ isOpen, onClose, room, onSaved }: RoomFormSheetProps) {
  const { requestClose, setIsDirty } = useGuardedClose(onClose);
  const savedRoomIdRef = useRef<string | null>(null);

  function reportSavedRoom() {
    if (savedRoomIdRef.current !== null) onSaved?.(savedRoomIdRef.current);
    savedRoomIdRef.current = null;
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={requestClose}
      onClosed={reportSavedRoom}
      title={room ? "Rename room" : "New room"}
    >
      <RoomForm
        room={room}
        onDirtyChange={setIsDirty}
        onSaved={(roomId) => {
          savedRoomIdRef.current = roomId;
          onClose();
        }}
      />
    </Sheet>
  );
}
