import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { useComposerForm } from "@/hooks/useComposerForm";
import { messageInputSchema } from "@/types/message";
import { getUserMessage } from "@/utils/userMessages";

export function useMessageForm(threadId: string) {
  const { messages } = useStores();
  const showToast = useToast();
  const { control, getValues, handleSubmit, reset, hasText } = useComposerForm(messageInputSchema);

  const submitForm = handleSubmit(async ({ text }) => {
    // Validation is asynchronous, so the first tap of a double tap may have emptied the field by now.
    if (getValues("text") === "") return;
    reset({ text: "" });
    try {
      await messages.sendMessage(threadId, text);
    } catch (error) {
      reset({ text });
      showToast(getUserMessage(error));
    }
  });

  return { control, hasText, submitForm };
}
