import { StyleSheet, View } from "react-native";

import { Avatar, type AvatarProps } from "@/components/ui/Avatar";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing, type AvatarSize } from "@/constants/designTokens";

type AvatarStackProps = {
  people: readonly Pick<AvatarProps, "id" | "name" | "source">[];
  size?: AvatarSize;
  maxCount?: number;
};

export function AvatarStack({ people, size = "xs", maxCount = 4 }: AvatarStackProps) {
  const overflowCount = people.length - maxCount;

  return (
    <Row aria-hidden>
      {people.slice(0, maxCount).map(({ id, name, source }, index) => (
        <View key={id} style={index > 0 && styles.overlapping}>
          <Avatar id={id} name={name} source={source} size={size} />
        </View>
      ))}
      {overflowCount > 0 && (
        <Text variant="captionStrong" tone="muted" style={styles.overflow}>
          +{overflowCount}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  overlapping: { marginLeft: -spacing.sm },
  overflow: { marginLeft: spacing.xs },
});
