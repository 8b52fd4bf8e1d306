import Music from "lucide-react-native/icons/music";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";
import type { CurrentPiece } from "@/types/discover";

/** The composer moves to a line of its own when it does not fit beside the title. */
export function PieceLine({ piece }: { piece: CurrentPiece }) {
  return (
    <Card variant="inset" paddingVertical="sm">
      <Row gap="sm">
        <Icon icon={Music} size="sm" />
        <Row isFlexible isWrapping justify="between" style={styles.details}>
          <Text variant="pieceName" numberOfLines={2}>
            {piece.title}
          </Text>
          {piece.composer !== null && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {piece.composer}
            </Text>
          )}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.md },
});
