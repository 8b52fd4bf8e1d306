import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { borderWidths, colors, radii, spacing } from "@/constants/designTokens";
import { SIGN_IN_CODE_LENGTH } from "@/types/signIn";

/** iOS delivers no touch to a view with an opacity of 0.01 or less. */
const MIN_TOUCHABLE_OPACITY = 0.02;

type CodeFieldProps = { code: string; isInvalid: boolean; onChangeText: (text: string) => void };

/** One invisible input covers the digit cells, so paste, autofill and screen readers see a single field. */
export function CodeField({ code, isInvalid, onChangeText }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Row aria-hidden gap="sm" hasEqualWidths>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index < code.length && styles.filled,
              isInvalid && styles.invalid,
              isFocused && index === code.length && styles.focused,
            ]}
          >
            <Text variant="statLarge">{code[index] ?? " "}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: "center",
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  filled: { backgroundColor: colors.accentFill, borderColor: colors.featuredBorder },
  invalid: { borderColor: colors.dangerBorder },
  focused: { borderColor: colors.focusBorder },
  input: { ...StyleSheet.absoluteFill, opacity: MIN_TOUCHABLE_OPACITY, color: colors.transparent },
});
