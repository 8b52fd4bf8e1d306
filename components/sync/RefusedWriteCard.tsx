import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useConfirm } from "@/context/DialogContext";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/hooks/useToday";
import type { PendingWrite } from "@/types/pendingWrite";
import { describeWrite } from "@/utils/describeWrite";

export function RefusedWriteCard({ write }: { write: PendingWrite }) {
  const { syncQueue } = useStores().practiceLog;
  const confirm = useConfirm();
  const { title, details } = describeWrite(write, useToday());
  const retry = useAction(() => syncQueue.enqueueWrite(write));
  const discard = useAction(async () => {
    const isConfirmed = await confirm({
      title: "Discard this change?",
      message: "It exists only on this phone.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) await syncQueue.discardRefusedWrite(write);
  });

  return (
    <Card>
      <Column gap="xs">
        <Text variant="bodyStrong">{title}</Text>
        {details !== "" && (
          <Text variant="supporting" tone="muted" selectable>
            {details}
          </Text>
        )}
      </Column>
      <Row gap="sm" hasEqualWidths>
        <Button label="Discard" variant="secondary" size="small" onPress={() => discard.mutate()} />
        <Button label="Try again" size="small" onPress={() => retry.mutate()} />
      </Row>
    </Card>
  );
}
