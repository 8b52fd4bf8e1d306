import { Card } from "@/components/ui/Card";
import { type PlayerSource, usePlayer } from "@/hooks/recordings/usePlayer";

import { PlayButton } from "./PlayButton";
import { PlayerPanel } from "./PlayerPanel";

/** A player to embed in a card, such as a post. It loads nothing until the user plays it. */
export function RecordingPlayer(source: PlayerSource) {
  const player = usePlayer(source);

  return (
    <Card variant="inset" paddingVertical="sm">
      <PlayerPanel
        player={player}
        leading={<PlayButton player={player} title={source.kind === "video" ? "video" : "recording"} />}
      />
    </Card>
  );
}
