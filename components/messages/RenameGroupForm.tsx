import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { FormTextField } from "@/components/ui/FormTextField";
import { useRenameGroupForm } from "@/hooks/messages/useGroupForms";
import { MAX_GROUP_NAME_LENGTH, type Thread } from "@/types/thread";

export function RenameGroupForm({ group, onRenamed }: { group: Thread; onRenamed: () => void }) {
  const { control, isSaving, submitForm } = useRenameGroupForm(group, onRenamed);

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="name"
        label="Group name"
        hint="Everyone in the group sees it."
        maxCharacters={MAX_GROUP_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label="Save" isLoading={isSaving} onPress={submitForm} />
    </Column>
  );
}
