import Ellipsis from "lucide-react-native/icons/ellipsis";
import Globe from "lucide-react-native/icons/globe";
import { StyleSheet, View } from "react-native";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { openMusicianProfile } from "@/components/musician/musicianRoute";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { PressableScale } from "@/components/ui/PressableScale";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";
import type { AuthoredPost } from "@/hooks/feed/usePost";
import { formatInstruments } from "@/utils/labels";

import { Age } from "./Age";

export function PostHeader({ post, author, onOpenMenu }: AuthoredPost & { onOpenMenu: () => void }) {
  return (
    <Row>
      <PressableScale onPress={() => openMusicianProfile(author.id)} style={styles.author}>
        <MusicianAvatar profile={author} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Row gap="xs">
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.details}>
              {formatInstruments(author.instruments.slice(0, 1))} · <Age instant={post.createdAt} />
            </Text>
            {post.visibility === "public" && <Icon icon={Globe} size="xs" tone="faint" label="Public" />}
          </Row>
        </Column>
      </PressableScale>
      <View style={styles.menu}>
        <IconButton icon={Ellipsis} tone="muted" label="Post options" onPress={onOpenMenu} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  author: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flexShrink: 1 },
  menu: { marginRight: -spacing.md },
});
