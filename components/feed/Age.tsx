import { millisecondsInMinute } from "date-fns/constants";

import { useNow } from "@/hooks/useNow";
import { useSettings } from "@/hooks/usePracticeLog";
import { formatAge } from "@/utils/formatPost";

/** The age of `instant`, as the content of a Text. Only this part re-renders each minute. */
export function Age({ instant }: { instant: number }) {
  return formatAge(instant, useNow(millisecondsInMinute), useSettings().timeZone);
}
