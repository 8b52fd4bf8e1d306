import Ellipsis from "lucide-react-native/icons/ellipsis";
import { StyleSheet } from "react-native";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { openMusicianProfile } from "@/components/musician/musicianRoute";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { PressableScale } from "@/components/ui/PressableScale";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { controlSizes } from "@/constants/designTokens";
import type { AuthoredComment } from "@/hooks/feed/useComments";

import { Age } from "./Age";

export function CommentEntry({ comment, onOpenMenu }: { comment: AuthoredComment; onOpenMenu: () => void }) {
  const { author, text, createdAt } = comment;

  return (
    <Row gap="xs" align="start">
      <PressableScale
        aria-label={author.displayName}
        onPress={() => openMusicianProfile(author.id)}
        style={styles.avatar}
      >
        <MusicianAvatar profile={author} size="sm" />
      </PressableScale>
      <Column accessible gap="xxs" isFlexible>
        <Row gap="sm" align="baseline">
          <Text variant="supportingStrong" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </Text>
          <Text variant="caption" tone="faint">
            {createdAt === null ? "Sending…" : <Age instant={createdAt} />}
          </Text>
        </Row>
        <Text>{text}</Text>
      </Column>
      <IconButton
        icon={Ellipsis}
        tone="faint"
        label={`Options for the comment by ${author.displayName}`}
        onPress={onOpenMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: { width: controlSizes.touchTarget, height: controlSizes.touchTarget, justifyContent: "center" },
  name: { flexShrink: 1 },
});
