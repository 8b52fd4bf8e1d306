import { useLocalSearchParams } from "expo-router";

import { WinComposerScreen } from "@/components/feed/WinComposerScreen";
import { idSchema } from "@/types/common";

export default function NewPostRoute() {
  const { data: sessionId = null } = idSchema.safeParse(useLocalSearchParams().sessionId);

  return <WinComposerScreen sessionId={sessionId} />;
}
