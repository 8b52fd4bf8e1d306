import { router } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";
import Metronome from "lucide-react-native/icons/metronome";
import Mic from "lucide-react-native/icons/mic";
import PencilLine from "lucide-react-native/icons/pencil-line";

import { ActionTile } from "@/components/ui/ActionTile";

export function QuickLogLink() {
  return <ActionTile icon={PencilLine} label="Quick log" onPress={() => router.navigate("/quick-log")} />;
}

export function TunerLink() {
  return <ActionTile icon={Gauge} label="Tuner" onPress={() => router.navigate("/tuner")} />;
}

export function MetronomeLink() {
  return <ActionTile icon={Metronome} label="Metronome" onPress={() => router.navigate("/metronome")} />;
}

export function JournalLink() {
  return <ActionTile icon={Mic} label="Journal" onPress={() => router.navigate("/journal")} />;
}
