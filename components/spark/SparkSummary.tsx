import CircleCheck from "lucide-react-native/icons/circle-check";
import Sparkles from "lucide-react-native/icons/sparkles";

import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useIsNarrow } from "@/components/ui/useIsNarrow";
import type { Spark } from "@/types/spark";
import { joinDetails, SPARK_TYPE_LABELS } from "@/utils/labels";

export function SparkSummary({ spark }: { spark: Spark }) {
  const isDone = spark.status === "done";
  const isNarrow = useIsNarrow();

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Icon icon={isDone ? CircleCheck : Sparkles} size="sm" />
        <Text variant="label" tone="accent" isFlexible>
          {joinDetails(isNarrow ? "Spark" : "Daily Spark", isDone ? "Done" : SPARK_TYPE_LABELS[spark.type])}
        </Text>
        {!isDone && (
          <Text variant="caption" tone="muted">
            {spark.minutes} min
          </Text>
        )}
      </Row>
      <Text variant="cardTitle">{spark.title}</Text>
      <Text variant="supporting" tone="muted">
        {isDone ? "Nicely done. A new Spark comes tomorrow." : spark.body}
      </Text>
    </Column>
  );
}
