import { useCallback } from "react";

import type { MessageFilter } from "@/domain/threads";
import { useIsReported } from "@/hooks/reports/useIsReported";
import { useHiddenUserIds } from "@/hooks/useConnection";

export function useMessageFilter(): MessageFilter {
  const hiddenUserIds = useHiddenUserIds();
  const isReported = useIsReported();
  return useCallback(
    (threadId, { id, senderId }) =>
      hiddenUserIds.includes(senderId) || isReported({ type: "message", id, parentId: threadId }),
    [hiddenUserIds, isReported],
  );
}
