import AtSign from "lucide-react-native/icons/at-sign";
import Check from "lucide-react-native/icons/check";
import { type Control, useWatch } from "react-hook-form";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { FormTextField } from "@/components/ui/FormTextField";
import { Icon } from "@/components/ui/Icon";
import { colors, spacing } from "@/constants/designTokens";
import { useHandleAvailability } from "@/hooks/profileForm/useHandleAvailability";
import type { ProfileInput } from "@/types/profile";

type HandleFieldProps = { control: Control<ProfileInput>; currentHandle?: string };

export function HandleField({ control, currentHandle }: HandleFieldProps) {
  const availability = useHandleAvailability(useWatch({ control, name: "handle" }), currentHandle);

  return (
    <FormTextField
      control={control}
      name="handle"
      label="Handle"
      placeholder="your_handle"
      icon={AtSign}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      hint={
        availability === "available"
          ? "That handle is available."
          : "Buddies can search for it. Letters, numbers and _ only."
      }
      error={availability === "taken" ? "That handle is taken." : null}
      trailing={
        <View style={styles.status}>
          {availability === "checking" && (
            <ActivityIndicator aria-label="Checking" color={colors.textMuted} />
          )}
          {availability === "available" && <Icon icon={Check} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { paddingRight: spacing.md },
});
