import EyeOff from "lucide-react-native/icons/eye-off";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { AuthoredPost } from "@/hooks/feed/usePost";
import type { Post } from "@/types/post";

import { openPost } from "./navigation";
import { PostActions } from "./PostActions";
import { PostHeader } from "./PostHeader";
import { SessionEntries } from "./SessionEntries";

type PostCardProps = AuthoredPost & {
  onOpenMenu: (post: Post) => void;
  /** False on the post's own screen. */
  hasCommentLink?: boolean;
};

export function PostCard({ post, author, onOpenMenu, hasCommentLink = true }: PostCardProps) {
  return (
    <Card role="article" aria-label={`Post by ${author.displayName}`}>
      <PostHeader post={post} author={author} onOpenMenu={() => onOpenMenu(post)} />
      {post.hidden && <Banner icon={EyeOff} message="Only you can see this while a moderator reviews it." />}
      {post.kind === "session" ? (
        <SessionEntries entries={post.entries} />
      ) : (
        <Text variant="quote">{post.text}</Text>
      )}
      <PostActions
        post={post}
        author={author}
        onComment={hasCommentLink ? () => openPost(post.id) : undefined}
      />
    </Card>
  );
}
