import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Video from "lucide-react-native/icons/video";

import { IconButton } from "@/components/ui/IconButton";
import type { Player } from "@/hooks/recordings/usePlayer";

/** `title` names the recording for screen readers. */
type PlayButtonProps = { player: Player; title: string; isDisabled?: boolean };

export function PlayButton({ player, title, isDisabled }: PlayButtonProps) {
  const playIcon = player.source.kind === "video" && !player.isActive ? Video : Play;

  return (
    <IconButton
      variant="disc"
      icon={player.isPlaying ? Pause : playIcon}
      isIconFilled
      label={`${player.isPlaying ? "Pause" : "Play"} ${title}`}
      isDisabled={isDisabled}
      onPress={player.togglePlayback}
    />
  );
}
