import { useRouter } from "expo-router";
import Metronome from "lucide-react-native/icons/metronome";
import CircleStop from "lucide-react-native/icons/circle-stop";

import { ActionTile } from "@/components/ui/ActionTile";
import { useMetronome } from "@/hooks/metronome/useMetronome";

/** Opens the Metronome. While the click plays, it shows the tempo and stops the click instead. */
export function MetronomeTile() {
  const router = useRouter();
  const { isPlaying, currentBpm, togglePlayback } = useMetronome();

  if (!isPlaying)
    return <ActionTile icon={Metronome} label="Metronome" onPress={() => router.push("/metronome")} />;
  return (
    <ActionTile
      isActive
      icon={CircleStop}
      label={`${currentBpm} BPM`}
      aria-label={`Stop metronome, ${currentBpm} BPM`}
      onPress={togglePlayback}
    />
  );
}
