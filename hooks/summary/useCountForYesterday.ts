import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { addDaysToDate } from "@/domain/calendar";
import { canCountForYesterday, moveSession } from "@/domain/sessions";
import { useAction } from "@/hooks/useAction";
import { useSettings } from "@/hooks/usePracticeLog";
import { useToday } from "@/hooks/useToday";
import type { Session } from "@/types/session";

export function useCountForYesterday(sessions: Session[]) {
  const { clock } = useServices();
  const { practiceLog } = useStores();
  const showToast = useToast();
  const { timeZone } = useSettings();
  const today = useToday();
  const lateSessions = sessions.filter((session) => canCountForYesterday(session, today, timeZone));

  async function moveLateSessions(): Promise<void> {
    for (const session of lateSessions) {
      await practiceLog.saveSession(moveSession(session, addDaysToDate(today, -1), clock.getNow(), timeZone));
    }
  }

  const move = useAction(moveLateSessions, {
    onSuccess: () => showToast("Counted for yesterday", { variant: "success" }),
  });

  return { isOffered: lateSessions.length > 0, countForYesterday: move.mutate };
}
