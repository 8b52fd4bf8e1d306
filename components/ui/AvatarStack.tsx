import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/designTokens";

/** Overlaps its children, which are avatars of the size "xs". */
export function AvatarStack({ children }: { children: ReactNode }) {
  return (
    <Row aria-hidden>
      {Children.map(children, (avatar, index) => (
        <View style={index > 0 && styles.overlapping}>{avatar}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  overlapping: { marginLeft: -spacing.sm },
});
