import { queryOptions, useQuery } from "@tanstack/react-query";

import type { Api } from "@/api/createApi";
import { useServices } from "@/context/ServicesContext";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { handleInputSchema } from "@/types/profile";

const TYPING_PAUSE_MS = 400;

/** "unknown" covers an invalid handle, the user's current one, and a check that could not reach the server. */
export type HandleAvailability = "unknown" | "checking" | "available" | "taken";

export function getHandleAvailabilityQuery(api: Api, handle: string) {
  return queryOptions({
    queryKey: ["handleAvailability", handle],
    queryFn: () => api.profiles.isHandleAvailable(handle),
  });
}

export function useHandleAvailability(text: string, currentHandle: string | undefined): HandleAvailability {
  const { api } = useServices();
  const handle = handleInputSchema.safeParse(text).data ?? "";
  const needsCheck = handle !== "" && handle !== currentHandle;
  const hasStoppedTyping = useDebouncedValue(handle, TYPING_PAUSE_MS) === handle;
  const query = useQuery({
    ...getHandleAvailabilityQuery(api, handle),
    enabled: needsCheck && hasStoppedTyping,
  });

  if (!needsCheck || query.isError || query.isPaused) return "unknown";
  if (query.isPending) return "checking";
  return query.data ? "available" : "taken";
}
