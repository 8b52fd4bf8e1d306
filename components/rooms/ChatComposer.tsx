import HandHeart from "lucide-react-native/icons/hand-heart";
import Send from "lucide-react-native/icons/send-horizontal";

import { Column } from "@/components/ui/Column";
import { FormTextField } from "@/components/ui/FormTextField";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { useChatForm } from "@/hooks/rooms/useChatForm";
import { useSendCheer } from "@/hooks/rooms/useCheers";
import { MAX_ROOM_MESSAGE_LENGTH, type OutgoingRoomMessage } from "@/types/roomMessage";

type ChatComposerProps = {
  roomId: string;
  isReadOnly: boolean;
  onSend: (message: OutgoingRoomMessage) => void;
};

/** Its button cheers while the field is empty, and sends otherwise. */
export function ChatComposer({ roomId, isReadOnly, onSend }: ChatComposerProps) {
  const { control, hasText, submitForm } = useChatForm(onSend);
  const { canCheer, sendCheer } = useSendCheer(roomId);

  return (
    <Row gap="sm" align="start">
      <Column isFlexible>
        <FormTextField
          control={control}
          name="text"
          label="Message"
          isLabelHidden
          placeholder="Say something kind"
          maxCharacters={MAX_ROOM_MESSAGE_LENGTH}
          returnKeyType="send"
          submitBehavior="submit"
          readOnly={isReadOnly}
          onSubmitEditing={hasText ? submitForm : undefined}
        />
      </Column>
      <Column paddingVertical="xxs">
        {hasText ? (
          <IconButton
            variant="disc"
            icon={Send}
            label="Send message"
            isDisabled={isReadOnly}
            onPress={submitForm}
          />
        ) : (
          <IconButton
            variant="disc"
            icon={HandHeart}
            label="Cheer everyone on"
            isDisabled={isReadOnly || !canCheer}
            onPress={sendCheer}
          />
        )}
      </Column>
    </Row>
  );
}
