import { secondsInMinute } from "date-fns/constants";

import type { Session } from "@/types/session";
import type { SessionEntry } from "@/types/sessionForm";

import { moveSession } from "./sessions";

/** The form shows whole minutes, so a length that the user left alone keeps its seconds. */
export function editSession(session: Session, entry: SessionEntry, now: Date, timeZone: string): Session {
  const { localDate, minutes, ...fields } = entry;
  const isSameLength = minutes === Math.floor(session.durationSec / secondsInMinute);
  const durationSec = isSameLength ? session.durationSec : minutes * secondsInMinute;
  return moveSession({ ...session, ...fields, durationSec }, localDate, now, timeZone);
}
