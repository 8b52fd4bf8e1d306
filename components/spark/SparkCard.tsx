import Check from "lucide-react-native/icons/check";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useDailySpark } from "@/hooks/spark/useDailySpark";
import { useSparkActions } from "@/hooks/spark/useSparkActions";

import { SparkSheet } from "./SparkSheet";
import { SparkSummary } from "./SparkSummary";

export function SparkCard() {
  const spark = useDailySpark();
  const actions = useSparkActions(spark);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {spark.status === "dismissed" && (
        <Banner
          icon={Sparkles}
          message="Spark set aside for today."
          action={{ label: "Undo", onPress: actions.restoreSpark }}
        />
      )}
      {spark.status === "done" && (
        <Card>
          <SparkSummary spark={spark} />
        </Card>
      )}
      {(spark.status === "offered" || spark.status === "accepted") && (
        <Card
          variant="featured"
          gap="sm"
          accessibilityHint="Accept, swap or dismiss"
          onPress={() => setIsSheetOpen(true)}
        >
          <SparkSummary spark={spark} />
          {spark.status === "accepted" && (
            <Row gap="sm">
              <Icon icon={Check} size="sm" />
              <Text variant="supportingStrong" tone="accent" isFlexible>
                Accepted
              </Text>
            </Row>
          )}
        </Card>
      )}
      <SparkSheet
        spark={spark}
        actions={actions}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
