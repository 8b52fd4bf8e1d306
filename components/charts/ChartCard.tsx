import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";
import type { ChartPager } from "@/hooks/charts/useChartPager";

type ChartCardProps = {
  title: string;
  /** The period's total, or the selected day's. */
  detail: string;
  pager?: ChartPager;
  children: ReactNode;
};

export function ChartCard({ title, detail, pager, children }: ChartCardProps) {
  return (
    <Card gap="sm" paddingVertical="md">
      <Row>
        <Column gap="xxs" isFlexible>
          <Text role="heading" variant="label" tone="faint">
            {title}
          </Text>
          <Text variant="supportingStrong" aria-live="polite">
            {detail}
          </Text>
        </Column>
        {pager && (pager.hasPrevious || pager.hasNext) && (
          <Row style={styles.pager}>
            <IconButton
              icon={ChevronLeft}
              label={`Previous ${pager.unit}`}
              isDisabled={!pager.hasPrevious}
              tone={pager.hasPrevious ? "accent" : "muted"}
              onPress={() => pager.turnPage(-1)}
            />
            <IconButton
              icon={ChevronRight}
              label={`Next ${pager.unit}`}
              isDisabled={!pager.hasNext}
              tone={pager.hasNext ? "accent" : "muted"}
              onPress={() => pager.turnPage(1)}
            />
          </Row>
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The 44-point targets overlap the card's padding.
  pager: { marginVertical: -spacing.xs, marginRight: -spacing.md },
});
