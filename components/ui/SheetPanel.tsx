import X from "lucide-react-native/icons/x";
import { useEffect, type ReactNode } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { FooterFade } from "@/components/ui/FooterFade";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { SheetScrollView } from "@/components/ui/SheetScrollView";
import { Text } from "@/components/ui/Text";
import { borderWidths, colors, controlSizes, layout, motion, radii, spacing } from "@/constants/designTokens";

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
const TIMING = { duration: motion.transitionMs, easing: Easing.out(Easing.quad) };

export type SheetPanelProps = {
  isOpen: boolean;
  /** Requests closing, after a drag, a tap outside or Android's back button. The sheet stays until `isOpen` is false. */
  onClose: () => void;
  title?: string;
  /** Names a sheet without `title` for screen readers. */
  label?: string;
  /** Stays at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself, as a List does. The sheet then takes its maximum height. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function SheetPanel({
  isOpen,
  onClose,
  title,
  footer,
  isScrollable = true,
  children,
}: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(windowHeight);

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, openProgress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, TIMING));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={onClose}
      style={[styles.container, { paddingTop: insets.top + spacing.xxl }, !isOpen && styles.closing]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        {/* A titled sheet has a Close button; otherwise the scrim is the screen reader's way out. */}
        <Pressable
          role="button"
          aria-label="Close"
          aria-hidden={Boolean(title)}
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, !isScrollable && styles.fill, { paddingBottom: insets.bottom }, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.handle}>
            <View style={styles.grabber} />
            {title ? (
              <Row gap="sm" style={styles.titleRow}>
                <Text role="heading" variant="cardTitle" numberOfLines={2} isFlexible style={styles.title}>
                  {title}
                </Text>
                <IconButton icon={X} label="Close" tone="muted" onPress={onClose} />
              </Row>
            ) : null}
          </View>
        </GestureDetector>
        {isScrollable ? (
          <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.content}>
            <FooterFade color={colors.sheet} />
            {footer}
          </View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  closing: { pointerEvents: "none" },
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    marginHorizontal: -borderWidths.thin,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: borderWidths.thin,
    borderBottomWidth: 0,
    borderColor: colors.divider,
  },
  handle: { minHeight: spacing.xxl, paddingTop: spacing.sm },
  grabber: {
    alignSelf: "center",
    width: controlSizes.pill,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  titleRow: { paddingLeft: layout.screenPadding, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  title: { paddingVertical: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
