import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FooterFade } from "@/components/ui/FooterFade";
import { TopGlow } from "@/components/ui/TopGlow";
import { colors, layout, spacing, type Spacing } from "@/constants/designTokens";

type ScreenProps = {
  /** Stays at the top: a TabHeader, a StackHeader or any other element. */
  header?: ReactNode;
  /** Stays at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself, as a List does. */
  isScrollable?: boolean;
  gap?: Spacing;
  children?: ReactNode;
};

export function Screen({ header, footer, isScrollable = true, gap = "md", children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);
  // A visible tab bar already covers the bottom inset.
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const contentStyle = [styles.content, { gap: spacing[gap] }];

  return (
    <View style={styles.screen}>
      <TopGlow />
      {isScrollable ? (
        <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: footer ? bottomInset : 0 }]}>
          <View style={styles.header}>{header}</View>
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + spacing.huge}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            style={styles.fill}
            contentContainerStyle={[contentStyle, { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) }]}
          >
            {children}
          </KeyboardAwareScrollView>
          {footer ? (
            <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }}>
              <View
                style={styles.footer}
                onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              >
                <FooterFade color={colors.background} />
                {footer}
              </View>
            </KeyboardStickyView>
          ) : null}
        </View>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.fill}>
          <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
            <View style={styles.header}>{header}</View>
            <View style={[contentStyle, styles.fill]}>{children}</View>
            {footer ? (
              <View style={styles.footer}>
                <FooterFade color={colors.background} />
                {footer}
              </View>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { paddingHorizontal: layout.screenPadding },
  content: { flexGrow: 1, paddingHorizontal: layout.screenPadding, paddingTop: spacing.sm },
  footer: {
    gap: spacing.md,
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
});
