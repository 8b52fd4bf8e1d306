import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { StackHeader } from "@/components/ui/StackHeader";
import { controlSizes } from "@/constants/designTokens";
import { usePost } from "@/hooks/feed/usePost";
import { useIsOnline } from "@/hooks/useConnection";
import type { Post } from "@/types/post";
import { getUserMessage } from "@/utils/userMessages";

import { PostDiscussion } from "./PostDiscussion";
import { PostMenu } from "./PostMenu";

function returnToFeed(): void {
  router.dismissTo("/feed");
}

export function PostScreen({ postId }: { postId: string }) {
  const { data, error, retry } = usePost(postId);
  const isOnline = useIsOnline();
  const [menuPost, setMenuPost] = useState<Post | null>(null);

  function renderPlaceholder() {
    if (data === null) {
      return (
        <EmptyState
          icon={EyeOff}
          title="This post isn’t available"
          message="It may have been deleted, or shared only with buddies."
          action={{ label: "Go to Feed", onPress: returnToFeed }}
        />
      );
    }
    if (!isOnline)
      return (
        <EmptyState
          icon={WifiOff}
          title="You’re offline"
          message="This post will load when you’re back online."
        />
      );
    if (error) return <ErrorState message={getUserMessage(error)} onRetry={retry} />;
    return <SkeletonRows count={1} bodyHeight={controlSizes.multilineField} />;
  }

  return (
    <>
      {data ? (
        <PostDiscussion post={data.post} author={data.author} onOpenMenu={setMenuPost} />
      ) : (
        <Screen header={<StackHeader title="Post" />}>{renderPlaceholder()}</Screen>
      )}
      <PostMenu post={menuPost} onClose={() => setMenuPost(null)} onDeleted={returnToFeed} />
    </>
  );
}
