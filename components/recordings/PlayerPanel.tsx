import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { colors, radii } from "@/constants/designTokens";
import type { Player } from "@/hooks/recordings/usePlayer";
import { getErrorReason } from "@/types/appError";
import { getUserMessage } from "@/utils/userMessages";

import { SeekBar } from "./SeekBar";

function getFailureMessage(error: unknown): string {
  return getErrorReason(error) === "unknown"
    ? "Couldn’t play this recording. Try again."
    : getUserMessage(error);
}

/** The picture of a video, the seek bar after `leading`, the speed, and a playback failure. */
export function PlayerPanel({ player, leading }: { player: Player; leading?: ReactNode }) {
  const failureMessage = player.status === "failed" ? getFailureMessage(player.error) : null;
  useAnnouncement(failureMessage);

  return (
    <Column gap="xs">
      {player.source.kind === "video" && player.isActive && (
        <View style={styles.video}>{player.videoView}</View>
      )}
      <Row gap="sm">
        {leading}
        <SeekBar player={player} />
        {player.isActive && (
          <Chip
            label={`${player.rate}×`}
            aria-label={`Speed, ${player.rate} times`}
            onPress={player.cycleRate}
          />
        )}
      </Row>
      {failureMessage && (
        <Text role="alert" variant="supporting" tone="danger">
          {failureMessage}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  video: {
    aspectRatio: 1,
    overflow: "hidden",
    borderRadius: radii.inner,
    backgroundColor: colors.background,
  },
});
