import { useServices } from "@/context/ServicesContext";
import { useComposerForm } from "@/hooks/useComposerForm";
import { type OutgoingRoomMessage, roomMessageInputSchema } from "@/types/roomMessage";

export function useChatForm(onSend: (message: OutgoingRoomMessage) => void) {
  const { device } = useServices();
  const { control, handleSubmit, reset, hasText } = useComposerForm(roomMessageInputSchema);

  const submitForm = handleSubmit(({ text }) => {
    reset();
    onSend({ id: device.createId(), text });
  });

  return { control, hasText, submitForm };
}
