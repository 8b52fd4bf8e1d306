import Clock from "lucide-react-native/icons/clock";
import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { spacing } from "@/constants/designTokens";

/** `minutesFieldSchema` parses its text. */
export function MinutesField(props: TextFieldProps) {
  return (
    <TextField
      isLabelHidden
      icon={Clock}
      placeholder="How long?"
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      trailing={
        <Text aria-hidden tone="muted" style={styles.unit}>
          min
        </Text>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  unit: { marginRight: spacing.lg },
});
