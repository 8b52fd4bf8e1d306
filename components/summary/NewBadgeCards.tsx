import { getBadgeIcon } from "@/components/badges/badgeIcons";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { IconDisc } from "@/components/ui/IconDisc";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useNewBadges } from "@/hooks/summary/useNewBadges";

export function NewBadgeCards() {
  return useNewBadges().map((badge) => (
    <Card key={badge.code} accessible variant="featured" paddingVertical="md">
      <Row gap="md">
        <IconDisc icon={getBadgeIcon(badge)} />
        <Column isFlexible>
          <Text variant="label" tone="accent">
            New badge
          </Text>
          <Text variant="bodyStrong">{badge.name}</Text>
        </Column>
      </Row>
    </Card>
  ));
}
