import HandHeart from "lucide-react-native/icons/hand-heart";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { ChatEntry } from "@/hooks/rooms/useRoomChat";
import { formatCheer } from "@/utils/formatRoom";

const EN_SPACE = "\u2002";

export function ChatLine({ entry, lineCount }: { entry: ChatEntry; lineCount?: number }) {
  const { authorName, text, sentAt, hasFailed } = entry;

  if (text === null) {
    return (
      <Row gap="sm">
        <Icon icon={HandHeart} size="sm" />
        <Text variant="supporting" tone="muted" numberOfLines={lineCount} isFlexible>
          {formatCheer(authorName)}
        </Text>
      </Row>
    );
  }
  return (
    <Text variant="supporting" tone={sentAt === null ? "muted" : "default"} numberOfLines={lineCount}>
      <Text variant="supportingStrong" tone={hasFailed ? "danger" : "accent"}>
        {hasFailed ? "Not sent" : authorName}
      </Text>
      {EN_SPACE}
      {text}
    </Text>
  );
}
