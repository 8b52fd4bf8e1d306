import UsersRound from "lucide-react-native/icons/users-round";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Row";
import { Skeleton } from "@/components/ui/Skeleton";
import { avatarSizes } from "@/constants/designTokens";

function TileSkeleton() {
  return (
    <Card>
      <Column gap="md" align="center">
        <Skeleton width={avatarSizes.lg} height={avatarSizes.lg} radius="full" />
        <Skeleton width="50%" />
        <Skeleton width="80%" />
        <Skeleton width="40%" />
      </Column>
    </Card>
  );
}

/** Takes the place of the participants until their first snapshot. */
export function RoomPlaceholder({ isLoading }: { isLoading: boolean }) {
  if (!isLoading)
    return (
      <EmptyState
        icon={UsersRound}
        title="Waiting for a connection"
        message="Everyone appears here once you’re connected."
      />
    );

  return (
    <Column accessible role="progressbar" aria-label="Loading the room" isFlexible style={styles.clipped}>
      <Row gap="sm" hasEqualWidths>
        <TileSkeleton />
        <TileSkeleton />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: "hidden" },
});
