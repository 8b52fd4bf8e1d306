import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { createManualSession } from "@/domain/sessions";
import { navigateBack } from "@/hooks/navigateBack";
import { useAction } from "@/hooks/useAction";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useSettings } from "@/hooks/usePracticeLog";
import { useToday } from "@/hooks/useToday";
import { listCurrentBadges } from "@/stores/practiceLog/listCurrentBadges";
import type { Badge } from "@/types/badge";
import { type SessionEntry, sessionFormSchema } from "@/types/sessionForm";
import { formatQuantity } from "@/utils/formatDuration";

function formatSavedMessage(minutes: number, newBadges: Badge[]): string {
  const message = `${formatQuantity(minutes, "minute")}, saved.`;
  if (newBadges.length === 0) return message;
  const names = newBadges.map((badge) => badge.name).join(", ");
  return `${message} ${newBadges.length === 1 ? "New badge" : "New badges"}: ${names}`;
}

export function useQuickLogForm() {
  const { clock, device } = useServices();
  const { practiceLog } = useStores();
  const showToast = useToast();
  const { timeZone } = useSettings();
  const today = useToday();
  // The id is fixed when the form opens, so a double tap saves one session.
  const [sessionId] = useState(() => device.createId());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(sessionFormSchema),
    defaultValues: { localDate: today, minutes: "", pieceId: null, mood: null, note: "" },
  });

  async function saveEntry(entry: SessionEntry): Promise<Badge[]> {
    const previousBadges = listCurrentBadges(practiceLog, today);
    await practiceLog.saveSession(createManualSession(sessionId, entry, clock.getNow(), timeZone));
    return listCurrentBadges(practiceLog, today).filter((badge) => !previousBadges.includes(badge));
  }

  const save = useAction(saveEntry, {
    onSuccess(newBadges, { minutes }) {
      device.haptics.playSuccess();
      showToast(formatSavedMessage(minutes, newBadges), { variant: "success" });
    },
  });

  useDiscardGuard(formState.isDirty && !save.isSuccess);

  // Leaving waits for the render that turns the discard confirmation off.
  useEffect(() => {
    if (save.isSuccess) navigateBack();
  }, [save.isSuccess]);

  return {
    control,
    isSaving: save.isPending || save.isSuccess,
    submitForm: handleSubmit((entry) => save.mutate(entry)),
  };
}
