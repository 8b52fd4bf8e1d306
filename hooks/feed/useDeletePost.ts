import { useQueryClient } from "@tanstack/react-query";

import { useConfirm } from "@/context/DialogContext";
import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { useAction } from "@/hooks/useAction";
import type { Post } from "@/types/post";

import { getPostQueryKey, PUBLIC_WINS_QUERY_KEY } from "./queryKeys";
import { removeFeedItem } from "./removeFeedItem";

const WARNINGS: Record<Post["kind"], string> = {
  win: "Its cheers and comments go with it.",
  session: "Its cheers and comments go with it. Your sessions stay in your history.",
};

/** Asks, deletes the post and removes it from every loaded list. */
export function useDeletePost(onDeleted?: () => void): (post: Post) => Promise<void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();

  const deletion = useAction(api.posts.deletePost, {
    onSuccess(_, postId) {
      onDeleted?.();
      removeFeedItem(queryClient, postId);
      queryClient.setQueryData(getPostQueryKey(postId), null);
      void queryClient.invalidateQueries({ queryKey: PUBLIC_WINS_QUERY_KEY });
      showToast("Post deleted");
    },
  });

  return async ({ id, kind }) => {
    const isConfirmed = await confirm({
      title: "Delete this post?",
      message: WARNINGS[kind],
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  };
}
