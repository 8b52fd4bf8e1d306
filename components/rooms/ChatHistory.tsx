import Flag from "lucide-react-native/icons/flag";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { ReportSheet } from "@/components/reports/ReportSheet";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { controlSizes } from "@/constants/designTokens";
import type { ChatEntry } from "@/hooks/rooms/useRoomChat";
import type { ReportTarget } from "@/types/report";
import type { OutgoingRoomMessage } from "@/types/roomMessage";

import { ChatLine } from "./ChatLine";

type ChatHistoryProps = {
  roomId: string;
  entries: ChatEntry[];
  isLoading: boolean;
  isReadOnly: boolean;
  onResend: (message: OutgoingRoomMessage) => void;
  onClose: () => void;
};

export function ChatHistory({ roomId, entries, isLoading, isReadOnly, onResend, onClose }: ChatHistoryProps) {
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  function renderAction({ id, text, authorName, isOwn, hasFailed }: ChatEntry) {
    if (text === null) return null;
    if (hasFailed)
      return (
        <Button
          variant="text"
          label="Try again"
          isDisabled={isReadOnly}
          onPress={() => onResend({ id, text })}
        />
      );
    if (isOwn) return null;
    return (
      <IconButton
        icon={Flag}
        size="sm"
        tone="faint"
        label={`Report the message by ${authorName}`}
        isDisabled={isReadOnly}
        onPress={() => setReportTarget({ type: "roomMessage", id, parentId: roomId })}
      />
    );
  }

  return (
    <>
      <Section title="Chat" action={{ label: "Show musicians", onPress: onClose }} />
      <List
        // The list starts at the bottom only when it mounts with its rows.
        key={String(isLoading)}
        items={entries}
        isLoading={isLoading}
        getKey={({ id }) => id}
        renderItem={(entry) => (
          <Row gap="sm" style={styles.row}>
            <Column paddingVertical="xs" isFlexible>
              <ChatLine entry={entry} />
            </Column>
            {renderAction(entry)}
          </Row>
        )}
        hasGaps={false}
        scrollAnchor="end"
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title="All quiet"
            message="No messages yet. The chat lasts as long as the room."
          />
        }
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: controlSizes.touchTarget },
});
