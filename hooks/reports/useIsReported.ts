import { useMutationState } from "@tanstack/react-query";
import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { getTargetPath } from "@/domain/reports";
import { useSubscription } from "@/hooks/useSubscription";
import type { Observer } from "@/types/observer";
import { type ReportedTargets, reportInputSchema, type ReportTarget } from "@/types/report";

import { REPORT_MUTATION_KEY } from "./useReportForm";

/** A predicate for the targets that the user has reported, which lists leave out. Call it once for a list. */
export function useIsReported(): (target: ReportTarget) => boolean {
  const { api } = useServices();
  const { uid } = useStores();
  const { data } = useSubscription(
    useCallback(
      (observer: Observer<ReportedTargets | null>) => api.reports.subscribeToReportedTargets(uid, observer),
      [api, uid],
    ),
  );
  // A report takes effect when its call succeeds, without waiting for the listener.
  const sentPaths = useMutationState({
    filters: { mutationKey: REPORT_MUTATION_KEY, status: "success" },
    select: ({ state }) => getTargetPath(reportInputSchema.parse(state.variables).target),
  });

  return useCallback(
    (target) => [...sentPaths, ...(data?.paths ?? [])].includes(getTargetPath(target)),
    [data, sentPaths],
  );
}
