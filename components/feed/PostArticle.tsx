import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";

import { RecordingPlayer } from "@/components/recordings/RecordingPlayer";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/ServicesContext";
import type { AuthoredPost } from "@/hooks/feed/usePost";
import type { Post, Win } from "@/types/post";

import { PostActions } from "./PostActions";
import { PostHeader } from "./PostHeader";
import { SessionEntries } from "./SessionEntries";

function WinContent({ win: { id, text, recordingPreview } }: { win: Win }) {
  const { api } = useServices();

  return (
    <>
      <Text variant="quote">{text}</Text>
      {recordingPreview && (
        <RecordingPlayer id={id} {...recordingPreview} resolveUrl={() => api.posts.fetchRecordingUrl(id)} />
      )}
    </>
  );
}

type PostArticleProps = AuthoredPost & {
  onOpenMenu: (post: Post) => void;
  /** False on the post's own screen. */
  hasCommentLink?: boolean;
};

export function PostArticle({ post, author, onOpenMenu, hasCommentLink = true }: PostArticleProps) {
  return (
    <Card role="article" aria-label={`Post by ${author.displayName}`}>
      <PostHeader post={post} author={author} onOpenMenu={() => onOpenMenu(post)} />
      {post.hidden && <Banner icon={EyeOff} message="Only you can see this while a moderator reviews it." />}
      {post.kind === "session" ? <SessionEntries entries={post.entries} /> : <WinContent win={post} />}
      {!post.hidden && (
        <PostActions
          post={post}
          author={author}
          onComment={hasCommentLink ? () => router.push(`/posts/${post.id}`) : undefined}
        />
      )}
    </Card>
  );
}
