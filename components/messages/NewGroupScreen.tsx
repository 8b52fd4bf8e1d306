import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Button } from "@/components/ui/Button";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { FormTextField } from "@/components/ui/FormTextField";
import { OptionRow } from "@/components/ui/OptionRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useBuddyIds } from "@/hooks/buddies/useBuddies";
import { useNewGroupForm } from "@/hooks/messages/useGroupForms";
import { MAX_GROUP_BUDDY_COUNT, MAX_GROUP_NAME_LENGTH } from "@/types/thread";

import { BuddyPicker } from "./BuddyPicker";

export function NewGroupScreen() {
  const { control, buddyIds, buddyError, toggleBuddy, isCreating, submitForm } = useNewGroupForm();
  const hasBuddies = useBuddyIds().length > 0;
  const selectionText =
    buddyIds.length === 0
      ? `Pick up to ${MAX_GROUP_BUDDY_COUNT} buddies`
      : `${buddyIds.length} of ${MAX_GROUP_BUDDY_COUNT} picked`;

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="New group" subtitle={hasBuddies ? selectionText : null} />}
      footer={
        hasBuddies && (
          <>
            <FieldMessage error={buddyError} />
            <Button label="Create group" isLoading={isCreating} onPress={submitForm} />
          </>
        )
      }
    >
      <ConnectionBanner message="You’re offline. Creating a group needs a connection." />
      {hasBuddies && (
        <FormTextField
          control={control}
          name="name"
          label="Group name"
          placeholder="Sunday Quartet"
          maxCharacters={MAX_GROUP_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      <BuddyPicker
        renderBuddy={(profile) => (
          <OptionRow
            role="checkbox"
            title={profile.displayName}
            leading={<MusicianAvatar profile={profile} size="sm" />}
            isSelected={buddyIds.includes(profile.id)}
            onPress={() => toggleBuddy(profile.id)}
          />
        )}
      />
    </Screen>
  );
}
