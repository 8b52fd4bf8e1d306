import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

import { FormTextField } from "@/components/ui/FormTextField";
import { MAX_NOTE_LENGTH } from "@/types/session";

type NoteFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
};

export function NoteField<Values extends FieldValues, Output>(props: NoteFieldProps<Values, Output>) {
  return (
    <FormTextField
      {...props}
      label="Note"
      isLabelHidden
      multiline
      placeholder="A note for next time (only you see it)"
      maxCharacters={MAX_NOTE_LENGTH}
    />
  );
}
