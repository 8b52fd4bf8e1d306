import Trash from "lucide-react-native/icons/trash-2";

import { SessionFields } from "@/components/sessions/SessionFields";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSessionEditor } from "@/hooks/history/useSessionEditor";
import type { Session } from "@/types/session";

import { SessionRecordings } from "./SessionRecordings";

type SessionEditSheetProps = { session: Session; isOpen: boolean; onClose: () => void; onClosed: () => void };

export function SessionEditSheet({ session, isOpen, onClose, onClosed }: SessionEditSheetProps) {
  const { control, submitForm, deleteSession, requestClose } = useSessionEditor(session, onClose);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={requestClose}
      onClosed={onClosed}
      title="Edit session"
      footer={<Button label="Save changes" onPress={submitForm} />}
    >
      <SessionRecordings sessionId={session.id} />
      <SessionFields control={control} originalDate={session.localDate} />
      <Button variant="text" tone="danger" icon={Trash} label="Delete session" onPress={deleteSession} />
    </Sheet>
  );
}
