import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { Column } from "@/components/ui/Column";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import {
  borderWidths,
  colors,
  controlSizes,
  MAX_FONT_SCALE,
  radii,
  spacing,
  textVariants,
} from "@/constants/designTokens";

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only, as under a Section title or in a composer. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string | null;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Shows the remaining characters near this limit. Unlike `maxLength`, it never truncates the text. */
  maxCharacters?: number;
  /** Starts a multiline field at the height of one line, as in a message composer. */
  isCompact?: boolean;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  maxCharacters,
  isCompact,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text aria-hidden variant="supportingStrong">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} tone={isFocused ? "accent" : "faint"} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? undefined}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textFaint}
          selectionColor={colors.buttonBorder}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.multiline && !isCompact && styles.tall,
            isCompact && inputProps.value === "" && styles.collapsed,
            style,
          ]}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} text={inputProps.value} maxCharacters={maxCharacters} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.background,
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.focusBorder },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: spacing.md + spacing.xxs, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: controlSizes.field - 2 * borderWidths.thin,
    paddingHorizontal: spacing.md + spacing.xxs,
    // A lineHeight would move the text of a single-line input off center on iOS.
    fontSize: textVariants.input.fontSize,
    color: colors.text,
    // The frame's border is the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    maxHeight: controlSizes.multilineFieldMax,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: textVariants.input.lineHeight,
    textAlignVertical: "top",
  },
  // A multiline input keeps its grown height when its value is cleared, as after sending a message.
  collapsed: { height: controlSizes.field - 2 * borderWidths.thin },
  tall: { minHeight: controlSizes.multilineField },
});
