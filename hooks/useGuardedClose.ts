import { useState } from "react";

import { useConfirmDiscard } from "./useConfirmDiscard";

/** `requestClose` calls `onClose`, after a confirmation if the form has reported unsaved input through `setIsDirty`. */
export function useGuardedClose(onClose: () => void) {
  const confirmDiscard = useConfirmDiscard();
  const [isDirty, setIsDirty] = useState(false);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return { requestClose, setIsDirty };
}
