import { useRouter } from "expo-router";
import Play from "lucide-react-native/icons/play";
import Shuffle from "lucide-react-native/icons/shuffle";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import X from "lucide-react-native/icons/x";
import { useRef } from "react";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { IconDisc } from "@/components/ui/IconDisc";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { SparkActions } from "@/hooks/spark/useSparkActions";
import type { Spark } from "@/types/spark";
import { formatQuantity } from "@/utils/formatDuration";
import { SPARK_TYPE_LABELS } from "@/utils/labels";

import { SPARK_TYPE_DETAILS } from "./sparkTypeDetails";

type SparkSheetProps = { spark: Spark; actions: SparkActions; isOpen: boolean; onClose: () => void };

function getSwapHint({ isOnline, remainingSwapCount }: SparkActions): string {
  if (!isOnline) return "Swapping needs a connection.";
  if (remainingSwapCount === 0) return "No swaps left today.";
  return `${formatQuantity(remainingSwapCount, "swap")} left today.`;
}

export function SparkSheet({ spark, actions, isOpen, onClose }: SparkSheetProps) {
  const router = useRouter();
  const afterCloseRef = useRef<(() => void) | null>(null);

  function closeAndRun(action: () => void) {
    afterCloseRef.current = action;
    onClose();
  }

  function handleClosed() {
    afterCloseRef.current?.();
    afterCloseRef.current = null;
  }

  const footer = (
    <Column gap="sm">
      <Button
        label={spark.status === "accepted" ? "Open in timer" : "Accept"}
        icon={Play}
        isIconFilled
        isDisabled={actions.isSwapping}
        onPress={() => closeAndRun(actions.acceptSpark)}
      />
      <Row gap="sm" hasEqualWidths>
        <Button
          variant="secondary"
          label="Swap"
          icon={Shuffle}
          isLoading={actions.isSwapping}
          isDisabled={!actions.isOnline || actions.remainingSwapCount === 0}
          onPress={actions.swapSpark}
        />
        <Button
          variant="secondary"
          label="Dismiss"
          icon={X}
          isDisabled={actions.isSwapping}
          onPress={() => closeAndRun(actions.dismissSpark)}
        />
      </Row>
      <Text variant="caption" tone="muted" align="center">
        {getSwapHint(actions)}
      </Text>
    </Column>
  );

  return (
    <Sheet label="Daily Spark" isOpen={isOpen} onClose={onClose} onClosed={handleClosed} footer={footer}>
      <Row gap="md">
        <IconDisc icon={SPARK_TYPE_DETAILS[spark.type].icon} />
        <Column isFlexible gap="xxs">
          <Text variant="label" tone="accent">
            {SPARK_TYPE_LABELS[spark.type]}
          </Text>
          <Text variant="supporting" tone="muted">
            About {spark.minutes} minutes
          </Text>
        </Column>
        <IconButton
          icon={SlidersHorizontal}
          label="Spark preferences"
          tone="muted"
          onPress={() => closeAndRun(() => router.push("/settings/spark"))}
        />
      </Row>
      <Column gap="sm" aria-live="polite">
        <Text role="heading" variant="subtitle">
          {spark.title}
        </Text>
        <Text variant="input" tone="muted">
          {spark.body}
        </Text>
      </Column>
    </Sheet>
  );
}
