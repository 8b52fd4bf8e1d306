import { StyleSheet, View } from "react-native";

import { Column } from "@/components/ui/Column";
import { Divider } from "@/components/ui/Divider";
import { PressableScale } from "@/components/ui/PressableScale";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { avatarSizes, spacing } from "@/constants/designTokens";
import { useStores } from "@/context/StoresContext";
import type { SentMessageRow } from "@/domain/messageRows";
import { useSettings } from "@/hooks/usePracticeLog";
import { useProfile } from "@/hooks/useProfile";
import { useToday } from "@/hooks/useToday";
import type { LocalDate } from "@/types/common";
import type { Message } from "@/types/message";
import { formatRelativeDate } from "@/utils/formatDate";
import { formatMemberName, formatMessageTime } from "@/utils/formatThread";
import { getFirstName } from "@/utils/labels";

import { Bubble } from "./Bubble";
import { MemberAvatar } from "./MemberAvatar";

type ReceivedBubbleProps = { row: SentMessageRow; isInGroup: boolean; onSelect: (message: Message) => void };

function DateHeading({ date }: { date: LocalDate }) {
  return (
    <Column paddingVertical="xs">
      <Divider label={formatRelativeDate(date, useToday())} />
    </Column>
  );
}

function ReceivedBubble({
  row: { message, isRunStart, isRunEnd },
  isInGroup,
  onSelect,
}: ReceivedBubbleProps) {
  const sender = useProfile(message.senderId);
  const senderName = sender ? getFirstName(sender.displayName) : formatMemberName(sender);

  return (
    <Row gap="sm" align="end">
      {isInGroup && (
        <View style={styles.avatar}>{isRunEnd && <MemberAvatar uid={message.senderId} size="xs" />}</View>
      )}
      <PressableScale
        aria-label={`${senderName}: ${message.text}`}
        accessibilityHint="Opens the message’s options"
        hitSlop={spacing.xxs}
        onPress={() => onSelect(message)}
        onLongPress={() => onSelect(message)}
        style={styles.received}
      >
        <Bubble
          text={message.text}
          isOwn={false}
          senderName={isInGroup && isRunStart ? senderName : null}
          hasTail={isRunEnd}
        />
      </PressableScale>
    </Row>
  );
}

/** A message that the server has. The thread's last one shows its time. */
export function SentMessage({ isLast, ...props }: ReceivedBubbleProps & { isLast: boolean }) {
  const { message, headingDate, isRunStart, isRunEnd } = props.row;
  const isOwn = message.senderId === useStores().uid;
  const time = formatMessageTime(message.sentAt, useSettings().timeZone);

  return (
    <Column gap="xs" style={isRunStart ? styles.runStart : styles.continuation}>
      {headingDate !== null && <DateHeading date={headingDate} />}
      {isOwn ? <Bubble text={message.text} isOwn hasTail={isRunEnd} /> : <ReceivedBubble {...props} />}
      {isLast && (
        <Text
          variant="caption"
          tone="faint"
          align={isOwn ? "right" : "left"}
          style={props.isInGroup && styles.indented}
        >
          {isOwn ? `Sent ${time}` : time}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  runStart: { paddingTop: spacing.md },
  continuation: { paddingTop: spacing.xs },
  avatar: { width: avatarSizes.xs },
  received: { maxWidth: "78%" },
  indented: { marginLeft: avatarSizes.xs + spacing.sm },
});
