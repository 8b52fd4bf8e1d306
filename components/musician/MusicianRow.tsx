import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import type { Profile } from "@/types/profile";
import { formatInstruments, joinDetails, LEVEL_LABELS } from "@/utils/labels";

import { MusicianAvatar } from "./MusicianAvatar";
import { openMusicianProfile } from "./musicianRoute";

type MusicianRowProps = {
  profile: Profile;
  /** Replaces the instruments and level. */
  subtitle?: string;
  trailing?: ReactNode;
};

/** A row that opens the musician's profile. */
export function MusicianRow({ profile, subtitle, trailing }: MusicianRowProps) {
  return (
    <ListRow
      title={profile.displayName}
      subtitle={subtitle ?? joinDetails(formatInstruments(profile.instruments), LEVEL_LABELS[profile.level])}
      subtitleLineCount={2}
      leading={<MusicianAvatar profile={profile} />}
      trailing={trailing}
      onPress={() => openMusicianProfile(profile.id)}
    />
  );
}
