import type { LucideIcon } from "lucide-react-native";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { ListRow } from "@/components/ui/ListRow";
import { colors, motion, opacities, radii } from "@/constants/designTokens";

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

type SwitchRowProps = {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch, so its target is larger than the 28-point track. */
export function SwitchRow({ title, subtitle, icon, value, onChange, isDisabled }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.transitionMs }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle ?? undefined}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.textMuted,
  },
  thumbOn: { backgroundColor: colors.textOnAccent },
});
