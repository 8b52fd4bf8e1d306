import { Composer } from "@/components/ui/Composer";
import { useMessageForm } from "@/hooks/messages/useMessageForm";
import { useIsOnline } from "@/hooks/useConnection";
import { MAX_MESSAGE_LENGTH } from "@/types/message";

export function MessageComposer({ threadId }: { threadId: string }) {
  const { control, hasText, submitForm } = useMessageForm(threadId);
  const isOnline = useIsOnline();

  return (
    <Composer
      control={control}
      label="Message"
      placeholder="Message"
      maxCharacters={MAX_MESSAGE_LENGTH}
      canSend={hasText && isOnline}
      onSend={submitForm}
    />
  );
}
