import { ScrollView, StyleSheet } from "react-native";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { openMusicianProfile } from "@/components/musician/musicianRoute";
import { Column } from "@/components/ui/Column";
import { PressableScale } from "@/components/ui/PressableScale";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { layout, spacing } from "@/constants/designTokens";
import { useHasBuddies } from "@/hooks/feed/useHasBuddies";
import { type PracticingBuddy, usePracticingBuddies } from "@/hooks/feed/usePracticingBuddies";
import { useElapsedSec } from "@/hooks/timer/useElapsedSec";
import type { PracticingNow } from "@/types/practicingNow";
import { formatDuration, toWholeMinutes } from "@/utils/formatDuration";
import { getFirstName } from "@/utils/labels";

import { NoBuddiesState } from "./NoBuddiesState";

function RunMinutes({ run }: { run: PracticingNow }) {
  const elapsedSec = useElapsedSec(run);
  if (run.paused) return "Paused";
  return toWholeMinutes(elapsedSec) === 0 ? "Just started" : formatDuration(elapsedSec);
}

function BuddyItem({ profile, run }: PracticingBuddy) {
  return (
    <PressableScale onPress={() => openMusicianProfile(profile.id)}>
      <Row gap="sm">
        <MusicianAvatar profile={profile} isLive={!run.paused} />
        <Column>
          <Text variant="supportingStrong">{getFirstName(profile.displayName)}</Text>
          <Text variant="caption" tone="muted">
            <RunMinutes run={run} />
          </Text>
        </Column>
      </Row>
    </PressableScale>
  );
}

/** The buddies who are practicing now, or the empty Feed message for a user without buddies. */
export function HomeBuddiesSection() {
  const hasBuddies = useHasBuddies();
  const buddies = usePracticingBuddies();
  if (hasBuddies === false) return <NoBuddiesState isCompact />;
  if (buddies.length === 0) return null;

  return (
    <Section title="Practicing now">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {buddies.map((buddy) => (
          <BuddyItem key={buddy.profile.id} {...buddy} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -layout.screenPadding },
  stripContent: { gap: spacing.lg, paddingHorizontal: layout.screenPadding, paddingBottom: spacing.xxs },
});
