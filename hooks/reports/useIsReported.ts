import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { getTargetPath } from "@/domain/reports";
import { useSubscription } from "@/hooks/useSubscription";
import type { Observer } from "@/types/observer";
import type { ReportedTargets, ReportTarget } from "@/types/report";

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
  return useCallback((target) => data?.paths.includes(getTargetPath(target)) ?? false, [data]);
}
