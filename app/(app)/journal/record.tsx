import { useLocalSearchParams } from "expo-router";

import { RecorderScreen } from "@/components/recordings/RecorderScreen";
import { idSchema } from "@/types/common";
import { recordingKindSchema } from "@/types/recording";

export default function RecorderRoute() {
  const { kind, pieceId, sessionId } = useLocalSearchParams();
  return (
    <RecorderScreen
      kind={recordingKindSchema.safeParse(kind).data ?? "audio"}
      pieceId={idSchema.safeParse(pieceId).data ?? null}
      sessionId={idSchema.safeParse(sessionId).data ?? null}
    />
  );
}
