import { useRouter } from "expo-router";
import Mic from "lucide-react-native/icons/mic";

import { Button } from "@/components/ui/Button";
import { useCachedRecordings } from "@/hooks/recordings/useRecordings";
import type { Session } from "@/types/session";
import { formatQuantity } from "@/utils/formatDuration";

type AttachRecordingButtonProps = { session: Session; closeSheet: (afterClosed: () => void) => void };

/** An action of the summary sheet. It counts the takes that were recorded during the run. */
export function AttachRecordingButton({ session, closeSheet }: AttachRecordingButtonProps) {
  const router = useRouter();
  const attachedCount = useCachedRecordings().filter(({ sessionId }) => sessionId === session.id).length;
  const openPicker = () => router.push({ pathname: "/journal/attach", params: { sessionId: session.id } });

  return (
    <Button
      variant="secondary"
      icon={Mic}
      label={attachedCount === 0 ? "Attach recording" : formatQuantity(attachedCount, "recording")}
      onPress={() => closeSheet(openPicker)}
    />
  );
}
