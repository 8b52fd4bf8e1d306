import WifiOff from "lucide-react-native/icons/wifi-off";

import { EmptyState } from "@/components/ui/EmptyState";

export function OfflineState() {
  return (
    <EmptyState icon={WifiOff} title="You’re offline" message="Messages appear once you’re connected." />
  );
}
