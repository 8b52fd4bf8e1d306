import { useConfirm } from "@/context/DialogContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { useAction } from "@/hooks/useAction";
import type { RecordingChanges } from "@/stores/recordings/recordingEditor";
import type { Recording } from "@/types/recording";
import type { Session } from "@/types/session";

export function useRecordingActions() {
  const { recordings } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();
  const update = useAction(({ recording, changes }: { recording: Recording; changes: RecordingChanges }) =>
    recordings.updateRecording(recording, changes),
  );
  const deletion = useAction(recordings.deleteRecording, { onSuccess: () => showToast("Recording deleted") });

  function updateRecording(recording: Recording, changes: RecordingChanges, onSuccess?: () => void): void {
    update.mutate({ recording, changes }, { onSuccess });
  }

  /** A recording without a piece takes the session's. */
  function attachToSession(recording: Recording, session: Session, onSuccess?: () => void): void {
    updateRecording(
      recording,
      { sessionId: session.id, pieceId: recording.pieceId ?? session.pieceId },
      onSuccess,
    );
  }

  async function confirmAndDelete(recording: Recording): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${recording.title}”?`,
      message: "It’s removed from all your devices and from any win you shared it in.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(recording);
  }

  return {
    updateRecording,
    attachToSession,
    deleteRecording: (recording: Recording) => void confirmAndDelete(recording),
  };
}
