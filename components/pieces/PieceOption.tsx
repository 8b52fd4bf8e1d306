import Check from "lucide-react-native/icons/check";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";

type PieceOptionProps = { title: string; details: string; isSelected: boolean; onPress: () => void };

export function PieceOption({ title, details, isSelected, onPress }: PieceOptionProps) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? "featured" : "tile"}
      paddingVertical="md"
      onPress={onPress}
    >
      <Row gap="md">
        <Column isFlexible>
          <Text variant="pieceName" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="supporting" tone="muted" numberOfLines={1}>
            {details}
          </Text>
        </Column>
        {isSelected && <Icon icon={Check} />}
      </Row>
    </Card>
  );
}
