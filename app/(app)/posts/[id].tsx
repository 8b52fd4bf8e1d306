import { useLocalSearchParams } from "expo-router";

import { PostScreen } from "@/components/feed/PostScreen";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { idSchema } from "@/types/common";

export default function PostRoute() {
  const { data: postId } = idSchema.safeParse(useLocalSearchParams().id);

  return postId === undefined ? <NotFoundScreen /> : <PostScreen key={postId} postId={postId} />;
}
