import type { FlashListRef } from "@shopify/flash-list";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useRef, useState } from "react";

import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { Divider } from "@/components/ui/Divider";
import { EmptyState } from "@/components/ui/EmptyState";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { StackHeader } from "@/components/ui/StackHeader";
import { type AuthoredComment, useComments } from "@/hooks/feed/useComments";
import type { AuthoredPost } from "@/hooks/feed/usePost";
import { useIsOnline } from "@/hooks/useConnection";
import type { Comment } from "@/types/comment";
import type { Post } from "@/types/post";
import { getUserMessage } from "@/utils/userMessages";

import { CommentComposer } from "./CommentComposer";
import { CommentEntry } from "./CommentEntry";
import { CommentMenu } from "./CommentMenu";
import { PostArticle } from "./PostArticle";

/** A loaded post with its comments. */
export function PostDiscussion({
  post,
  author,
  onOpenMenu,
}: AuthoredPost & { onOpenMenu: (post: Post) => void }) {
  const { comments, isLoading, error, retry, showEarlier } = useComments(post.id);
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<AuthoredComment>>(null);
  const [menuComment, setMenuComment] = useState<Comment | null>(null);

  return (
    <Screen
      header={<StackHeader title="Post" />}
      footer={
        !post.hidden && <CommentComposer postId={post.id} onSent={() => listRef.current?.scrollToEnd()} />
      }
      isScrollable={false}
    >
      <ConnectionBanner message="You’re offline. Comments need a connection." />
      <List
        ref={listRef}
        items={comments}
        renderItem={(comment) => (
          <CommentEntry comment={comment} onOpenMenu={() => setMenuComment(comment)} />
        )}
        getKey={(comment) => comment.id}
        header={
          <Column gap="md">
            <PostArticle post={post} author={author} onOpenMenu={onOpenMenu} hasCommentLink={false} />
            <Divider label="Comments" />
            {showEarlier && <Button variant="text" label="Show earlier comments" onPress={showEarlier} />}
          </Column>
        }
        emptyState={
          <EmptyState
            isCompact
            icon={MessageCircle}
            message={isLoading ? "Comments will load when you’re back online." : "No comments yet."}
          />
        }
        isLoading={isLoading && isOnline}
        skeleton={<SkeletonRows count={2} />}
        errorMessage={error && getUserMessage(error)}
        onRetry={retry}
      />
      <CommentMenu post={post} comment={menuComment} onClose={() => setMenuComment(null)} />
    </Screen>
  );
}
