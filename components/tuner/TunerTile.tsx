import { useRouter } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";

import { ActionTile } from "@/components/ui/ActionTile";

export function TunerTile() {
  const router = useRouter();
  return <ActionTile icon={Gauge} label="Tuner" onPress={() => router.push("/tuner")} />;
}
