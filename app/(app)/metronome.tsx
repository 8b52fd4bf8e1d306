import { MetronomeScreen } from "@/components/metronome/MetronomeScreen";

export default function MetronomeRoute() {
  return <MetronomeScreen />;
}
