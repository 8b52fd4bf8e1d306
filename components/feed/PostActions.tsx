import HandHeart from "lucide-react-native/icons/hand-heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Share from "lucide-react-native/icons/share";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";
import { useStores } from "@/context/StoresContext";
import type { AuthoredPost } from "@/hooks/feed/usePost";
import { usePostReactions } from "@/hooks/feed/usePostReactions";
import { useSharePost } from "@/hooks/feed/useSharePost";
import { useIsOnline } from "@/hooks/useConnection";
import { formatQuantity } from "@/utils/formatDuration";

/** A post without cheers shows no figure, so that nobody is shown a zero. */
function CheerCount({ count }: { count: number }) {
  if (count === 0) return null;
  const label = formatQuantity(count, "cheer");

  return (
    <Row accessible aria-label={`${label}, visible only to you`} gap="sm">
      <Icon icon={HandHeart} size="sm" />
      <Text variant="supportingStrong" tone="accent">
        {label}
      </Text>
    </Row>
  );
}

export function PostActions({ post, author, onComment }: AuthoredPost & { onComment?: () => void }) {
  const isOwnPost = useStores().uid === post.authorId;
  const isOnline = useIsOnline();
  const { reactions, isCheered, toggleCheer } = usePostReactions(post);
  const sharePost = useSharePost(post, author);
  const { cheerCount, commentCount } =
    reactions?.viewer === "author" ? reactions : { cheerCount: 0, commentCount: 0 };

  return (
    <Row style={styles.actions}>
      <Row gap="lg" isFlexible isWrapping>
        {isOwnPost ? (
          <CheerCount count={cheerCount} />
        ) : (
          <Chip
            icon={HandHeart}
            label={isCheered ? "Cheered" : "Cheer"}
            aria-label="Cheer"
            isSelected={isCheered}
            isDisabled={!isOnline}
            onPress={toggleCheer}
          />
        )}
        {onComment && (
          <Button
            variant="text"
            tone="muted"
            icon={MessageCircle}
            label={commentCount === 0 ? "Comment" : formatQuantity(commentCount, "comment")}
            onPress={onComment}
          />
        )}
      </Row>
      <View style={styles.share}>
        <IconButton icon={Share} tone="muted" label="Share post" onPress={sharePost} />
      </View>
    </Row>
  );
}

// The 44-point targets extend into the card's padding, which aligns their visible parts with the text.
const styles = StyleSheet.create({
  actions: { marginTop: -spacing.xs, marginBottom: -spacing.xs },
  share: { marginRight: -spacing.md },
});
