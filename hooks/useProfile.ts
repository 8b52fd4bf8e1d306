import { queryOptions, useQueries, useQuery } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";

import type { Api } from "@/api/createApi";
import { useServices } from "@/context/ServicesContext";
import type { Profile } from "@/types/profile";

const PROFILE_STALE_TIME_MS = 10 * millisecondsInMinute;

/** Its data is null for a user who is blocked, suspended or deleted. */
export function getProfileQuery(api: Api, uid: string) {
  return queryOptions({
    queryKey: ["profile", uid],
    queryFn: () => api.musicians.fetchProfile(uid),
    staleTime: PROFILE_STALE_TIME_MS,
  });
}

/** Undefined while it loads; null for a user who is blocked, suspended or deleted. */
export function useProfile(uid: string): Profile | null | undefined {
  return useQuery(getProfileQuery(useServices().api, uid)).data;
}

/** The profiles of `uids` that have loaded and are visible, in the same order. */
export function useProfiles(uids: readonly string[]): Profile[] {
  const { api } = useServices();
  return useQueries({ queries: uids.map((uid) => getProfileQuery(api, uid)) }).flatMap(
    (query) => query.data ?? [],
  );
}
