import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { borderWidths, colors, controlSizes, layout, motion, radii, spacing } from "@/constants/designTokens";
import { useToastState } from "@/context/ToastContext";

const ICONS = { info: Info, success: CircleCheck, error: CircleAlert };

/** Sits under the header, where it covers neither the back button, a footer nor the keyboard. */
export function ToastHost() {
  const { toast, dismissToast } = useToastState();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  if (!toast) return null;

  const { message, variant = "info", action } = toast;
  return (
    <View style={[styles.container, { top: insets.top + controlSizes.header + spacing.sm }]}>
      <Animated.View
        key={message}
        role="alert"
        entering={FadeInUp.duration(motion.transitionMs)}
        style={[styles.toast, !action && styles.passive]}
      >
        <Icon icon={ICONS[variant]} tone={variant === "error" ? "danger" : "accent"} />
        <Text variant="supporting" isFlexible style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: layout.screenPadding,
    right: layout.screenPadding,
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.raised,
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.featuredBorder,
    boxShadow: `0 8px 24px ${colors.background}`,
  },
  passive: { pointerEvents: "none" },
  message: { paddingVertical: spacing.md + spacing.xxs },
});
