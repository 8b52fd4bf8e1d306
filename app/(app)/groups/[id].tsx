import { useLocalSearchParams } from "expo-router";

import { GroupDetailsScreen } from "@/components/messages/GroupDetailsScreen";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { idSchema } from "@/types/common";

export default function GroupDetailsRoute() {
  const { data: threadId } = idSchema.safeParse(useLocalSearchParams().id);

  return threadId === undefined ? (
    <NotFoundScreen />
  ) : (
    <GroupDetailsScreen key={threadId} threadId={threadId} />
  );
}
