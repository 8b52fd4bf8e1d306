import { millisecondsInMinute } from "date-fns/constants";

import { toLocalDate } from "@/domain/calendar";
import type { LocalDate } from "@/types/common";

import { useNow } from "./useNow";
import { useSettings } from "./usePracticeLog";

/** The current date in the profile's time zone. */
export function useToday(): LocalDate {
  return toLocalDate(useNow(millisecondsInMinute), useSettings().timeZone);
}
