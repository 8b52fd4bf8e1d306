import Clock from "lucide-react-native/icons/clock";

import { TextField, type TextFieldProps } from "@/components/ui/TextField";

/** `minutesFieldSchema` parses its text. */
export function MinutesField(props: TextFieldProps) {
  return (
    <TextField
      isLabelHidden
      icon={Clock}
      placeholder="Minutes"
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      {...props}
    />
  );
}
