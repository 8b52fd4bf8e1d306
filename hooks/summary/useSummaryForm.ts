import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useStores } from "@/context/StoresContext";
import { applySummaryEntry, isLongRun } from "@/domain/sessions";
import { useSummaryAutosave } from "@/hooks/timer/useSummaryAutosave";
import { useAction } from "@/hooks/useAction";
import type { Session } from "@/types/session";
import { type SummaryEntry, summaryFormSchema } from "@/types/sessionForm";
import { toWholeMinutes } from "@/utils/formatDuration";

export function useSummaryForm(sessions: Session[]) {
  const { practiceLog } = useStores();
  const form = useForm({
    resolver: zodResolver(summaryFormSchema),
    defaultValues: {
      note: sessions.at(-1)?.note ?? null,
      mood: sessions.at(-1)?.mood ?? null,
      corrections: sessions
        .filter(isLongRun)
        .map(({ id, durationSec }) => ({ sessionId: id, minutes: String(toWholeMinutes(durationSec)) })),
    },
  });
  useSummaryAutosave(sessions, form);
  const save = useAction((entry: SummaryEntry) =>
    Promise.all(applySummaryEntry(sessions, entry).map(practiceLog.saveSession)),
  );

  /** `onSaved` does not run when a field is invalid or the save fails. */
  function saveForm(onSaved?: () => void): void {
    void form.handleSubmit((entry) => save.mutate(entry, { onSuccess: () => onSaved?.() }))();
  }

  return { control: form.control, saveForm };
}
