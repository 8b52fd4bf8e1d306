import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useIsReported } from "@/hooks/reports/useIsReported";
import { useHiddenUserIds } from "@/hooks/useConnection";
import { getProfileQuery } from "@/hooks/useProfile";
import type { Post } from "@/types/post";
import type { Profile } from "@/types/profile";

import { getPostQueryKey } from "./queryKeys";
import { removeFeedItem } from "./removeFeedItem";

export interface AuthoredPost {
  post: Post;
  author: Profile;
}

/** `data` is the feed's cached copy until the server has answered, and null for a post that the user may not see. */
export function usePost(postId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const cachedItem = useStore(useStores().feed.cache, ({ items }) => items.find(({ id }) => id === postId));
  const hiddenUserIds = useHiddenUserIds();
  const isReported = useIsReported();

  const query = useQuery({
    queryKey: getPostQueryKey(postId),
    async queryFn(): Promise<AuthoredPost | null> {
      const post = await api.posts.fetchPost(postId);
      if (post === null) removeFeedItem(queryClient, postId);
      const author = post && (await queryClient.fetchQuery(getProfileQuery(api, post.authorId)));
      return post && author && { post, author };
    },
    staleTime: 0,
  });

  const data = query.data === undefined && cachedItem?.kind === "post" ? cachedItem : query.data;
  const isWithheld =
    data && (hiddenUserIds.includes(data.author.id) || isReported({ type: "post", id: postId }));
  return { data: isWithheld ? null : data, error: query.error, retry: () => void query.refetch() };
}
