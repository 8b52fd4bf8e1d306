import type { ReactNode } from "react";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useIsNarrow } from "@/components/ui/useIsNarrow";
import { countCharacters } from "@/domain/text";
import type { Profile } from "@/types/profile";
import { formatInstruments, joinDetails, LEVEL_LABELS } from "@/utils/labels";

/** A longer name takes smaller type, so that its words fit beside the avatar on a narrow phone. */
const MAX_LARGE_NAME_LENGTH = 16;

type ProfileHeaderProps = {
  profile: Profile;
  /** Replaces the plain avatar. */
  avatar?: ReactNode;
};

export function ProfileHeader({ profile, avatar }: ProfileHeaderProps) {
  const isNarrow = useIsNarrow();
  const isLongName = countCharacters(profile.displayName) > MAX_LARGE_NAME_LENGTH;

  return (
    <Row gap="lg">
      {avatar ?? <MusicianAvatar profile={profile} size="xl" />}
      <Column gap="xxs" isFlexible>
        <Text role="heading" variant={isLongName || isNarrow ? "cardTitle" : "subtitle"}>
          {profile.displayName}
        </Text>
        <Text variant={isNarrow ? "caption" : "supporting"} tone="muted">
          {joinDetails(`@${profile.handle}`, LEVEL_LABELS[profile.level])}
        </Text>
        <Text variant="captionStrong" tone="accent">
          {formatInstruments(profile.instruments, " · ")}
        </Text>
      </Column>
    </Row>
  );
}
