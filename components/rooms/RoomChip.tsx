import { StyleSheet } from "react-native";

import { LiveDot } from "@/components/ui/LiveDot";
import { PressableScale } from "@/components/ui/PressableScale";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { borderWidths, colors, controlSizes, radii, spacing } from "@/constants/designTokens";
import { useJoinedRoom } from "@/hooks/rooms/useRoom";

import { openRoom } from "./roomRoute";

/** Names the room that the user is in, and opens it. */
export function RoomChip() {
  const room = useJoinedRoom();
  if (room === null) return null;

  return (
    <PressableScale
      aria-label={`Open your room, ${room.name}`}
      onPress={() => openRoom(room.id)}
      style={styles.target}
    >
      <Row gap="sm" style={styles.pill}>
        <LiveDot />
        <Text variant="supporting" numberOfLines={1} style={styles.label}>
          In {room.name}
        </Text>
      </Row>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    minHeight: controlSizes.touchTarget,
    justifyContent: "center",
  },
  pill: {
    minHeight: controlSizes.pill,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: borderWidths.thin,
    borderColor: colors.featuredBorder,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
});
