import { Controller } from "react-hook-form";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { FormTextField } from "@/components/ui/FormTextField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { useJoinedRoom } from "@/hooks/rooms/useRoom";
import { type RoomFormOptions, useRoomForm } from "@/hooks/rooms/useRoomForm";
import {
  MAX_ROOM_CAPACITY,
  MAX_ROOM_NAME_LENGTH,
  MAX_ROOM_TOPIC_LENGTH,
  MIN_ROOM_CAPACITY,
} from "@/types/room";

const VISIBILITY_OPTIONS = [
  { value: "public", label: "Everyone" },
  { value: "buddies", label: "Buddies only" },
] as const;

export function RoomForm(options: RoomFormOptions) {
  const { control, isSaving, submitForm } = useRoomForm(options);
  const joinedRoom = useJoinedRoom();
  const isNew = options.room === undefined;

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Evening Strings"
        autoCapitalize="words"
        maxCharacters={MAX_ROOM_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="topic"
        label="Topic"
        placeholder="Slow practice (optional)"
        returnKeyType="done"
        maxCharacters={MAX_ROOM_TOPIC_LENGTH}
      />
      {isNew && (
        <>
          <Controller
            control={control}
            name="capacity"
            render={({ field }) => (
              <Stepper
                label="Seats"
                value={field.value}
                min={MIN_ROOM_CAPACITY}
                max={MAX_ROOM_CAPACITY}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="visibility"
            render={({ field }) => (
              <Column gap="sm">
                <Text variant="supportingStrong">Who can join</Text>
                <SegmentedControl
                  label="Who can join"
                  options={VISIBILITY_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              </Column>
            )}
          />
          <Text variant="caption" tone="muted">
            A room shares timers and chat, never sound.
            {joinedRoom !== null && !isSaving && ` You’ll leave ${joinedRoom.name}.`}
          </Text>
        </>
      )}
      <Button label={isNew ? "Create room" : "Save"} isLoading={isSaving} onPress={submitForm} />
    </Column>
  );
}
