import Link from "lucide-react-native/icons/link";
import Music from "lucide-react-native/icons/music";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import Unlink from "lucide-react-native/icons/unlink";
import { useState } from "react";

import { PiecePickerSheet } from "@/components/pieces/PiecePickerSheet";
import { ActionSheet, type MenuAction } from "@/components/ui/ActionSheet";
import { Sheet } from "@/components/ui/Sheet";
import { useToast } from "@/context/ToastContext";
import { useRecordingActions } from "@/hooks/recordings/useRecordingActions";
import type { Recording } from "@/types/recording";
import type { Session } from "@/types/session";

import { RenameForm } from "./RenameForm";
import { SessionPickerSheet } from "./SessionPickerSheet";

type RecordingMenuProps = {
  /** It must stay set after `onClose`, because the chosen action opens another sheet. */
  recording: Recording;
  isOpen: boolean;
  onClose: () => void;
};

/** The actions on one recording, and the sheets that they open. */
export function RecordingMenu({ recording, isOpen, onClose }: RecordingMenuProps) {
  const { updateRecording, attachToSession, deleteRecording } = useRecordingActions();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<"rename" | "piece" | "session" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function selectSession(session: Session): void {
    closeSheet();
    attachToSession(recording, session, () => showToast("Attached to your session"));
  }

  const detachAction: MenuAction = {
    icon: Unlink,
    label: "Detach from its session",
    onPress: () =>
      updateRecording(recording, { sessionId: null }, () => showToast("Detached from its session")),
  };
  const actions: MenuAction[] = [
    { icon: Pencil, label: "Rename", onPress: () => setOpenSheet("rename") },
    { icon: Music, label: "Change piece", onPress: () => setOpenSheet("piece") },
    { icon: Link, label: "Attach to a session", onPress: () => setOpenSheet("session") },
    ...(recording.sessionId === null ? [] : [detachAction]),
    { icon: Trash, label: "Delete", isDestructive: true, onPress: () => deleteRecording(recording) },
  ];

  return (
    <>
      <ActionSheet isOpen={isOpen} onClose={onClose} title={recording.title} actions={actions} />
      <Sheet isOpen={openSheet === "rename"} onClose={closeSheet} title="Rename recording">
        <RenameForm
          title={recording.title}
          onSubmit={(title) => updateRecording(recording, { title }, closeSheet)}
        />
      </Sheet>
      <PiecePickerSheet
        isOpen={openSheet === "piece"}
        onClose={closeSheet}
        selectedPieceId={recording.pieceId}
        onSelect={(pieceId) => updateRecording(recording, { pieceId })}
      />
      <SessionPickerSheet
        isOpen={openSheet === "session"}
        onClose={closeSheet}
        selectedSessionId={recording.sessionId}
        onSelect={selectSession}
      />
    </>
  );
}
