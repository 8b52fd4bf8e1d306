import type { Ref } from "react";
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { motion, opacities } from "@/constants/designTokens";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type PressableScaleProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** The base of every control. With reduced motion it dims on press but does not scale. */
export function PressableScale({ style, onPressIn, onPressOut, ...props }: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;

  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - opacities.pressed),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, pressStyle]}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, { duration: motion.pressMs }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, { duration: motion.transitionMs }));
        onPressOut?.(event);
      }}
    />
  );
}
