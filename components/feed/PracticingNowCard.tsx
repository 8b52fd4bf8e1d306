import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { openMusicianProfile } from "@/components/musician/musicianRoute";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { PressableScale } from "@/components/ui/PressableScale";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { usePracticingBuddies } from "@/hooks/feed/usePracticingBuddies";
import { useElapsedSec } from "@/hooks/timer/useElapsedSec";
import type { PracticingNow } from "@/types/practicingNow";
import { formatClock } from "@/utils/formatDuration";
import { getFirstName } from "@/utils/labels";

function RunClock({ run }: { run: PracticingNow }) {
  const elapsedSec = useElapsedSec(run);

  return run.paused ? (
    <Text variant="supportingStrong" tone="muted">
      Paused
    </Text>
  ) : (
    <Text variant="numeral" tone="inTune">
      {formatClock(elapsedSec)}
    </Text>
  );
}

/** The Feed's live rows. */
export function PracticingNowCard() {
  const buddies = usePracticingBuddies();
  if (buddies.length === 0) return null;

  return (
    <Card paddingVertical="md">
      {buddies.map(({ profile, run }) => (
        <PressableScale key={profile.id} onPress={() => openMusicianProfile(profile.id)}>
          <Row gap="md">
            <MusicianAvatar profile={profile} isLive={!run.paused} />
            <Column isFlexible>
              <Text variant="supporting" tone="muted" numberOfLines={2}>
                <Text variant="bodyStrong">{getFirstName(profile.displayName)}</Text> is practicing
              </Text>
              {run.pieceTitle !== null && (
                <Text variant="supportingStrong" tone="accent" numberOfLines={1}>
                  {run.pieceTitle}
                </Text>
              )}
            </Column>
            <RunClock run={run} />
          </Row>
        </PressableScale>
      ))}
    </Card>
  );
}
