import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import { spacing } from "@/constants/designTokens";

type SheetScrollViewProps = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

/**
 * Scrolls to the focused field after the keyboard has shortened the sheet. KeyboardAwareScrollView does not fit here:
 * it assumes that the scroll view stays in position, and a sheet rises with the keyboard.
 */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.huge) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
});
