import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";

/** The summary leaves the store only after the sheet has closed, so its content stays during the transition. */
export function useSummarySheet() {
  const isFocused = useIsFocused();
  const dismiss = useAction(useStores().timer.dismissSummary);
  const [closeRequest, setCloseRequest] = useState<{ afterClosed?: () => void } | null>(null);

  return {
    isOpen: isFocused && closeRequest === null,

    closeSheet: (afterClosed?: () => void) => setCloseRequest({ afterClosed }),

    finishClosing() {
      // Without a request, another route has covered the tab, and the sheet reopens on return.
      if (closeRequest === null) return;
      dismiss.mutate();
      closeRequest.afterClosed?.();
    },
  };
}
