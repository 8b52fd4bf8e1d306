import { useSummarySessions } from "@/hooks/summary/useSummarySessions";

import { SummarySheet } from "./SummarySheet";

export function TimerSummary() {
  const sessions = useSummarySessions();
  const lastSession = sessions.at(-1);
  return lastSession ? <SummarySheet sessions={sessions} lastSession={lastSession} /> : null;
}
