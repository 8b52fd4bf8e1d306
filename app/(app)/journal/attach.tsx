import { useLocalSearchParams } from "expo-router";

import { AttachRecordingScreen } from "@/components/recordings/AttachRecordingScreen";
import { idSchema } from "@/types/common";

export default function AttachRecordingRoute() {
  return (
    <AttachRecordingScreen sessionId={idSchema.safeParse(useLocalSearchParams().sessionId).data ?? null} />
  );
}
