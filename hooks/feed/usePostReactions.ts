import { queryOptions, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import type { Post } from "@/types/post";
import { getUserMessage } from "@/utils/userMessages";

import { getReactionsQueryKey } from "./queryKeys";

/** `reactions` is undefined until it has loaded. A cheer shows at once, and is undone if the server refuses it. */
export function usePostReactions(post: Post) {
  const { api, device } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const reactionsQuery = queryOptions({
    queryKey: getReactionsQueryKey(post.id),
    queryFn: () => api.posts.fetchReactions(post),
  });
  const { queryKey } = reactionsQuery;
  const { data: reactions } = useQuery(reactionsQuery);
  const isCheered = reactions?.viewer === "reader" && reactions.isCheered;

  // Firestore commits one client's writes in order, so the last of several quick taps wins.
  const { mutate: setCheer } = useMutation({
    // The key changes with the post, which detaches a pending mutation from a recycled list row.
    mutationKey: queryKey,
    mutationFn: (nextIsCheered: boolean) => api.posts.setCheer(post.id, nextIsCheered),
    async onMutate(nextIsCheered) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, { viewer: "reader", isCheered: nextIsCheered });
    },
    onError(error, nextIsCheered) {
      showToast(getUserMessage(error));
      queryClient.setQueryData(queryKey, { viewer: "reader", isCheered: !nextIsCheered });
      void queryClient.invalidateQueries({ queryKey });
    },
  });

  return {
    reactions,
    isCheered,
    toggleCheer() {
      device.haptics.playLightImpact();
      setCheer(!isCheered);
    },
  };
}
