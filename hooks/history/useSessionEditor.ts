import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useConfirm } from "@/context/DialogContext";
import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { editSession } from "@/domain/sessionEdit";
import { useAction } from "@/hooks/useAction";
import { useConfirmDiscard } from "@/hooks/useConfirmDiscard";
import { useSettings } from "@/hooks/usePracticeLog";
import type { Session } from "@/types/session";
import { type SessionEntry, sessionFormSchema, type SessionFormValues } from "@/types/sessionForm";
import { toWholeMinutes } from "@/utils/formatDuration";

function toFormValues({ localDate, pieceId, note, mood, durationSec }: Session): SessionFormValues {
  return { localDate, pieceId, note, mood, minutes: String(toWholeMinutes(durationSec)) };
}

/** The form reads `session` once, when the caller mounts. */
export function useSessionEditor(session: Session, onClose: () => void) {
  const { clock, device } = useServices();
  const { practiceLog } = useStores();
  const { timeZone } = useSettings();
  const showToast = useToast();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(sessionFormSchema), defaultValues: toFormValues(session) });

  const save = useAction(async (entry: SessionEntry) => {
    await practiceLog.saveSession(editSession(session, entry, clock.getNow(), timeZone));
    device.haptics.playSuccess();
    onClose();
  });

  const restore = useAction(() => practiceLog.saveSession(session));

  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: "Delete this session?",
      message: "Its minutes leave your totals and your streak. Badges stay.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await practiceLog.deleteRecord("sessions", session.id);
    onClose();
    showToast("Session deleted", { action: { label: "Undo", onPress: () => restore.mutate() } });
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return {
    control,
    submitForm: handleSubmit((entry) => save.mutate(entry)),
    deleteSession: () => remove.mutate(),
    requestClose,
  };
}
