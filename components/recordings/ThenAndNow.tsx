import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { PieceComparison } from "@/domain/recordings";
import { useFirstRecording } from "@/hooks/recordings/useFirstRecording";
import { useRecordingPlayer } from "@/hooks/recordings/usePlayer";
import { usePiece } from "@/hooks/usePracticeLog";

import { PlayerCard } from "./RecordingCard";

/** A piece's first recording and its latest one, which follows when the first ends. */
export function ThenAndNow({ comparison }: { comparison: PieceComparison }) {
  const piece = usePiece(comparison.pieceId);
  const firstRecording = useFirstRecording(comparison);
  const latestPlayer = useRecordingPlayer(comparison.latest);
  const firstPlayer = useRecordingPlayer(firstRecording, latestPlayer.startPlayback);
  const currentPlayer = latestPlayer.isPlaying ? latestPlayer : firstPlayer;

  return (
    <Column gap="lg">
      <Text tone="muted">Hear how far {piece?.title ?? "this piece"} has come.</Text>
      <Section title="Then">
        <PlayerCard isExpanded recording={firstRecording} player={firstPlayer} />
      </Section>
      <Section title="Now">
        <PlayerCard isExpanded recording={comparison.latest} player={latestPlayer} />
      </Section>
      <Button
        icon={currentPlayer.isPlaying ? Pause : Play}
        isIconFilled
        label={currentPlayer.isPlaying ? "Pause" : "Play both"}
        onPress={currentPlayer.togglePlayback}
      />
    </Column>
  );
}
