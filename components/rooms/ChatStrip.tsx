import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useWindowDimensions } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { ChatEntry } from "@/hooks/rooms/useRoomChat";

import { ChatLine } from "./ChatLine";

/** Below this window height, more than one line would cover the first row of participants. */
const TALL_WINDOW_HEIGHT = 640;
const MAX_ENTRY_COUNT = 3;

/** The latest lines of the chat. Pressing it opens all of it. */
export function ChatStrip({ entries, onPress }: { entries: ChatEntry[]; onPress: () => void }) {
  const entryCount = useWindowDimensions().height < TALL_WINDOW_HEIGHT ? 1 : MAX_ENTRY_COUNT;

  return (
    <Card paddingVertical="md" onPress={onPress}>
      <Row gap="sm" align="start">
        <Column gap="xs" isFlexible>
          {entries.slice(-entryCount).map((entry) => (
            <ChatLine key={entry.id} entry={entry} lineCount={1} />
          ))}
          {entries.length === 0 && (
            <Text variant="supporting" tone="muted">
              All quiet. Say hello, or just play.
            </Text>
          )}
        </Column>
        <Icon icon={ChevronUp} tone="faint" label="Show chat" />
      </Row>
    </Card>
  );
}
