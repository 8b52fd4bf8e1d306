import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/ui/TextField";

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "value" | "onBlur" | "ref"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
};

/** A TextField bound to a react-hook-form field. The field's validation error takes precedence over `error`. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  onChangeText,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ""}
      error={fieldState.error?.message ?? error}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
