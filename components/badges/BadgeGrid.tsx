import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { PressableScale } from "@/components/ui/PressableScale";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";
import type { BadgeProgress } from "@/domain/badgeProgress";
import { formatBadgeProgress } from "@/utils/formatBadge";

import { BadgeDetails } from "./BadgeDetails";
import { BadgeMedal } from "./BadgeMedal";

const COLUMN_COUNT = 4;

/** One row: the last earned badges, followed by at least one that is still ahead. */
function listPreviewBadges(badges: readonly BadgeProgress[]): BadgeProgress[] {
  const earnedCount = badges.filter((badge) => badge.isEarned).length;
  return badges.slice(0, Math.max(COLUMN_COUNT, earnedCount + 1)).slice(-COLUMN_COUNT);
}

/** `badges` must list the earned ones first, as `listBadgeProgress` does. */
export function BadgeGrid({ badges }: { badges: readonly BadgeProgress[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [selection, setSelection] = useState({ code: "", isOpen: false });
  if (badges.length === 0) return null;

  const selectedBadge = badges.find((badge) => badge.code === selection.code);
  const closeSheet = () => setSelection({ ...selection, isOpen: false });
  const expandAction = {
    label: isExpanded ? "Show fewer" : `Show all ${badges.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section title="Badges" action={badges.length > COLUMN_COUNT ? expandAction : undefined}>
      <Row isWrapping align="start">
        {(isExpanded ? badges : listPreviewBadges(badges)).map((badge) => (
          <PressableScale
            key={badge.code}
            aria-label={`${badge.name}, ${badge.isEarned ? "earned" : formatBadgeProgress(badge)}`}
            onPress={() => setSelection({ code: badge.code, isOpen: true })}
            style={styles.cell}
          >
            <BadgeMedal badge={badge} />
            <Text variant="caption" tone={badge.isEarned ? "default" : "faint"} align="center">
              {badge.name}
            </Text>
          </PressableScale>
        ))}
      </Row>
      <Sheet
        isOpen={selection.isOpen}
        onClose={closeSheet}
        label={selectedBadge?.name}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        {selectedBadge && <BadgeDetails badge={selectedBadge} />}
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: `${100 / COLUMN_COUNT}%`,
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
});
