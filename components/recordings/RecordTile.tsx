import { useRouter } from "expo-router";
import Mic from "lucide-react-native/icons/mic";

import { ActionTile } from "@/components/ui/ActionTile";
import { useTimerRun, useTimerSetup } from "@/hooks/timer/useTimer";

import { getRecorderHref } from "./recorderHref";

/** Opens the recorder for the Timer's piece and, during a run, for that run's session. */
export function RecordTile() {
  const router = useRouter();
  const links = { pieceId: useTimerSetup().pieceId, sessionId: useTimerRun()?.sessionId ?? null };
  return (
    <ActionTile icon={Mic} label="Record" onPress={() => router.push(getRecorderHref("audio", links))} />
  );
}
