import { router } from "expo-router";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useThread } from "@/hooks/messages/useThread";
import { useIsOnline } from "@/hooks/useConnection";
import type { Thread } from "@/types/thread";
import { getUserMessage } from "@/utils/userMessages";

import { OfflineState } from "./OfflineState";

type ThreadGateProps = {
  threadId: string;
  skeleton: ReactElement;
  renderScreen: (thread: Thread) => ReactElement;
};

/** Shows the loading, offline, error and unavailable states of a screen that needs a thread. */
export function ThreadGate({ threadId, skeleton, renderScreen }: ThreadGateProps) {
  const { thread, error, retry } = useThread(threadId);
  const isOnline = useIsOnline();
  if (thread) return renderScreen(thread);

  function renderState() {
    if (thread === null) {
      return (
        <EmptyState
          icon={MessageCircleOff}
          title="Not available"
          message="This conversation isn’t available."
          action={{ label: "Go to Messages", onPress: () => router.dismissTo("/messages") }}
        />
      );
    }
    if (!isOnline) return <OfflineState />;
    return error ? <ErrorState message={getUserMessage(error)} onRetry={retry} /> : skeleton;
  }

  return <Screen header={<StackHeader />}>{renderState()}</Screen>;
}
