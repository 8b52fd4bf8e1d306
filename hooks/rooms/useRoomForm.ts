import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";
import { type Room, type RoomInput, roomInputSchema } from "@/types/room";

const NEW_ROOM_INPUT: RoomInput = { name: "", topic: null, capacity: 8, visibility: "public" };

export interface RoomFormOptions {
  /** The room to rename. Without it, the form creates one. */
  room?: Room;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: (roomId: string) => void;
}

export function useRoomForm({ room, onDirtyChange, onSaved }: RoomFormOptions) {
  const { api, device } = useServices();
  const { createRoom } = useStores().room;
  // One id for each form, so a double tap or a retry creates one room.
  const [roomId] = useState(() => room?.id ?? device.createId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(roomInputSchema),
    defaultValues: room ? roomInputSchema.parse(room) : NEW_ROOM_INPUT,
  });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  const save = useAction(
    async (input: RoomInput) => {
      if (room) await api.rooms.renameRoom(roomId, { name: input.name, topic: input.topic });
      else await createRoom(roomId, input);
    },
    { onSuccess: () => onSaved(roomId) },
  );

  return { control, isSaving: save.isPending, submitForm: handleSubmit((input) => save.mutate(input)) };
}
