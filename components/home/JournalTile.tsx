import { router } from "expo-router";
import Mic from "lucide-react-native/icons/mic";

import { ActionTile } from "@/components/ui/ActionTile";

export function JournalTile() {
  return <ActionTile icon={Mic} label="Journal" onPress={() => router.navigate("/journal")} />;
}
