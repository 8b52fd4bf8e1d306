import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";
import type { Post } from "@/types/post";
import type { Profile } from "@/types/profile";
import { formatShareText } from "@/utils/formatPost";

export function useSharePost(post: Post, author: Profile): () => void {
  const { device } = useServices();
  const { uid } = useStores();
  const share = useAction(() =>
    device.sharing.shareText(formatShareText({ post, authorName: author.displayName, viewerId: uid })),
  );
  return () => share.mutate();
}
