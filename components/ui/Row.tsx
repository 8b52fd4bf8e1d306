import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { getFlexStyle, type FlexProps } from "@/components/ui/flexLayout";

type RowProps = FlexProps & {
  isWrapping?: boolean;
  /** Gives every child the same width, as for tiles and button pairs. */
  hasEqualWidths?: boolean;
};

export function Row({
  gap,
  hasEqualWidths,
  align = hasEqualWidths ? "stretch" : "center",
  justify,
  paddingVertical,
  isFlexible,
  isWrapping,
  style,
  children,
  ...props
}: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        getFlexStyle({ gap, align, justify, paddingVertical }),
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
    >
      {hasEqualWidths
        ? Children.map(children, (child) => (child ? <View style={styles.flexible}>{child}</View> : null))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  flexible: { flex: 1 },
  wrapping: { flexWrap: "wrap" },
});
