import Send from "lucide-react-native/icons/send-horizontal";

import { Column } from "@/components/ui/Column";
import { FormTextField } from "@/components/ui/FormTextField";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { useCommentForm } from "@/hooks/feed/useCommentForm";
import { useIsOnline } from "@/hooks/useConnection";
import { MAX_COMMENT_LENGTH } from "@/types/comment";

export function CommentComposer({ postId, onSent }: { postId: string; onSent: () => void }) {
  const { control, canSend, submitForm } = useCommentForm(postId, onSent);
  const isOnline = useIsOnline();

  return (
    <Row gap="sm" align="start">
      <Column isFlexible>
        <FormTextField
          control={control}
          name="text"
          label="Comment"
          isLabelHidden
          placeholder="Say something kind"
          maxCharacters={MAX_COMMENT_LENGTH}
          multiline
          isCompact
        />
      </Column>
      <Column paddingVertical="xxs">
        <IconButton
          variant="disc"
          icon={Send}
          label="Send comment"
          isDisabled={!canSend || !isOnline}
          onPress={submitForm}
        />
      </Column>
    </Row>
  );
}
