import { StyleSheet, View } from "react-native";

import { getFlexStyle, type FlexProps } from "@/components/ui/flexLayout";

export function Column({ gap, align, justify, paddingVertical, isFlexible, style, ...props }: FlexProps) {
  return (
    <View
      {...props}
      style={[getFlexStyle({ gap, align, justify, paddingVertical }), isFlexible && styles.flexible, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
