import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useComposerForm } from "@/hooks/useComposerForm";
import { type CommentInput, commentInputSchema } from "@/types/comment";

import { getReactionsQueryKey } from "./queryKeys";

export function useCommentForm(postId: string, onSent: () => void) {
  const { api, device } = useServices();
  const queryClient = useQueryClient();
  // The id changes only after a success, so a double tap or a retry creates one comment.
  const [commentId, setCommentId] = useState(() => device.createId());
  const { control, handleSubmit, reset, hasText } = useComposerForm(commentInputSchema);

  const send = useAction((input: CommentInput) => api.comments.createComment({ postId, commentId }, input), {
    onSuccess() {
      reset();
      setCommentId(device.createId());
      void queryClient.invalidateQueries({ queryKey: getReactionsQueryKey(postId) });
      onSent();
    },
  });

  return {
    control,
    canSend: hasText && !send.isPending,
    submitForm: handleSubmit((values) => send.mutate(values)),
  };
}
