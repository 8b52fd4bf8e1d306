import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useConfirm } from "@/context/DialogContext";

/** Asks before the back button or gesture leaves a screen that has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await confirm({
      title: "Discard your changes?",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
