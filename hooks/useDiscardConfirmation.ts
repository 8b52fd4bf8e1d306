import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useConfirm } from "@/context/DialogContext";

/** While `hasUnsavedInput`, asks before any navigation closes the screen, including a swipe or the back button. */
export function useDiscardConfirmation(hasUnsavedInput: boolean, title: string): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await confirm({
      title,
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
