import { useQueries, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useConfirm } from "@/context/DialogContext";
import { useServices } from "@/context/ServicesContext";
import { useIsReported } from "@/hooks/reports/useIsReported";
import { useAction } from "@/hooks/useAction";
import { useHiddenUserIds } from "@/hooks/useConnection";
import { getProfileQuery } from "@/hooks/useProfile";
import { useWindowSubscription } from "@/hooks/useWindowSubscription";
import type { Comment } from "@/types/comment";
import type { Observer } from "@/types/observer";
import type { Profile } from "@/types/profile";

import { getReactionsQueryKey } from "./queryKeys";

const COMMENT_PAGE_SIZE = 50;

export type AuthoredComment = Comment & { author: Profile };

/** The latest comments, the oldest first, without those that the user has reported or whose author is hidden. */
export function useComments(postId: string) {
  const { api } = useServices();
  const hiddenUserIds = useHiddenUserIds();
  const isReported = useIsReported();
  const { data, error, retry, maxCount, loadMore } = useWindowSubscription(
    useCallback(
      (count: number, observer: Observer<Comment[]>) =>
        api.comments.subscribeToComments(postId, count, observer),
      [api, postId],
    ),
    COMMENT_PAGE_SIZE,
  );

  const visibleComments = (data ?? []).filter(
    ({ id, authorId }) =>
      !hiddenUserIds.includes(authorId) && !isReported({ type: "comment", id, parentId: postId }),
  );
  const authorQueries = useQueries({
    queries: [...new Set(visibleComments.map(({ authorId }) => authorId))].map((uid) =>
      getProfileQuery(api, uid),
    ),
  });
  const failedQueries = authorQueries.filter((query) => query.isLoadingError);

  return {
    comments: visibleComments.flatMap((comment): AuthoredComment[] => {
      const author = authorQueries.find((query) => query.data?.id === comment.authorId)?.data;
      return author ? [{ ...comment, author }] : [];
    }),
    isLoading: (data === undefined && error === null) || authorQueries.some((query) => query.isPending),
    error: error ?? failedQueries[0]?.error ?? null,
    retry() {
      retry();
      for (const query of failedQueries) void query.refetch();
    },
    showEarlier: data?.length === maxCount ? loadMore : null,
  };
}

/** Asks, then deletes. */
export function useDeleteComment(postId: string): (commentId: string) => Promise<void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const deletion = useAction(api.comments.deleteComment, {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getReactionsQueryKey(postId) }),
  });

  return async (commentId) => {
    if (await confirm({ title: "Delete this comment?", confirmLabel: "Delete", isDestructive: true })) {
      deletion.mutate({ postId, commentId });
    }
  };
}
