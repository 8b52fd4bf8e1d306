import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { FormTextField } from "@/components/ui/FormTextField";
import { MAX_RECORDING_TITLE_LENGTH, recordingTitleSchema } from "@/types/recording";

const renameFormSchema = z.object({ title: recordingTitleSchema });

export function RenameForm({ title, onSubmit }: { title: string; onSubmit: (title: string) => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: { title },
  });
  const submitForm = handleSubmit((values) => onSubmit(values.title));

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="title"
        label="Name"
        maxCharacters={MAX_RECORDING_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label="Save" onPress={submitForm} />
    </Column>
  );
}
