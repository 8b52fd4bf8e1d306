import { useEffect, useEffectEvent } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { applySummaryEntry } from "@/domain/sessions";
import { useAction } from "@/hooks/useAction";
import type { Session } from "@/types/session";
import { type SummaryEntry, summaryFormSchema, type SummaryFormValues } from "@/types/sessionForm";

const AUTOSAVE_DELAY_MS = 2000;

/** Saves the note and the mood after a pause in input and when the user leaves the app, which may then be killed. */
export function useSummaryAutosave(
  sessions: Session[],
  { getValues, subscribe }: UseFormReturn<SummaryFormValues, unknown, SummaryEntry>,
): void {
  const { appState } = useServices().device;
  const { practiceLog } = useStores();
  const save = useAction(practiceLog.saveSession);

  const saveNoteAndMood = useEffectEvent(() => {
    // A correction is left out, because a partly typed number is valid too.
    const { data: entry } = summaryFormSchema.safeParse({ ...getValues(), corrections: [] });
    if (entry) for (const session of applySummaryEntry(sessions, entry)) save.mutate(session);
  });

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribeFromForm = subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(saveNoteAndMood, AUTOSAVE_DELAY_MS);
      },
    });
    const unsubscribeFromAppState = appState.subscribe((isForeground) => {
      if (!isForeground && timeoutId !== undefined) saveNoteAndMood();
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribeFromForm();
      unsubscribeFromAppState();
    };
  }, [appState, subscribe]);
}
