import { StyleSheet, View } from "react-native";

import { IconDisc, type IconDiscProps } from "@/components/ui/IconDisc";
import { PressableScale } from "@/components/ui/PressableScale";
import { controlSizes, opacities } from "@/constants/designTokens";

type IconButtonProps = IconDiscProps & {
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  onPressOut?: () => void;
  isDisabled?: boolean;
};

export function IconButton({
  label,
  onPress,
  onLongPress,
  onPressOut,
  isDisabled = false,
  variant = "plain",
  ...discProps
}: IconButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      onPressOut={onPressOut}
      style={styles.target}
    >
      <View style={isDisabled && styles.disabled}>
        <IconDisc variant={variant} {...discProps} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: controlSizes.touchTarget,
    minHeight: controlSizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: opacities.disabled },
});
