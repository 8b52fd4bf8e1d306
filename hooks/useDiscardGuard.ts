import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useConfirmDiscard } from "./useConfirmDiscard";

/** Asks before the back button or gesture leaves a screen that has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
