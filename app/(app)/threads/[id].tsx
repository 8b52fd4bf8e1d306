import { useLocalSearchParams } from "expo-router";

import { ThreadScreen } from "@/components/messages/ThreadScreen";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { idSchema } from "@/types/common";

export default function ThreadRoute() {
  const { data: threadId } = idSchema.safeParse(useLocalSearchParams().id);

  return threadId === undefined ? <NotFoundScreen /> : <ThreadScreen key={threadId} threadId={threadId} />;
}
