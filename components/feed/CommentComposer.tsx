import { Composer } from "@/components/ui/Composer";
import { useCommentForm } from "@/hooks/feed/useCommentForm";
import { useIsOnline } from "@/hooks/useConnection";
import { MAX_COMMENT_LENGTH } from "@/types/comment";

export function CommentComposer({ postId, onSent }: { postId: string; onSent: () => void }) {
  const { control, canSend, submitForm } = useCommentForm(postId, onSent);
  const isOnline = useIsOnline();

  return (
    <Composer
      control={control}
      label="Comment"
      placeholder="Say something kind"
      maxCharacters={MAX_COMMENT_LENGTH}
      canSend={canSend && isOnline}
      onSend={submitForm}
    />
  );
}
