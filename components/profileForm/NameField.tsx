import type { Control } from "react-hook-form";

import { FormTextField } from "@/components/ui/FormTextField";
import type { TextFieldProps } from "@/components/ui/TextField";
import { MAX_DISPLAY_NAME_LENGTH, type ProfileInput } from "@/types/profile";

type NameFieldProps = Pick<TextFieldProps, "onChangeText"> & { control: Control<ProfileInput> };

export function NameField(props: NameFieldProps) {
  return (
    <FormTextField
      {...props}
      name="displayName"
      label="Name"
      placeholder="Your name"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      maxCharacters={MAX_DISPLAY_NAME_LENGTH}
    />
  );
}
