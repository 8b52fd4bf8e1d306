import ShieldCheck from "lucide-react-native/icons/shield-check";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { List } from "@/components/ui/List";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useBlocks, useUnblockUser } from "@/hooks/buddies/useBlocks";
import { useIsOnline } from "@/hooks/useConnection";
import type { Block } from "@/types/block";
import { getUserMessage } from "@/utils/userMessages";

function BlockCard({ block }: { block: Block }) {
  const unblock = useUnblockUser();
  return (
    <Card paddingVertical="xs">
      <ListRow
        leading={<Avatar id={block.blockedId} name={block.displayName} />}
        title={block.displayName}
        subtitle={block.handle && `@${block.handle}`}
        subtitleLineCount={1}
        trailing={
          <Button
            variant="text"
            label="Unblock"
            aria-label={`Unblock ${block.displayName}`}
            isDisabled={unblock.isPending && unblock.variables.blockedId === block.blockedId}
            onPress={() => unblock.mutate(block)}
          />
        }
      />
    </Card>
  );
}

export function BlockedUsersScreen() {
  const { data, error, retry } = useBlocks();
  const isOnline = useIsOnline();
  const blocks = [...(data ?? [])].sort((first, second) => second.createdAt - first.createdAt);

  return (
    <Screen header={<StackHeader title="Blocked people" />} isScrollable={false}>
      {blocks.length > 0 && <ConnectionBanner message="You’re offline. Unblocking needs a connection." />}
      <List
        items={blocks}
        getKey={(block) => block.blockedId}
        renderItem={(block) => <BlockCard block={block} />}
        header={
          blocks.length > 0 ? (
            <Text variant="supporting" tone="muted">
              You and these people don’t see each other in Discover, the feed, rooms or messages.
            </Text>
          ) : null
        }
        emptyState={
          data === undefined ? (
            <EmptyState icon={WifiOff} title="You’re offline" message="This list needs a connection." />
          ) : (
            <EmptyState
              icon={ShieldCheck}
              title="No one is blocked"
              message="You can block someone from their profile. They aren’t notified."
            />
          )
        }
        isLoading={isOnline && data === undefined && error === null}
        errorMessage={error && getUserMessage(error)}
        onRetry={retry}
      />
    </Screen>
  );
}
