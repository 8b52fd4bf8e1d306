import { MAX_HANDLE_LENGTH } from "@/types/profile";

import { splitSearchWords } from "./text";

/** "Inês Carvalho" gives "ines_carvalho". A name without Latin letters or digits gives "". */
export function suggestHandle(displayName: string): string {
  return splitSearchWords(displayName)
    .map((word) => word.replace(/[^a-z0-9]/g, ""))
    .filter(Boolean)
    .join("_")
    .slice(0, MAX_HANDLE_LENGTH);
}
