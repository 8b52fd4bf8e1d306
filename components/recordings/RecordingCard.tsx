import Ellipsis from "lucide-react-native/icons/ellipsis";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";
import { type Player, useRecordingPlayer } from "@/hooks/recordings/usePlayer";
import { useRecordingDetails } from "@/hooks/recordings/useRecordings";
import { useUploadStatus } from "@/hooks/recordings/useUploads";
import type { Recording } from "@/types/recording";
import { UPLOAD_STATUS_LABELS } from "@/utils/formatRecording";

import { PlayButton } from "./PlayButton";
import { PlayerPanel } from "./PlayerPanel";
import { UploadIndicator } from "./UploadIndicator";

type RecordingCardProps = {
  recording: Recording;
  /** Shows the waveform before playback starts, too. */
  isExpanded?: boolean;
  onOpenMenu?: (recording: Recording) => void;
};

/** A RecordingCard whose parent controls the playback. */
export function PlayerCard({
  player,
  recording,
  isExpanded,
  onOpenMenu,
}: RecordingCardProps & { player: Player }) {
  const details = useRecordingDetails(recording);
  const uploadStatus = useUploadStatus(recording);
  const isUploadDelayed = uploadStatus !== "uploaded" && uploadStatus !== "uploading";

  return (
    <Card variant={player.isActive ? "featured" : "plain"} gap="sm" paddingVertical="md">
      <Row gap="md">
        <PlayButton player={player} title={recording.title} isDisabled={uploadStatus === "unavailable"} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {recording.title}
          </Text>
          <Text variant="caption" tone="muted">
            {details}
          </Text>
          {isUploadDelayed && (
            <Text aria-hidden variant="caption" tone="accent">
              {UPLOAD_STATUS_LABELS[uploadStatus]}
            </Text>
          )}
        </Column>
        <UploadIndicator status={uploadStatus} />
        {onOpenMenu && (
          <View style={styles.menuButton}>
            <IconButton
              icon={Ellipsis}
              tone="muted"
              label={`Options for ${recording.title}`}
              onPress={() => onOpenMenu(recording)}
            />
          </View>
        )}
      </Row>
      {(isExpanded || player.status !== "idle") && <PlayerPanel player={player} />}
    </Card>
  );
}

export function RecordingCard(props: RecordingCardProps) {
  return <PlayerCard {...props} player={useRecordingPlayer(props.recording)} />;
}

const styles = StyleSheet.create({
  // The 44-point target extends over the gap and the card's padding.
  menuButton: { marginHorizontal: -spacing.md },
});
