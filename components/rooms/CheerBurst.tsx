import HandHeart from "lucide-react-native/icons/hand-heart";
import Music from "lucide-react-native/icons/music";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { Icon } from "@/components/ui/Icon";
import { IconDisc } from "@/components/ui/IconDisc";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { borderWidths, colors, radii, spacing } from "@/constants/designTokens";
import { formatCheer } from "@/utils/formatRoom";

const BURST_MS = 2600;
/** The opacity at each fraction of the burst. */
const FADE = { progress: [0, 0.08, 0.7, 1], opacity: [0, 1, 1, 0] };

/** Each rises from the label to its offset, in points. */
const PARTICLES = [
  { icon: Music, x: -125, y: -120 },
  { icon: Sparkles, x: -85, y: -210 },
  { icon: HandHeart, x: -45, y: -140 },
  { icon: Music, x: 0, y: -240 },
  { icon: Sparkles, x: 40, y: -110 },
  { icon: HandHeart, x: 85, y: -195 },
  { icon: Music, x: 125, y: -130 },
];

function Particle({ icon, x, y, progress }: (typeof PARTICLES)[number] & { progress: SharedValue<number> }) {
  const motionStyle = useAnimatedStyle(() => {
    const distance = 1 - (1 - progress.get()) ** 3;
    return { transform: [{ translateX: x * distance }, { translateY: y * distance }] };
  });

  return (
    <Animated.View style={[styles.particle, motionStyle]}>
      <IconDisc icon={icon} variant="disc" size="sm" />
    </Animated.View>
  );
}

/** Plays once when it mounts. With reduced motion, the label fades in and out without the particles. */
export function CheerBurst({ authorName }: { authorName: string }) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), FADE.progress, FADE.opacity),
  }));
  const message = formatCheer(authorName);
  useAnnouncement(message);

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: BURST_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [progress]);

  return (
    <Animated.View aria-hidden style={[styles.overlay, fadeStyle]}>
      <View style={styles.origin}>
        {!isMotionReduced &&
          PARTICLES.map((particle) => <Particle key={particle.x} {...particle} progress={progress} />)}
        <Row gap="sm" style={styles.label}>
          <Icon icon={HandHeart} />
          <Text variant="supportingStrong" tone="accent" numberOfLines={1} style={styles.text}>
            {message}
          </Text>
        </Row>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    pointerEvents: "none",
  },
  origin: { alignItems: "center" },
  particle: { position: "absolute" },
  label: {
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.full,
    borderWidth: borderWidths.thin,
    borderColor: colors.buttonBorder,
    backgroundColor: colors.accentFill,
  },
  text: { flexShrink: 1 },
});
