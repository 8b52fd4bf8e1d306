import ArrowUp from "lucide-react-native/icons/arrow-up";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Button } from "@/components/ui/Button";
import { motion, spacing } from "@/constants/designTokens";

/** Floats over the list, so that its arrival moves nothing. */
export function NewPostsPill({ onPress }: { onPress: () => void }) {
  return (
    <Animated.View entering={FadeIn.duration(motion.transitionMs)} style={styles.pill}>
      <Button variant="solid" icon={ArrowUp} label="New posts" onPress={onPress} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: { position: "absolute", bottom: spacing.md, alignSelf: "center" },
});
