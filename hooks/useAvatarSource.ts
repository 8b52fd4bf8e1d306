import { skipToken, useQuery } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import type { Profile } from "@/types/profile";

/** Null without a photo, and until its URL has loaded. */
export function useAvatarSource({
  id,
  avatarFileId,
}: Pick<Profile, "id" | "avatarFileId">): { uri: string } | null {
  const { api } = useServices();
  const { data: uri } = useQuery({
    queryKey: ["avatarUrl", id, avatarFileId],
    queryFn: avatarFileId === null ? skipToken : () => api.avatars.fetchAvatarUrl(id, avatarFileId),
    // A new photo has a new avatarFileId, so a URL never goes stale.
    staleTime: Infinity,
  });
  return uri === undefined ? null : { uri };
}
