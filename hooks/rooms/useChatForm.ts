import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import { countCharacters } from "@/domain/text";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { type OutgoingRoomMessage, roomMessageInputSchema } from "@/types/roomMessage";

export function useChatForm(onSend: (message: OutgoingRoomMessage) => void) {
  const { device } = useServices();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(roomMessageInputSchema),
    defaultValues: { text: "" },
  });
  const hasText = countCharacters(useWatch({ control, name: "text" })) > 0;
  useDiscardGuard(hasText);

  const submitForm = handleSubmit(({ text }) => {
    reset();
    onSend({ id: device.createId(), text });
  });

  return { control, hasText, submitForm };
}
