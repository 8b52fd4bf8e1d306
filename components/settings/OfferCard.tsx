import type { LucideIcon } from "lucide-react-native";

import type { Action } from "@/components/ui/action";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { IconDisc } from "@/components/ui/IconDisc";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";

type OfferCardProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  accept: Action & { isLoading?: boolean };
  decline: Action;
};

/** A suggestion on Home that the user accepts or declines once. */
export function OfferCard({ icon, title, message, accept, decline }: OfferCardProps) {
  return (
    <Card gap="sm" paddingVertical="md">
      <Row gap="md">
        <IconDisc icon={icon} />
        <Column gap="xxs" isFlexible>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="supporting" tone="muted">
            {message}
          </Text>
        </Column>
      </Row>
      <Row gap="lg" justify="end" isWrapping>
        <Button variant="text" tone="muted" {...decline} />
        <Button variant="solid" {...accept} />
      </Row>
    </Card>
  );
}
