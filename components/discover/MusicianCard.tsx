import ChevronRight from "lucide-react-native/icons/chevron-right";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { openMusicianProfile } from "@/components/musician/musicianRoute";
import { PieceLine } from "@/components/musician/PieceLine";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useIsNarrow } from "@/components/ui/useIsNarrow";
import { selectFeaturedPiece } from "@/domain/discover";
import { useBuddyRelation } from "@/hooks/buddies/useBuddies";
import type { BuddyRelation } from "@/types/buddy";
import type { ListedMusician } from "@/types/discover";
import { formatInstruments, joinDetails, LEVEL_LABELS } from "@/utils/labels";

const RELATION_LABELS: Record<BuddyRelation, string> = {
  buddy: "Buddies",
  sentRequest: "Requested",
  incomingRequest: "Respond",
};

type MusicianCardProps = { musician: ListedMusician; searchText: string };

export function MusicianCard({ musician: { profile, pieces }, searchText }: MusicianCardProps) {
  const relation = useBuddyRelation(profile.id);
  const isNarrow = useIsNarrow();
  const piece = selectFeaturedPiece(pieces, searchText);
  const details = joinDetails(formatInstruments(profile.instruments), LEVEL_LABELS[profile.level]);

  return (
    <Card
      aria-label={joinDetails(
        profile.displayName,
        details,
        relation && RELATION_LABELS[relation],
        piece?.title,
      )}
      onPress={() => openMusicianProfile(profile.id)}
    >
      <Row gap="md">
        <MusicianAvatar profile={profile} />
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {profile.displayName}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {details}
          </Text>
          {isNarrow && relation !== null && (
            <Text variant="captionStrong" tone="accent">
              {RELATION_LABELS[relation]}
            </Text>
          )}
        </Column>
        {relation === null || isNarrow ? (
          <Icon icon={ChevronRight} size="sm" tone="muted" />
        ) : (
          <Chip label={RELATION_LABELS[relation]} isSelected={relation === "buddy"} />
        )}
      </Row>
      {piece && <PieceLine piece={piece} />}
    </Card>
  );
}
