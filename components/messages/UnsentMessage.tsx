import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";
import { useIsOnline } from "@/hooks/useConnection";
import type { OutboxEntry } from "@/types/message";

import { Bubble } from "./Bubble";

function FailureActions({ messageId }: { messageId: string }) {
  const { messages } = useStores();
  // Offline, the SDK may still hold a write that timed out, and would send it after a deletion.
  const isOffline = !useIsOnline();
  const remove = useAction(() => messages.removeMessages(({ id }) => id === messageId));

  return (
    <Row gap="md" justify="end" isWrapping>
      <Text role="alert" variant="caption" tone="danger">
        Not sent
      </Text>
      <Button variant="text" tone="muted" label="Delete" isDisabled={isOffline} onPress={remove.mutate} />
      <Button
        variant="text"
        label="Try again"
        isDisabled={isOffline}
        onPress={() => messages.retryMessage(messageId)}
      />
    </Row>
  );
}

export function UnsentMessage({ entry }: { entry: OutboxEntry }) {
  return (
    <Column gap="xs" style={styles.row}>
      <Bubble text={entry.text} isOwn hasTail />
      {entry.status === "failed" ? (
        <FailureActions messageId={entry.id} />
      ) : (
        <Text variant="caption" tone="faint" align="right">
          Sending…
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
});
