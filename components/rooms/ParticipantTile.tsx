import { secondsInMinute } from "date-fns/constants";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { avatarSizes, spacing } from "@/constants/designTokens";
import type { RunTiming } from "@/domain/timer";
import type { LiveParticipant } from "@/hooks/rooms/useParticipants";
import { useElapsedSec } from "@/hooks/timer/useElapsedSec";
import { formatClock } from "@/utils/formatDuration";
import { formatInstruments, getFirstName, joinDetails } from "@/utils/labels";

/** Targets are private, so every ring fills over the same time. */
const FULL_RING_SEC = 30 * secondsInMinute;
const RING_SIZE = avatarSizes.lg + spacing.md;
const RING_STROKE_WIDTH = 3;

function RunRing({ timing, children }: { timing: RunTiming; children: ReactNode }) {
  return (
    <ProgressRing
      size={RING_SIZE}
      strokeWidth={RING_STROKE_WIDTH}
      progress={useElapsedSec(timing) / FULL_RING_SEC}
      tone={timing.paused ? "faint" : "accent"}
    >
      {children}
    </ProgressRing>
  );
}

function RunDigits({ timing }: { timing: RunTiming }) {
  return (
    <Text role="timer" variant="stat" tone="accent">
      {formatClock(useElapsedSec(timing))}
    </Text>
  );
}

/** Only the ring and the digits re-render each second. */
export function ParticipantTile({
  participant,
  onPress,
}: {
  participant: LiveParticipant;
  onPress?: () => void;
}) {
  const { profile, status, isOwn, isHost, isAway } = participant;
  const { pieceTitle, timerStartedAt, accumulatedSec } = status;
  const hasRun = timerStartedAt !== null;
  const timing = { resumedAt: timerStartedAt ?? 0, accumulatedSec, paused: status.paused || !hasRun };
  const tags = joinDetails(isOwn && "You", isHost && "Host", isAway && "Away");

  return (
    <Card paddingVertical="md" onPress={onPress} style={styles.card}>
      <Column gap="xxs" align="center" style={styles.content}>
        <RunRing timing={timing}>
          <MusicianAvatar profile={profile} size="lg" />
        </RunRing>
        <Row gap="xs" align="baseline" justify="center" isWrapping style={styles.nameRow}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {getFirstName(profile.displayName)}
          </Text>
          {tags !== "" && (
            <Text variant="caption" tone="muted">
              {tags}
            </Text>
          )}
        </Row>
        <Text variant="supporting" tone="muted" align="center" numberOfLines={3} style={styles.content}>
          {hasRun
            ? ["practicing", pieceTitle].filter(Boolean).join("\n")
            : (pieceTitle ?? formatInstruments(profile.instruments))}
        </Text>
        {timing.paused ? (
          <Text variant="stat" tone="faint">
            {hasRun ? "Paused" : "Ready"}
          </Text>
        ) : (
          <RunDigits timing={timing} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: spacing.sm },
  content: { flexGrow: 1 },
  nameRow: { alignSelf: "stretch" },
  name: { maxWidth: "100%" },
});
