import { router } from "expo-router";
import PencilLine from "lucide-react-native/icons/pencil-line";

import { ActionTile } from "@/components/ui/ActionTile";

export function QuickLogTile() {
  return <ActionTile icon={PencilLine} label="Quick log" onPress={() => router.navigate("/quick-log")} />;
}
