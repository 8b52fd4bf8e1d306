import WifiOff from "lucide-react-native/icons/wifi-off";

import { Banner } from "@/components/ui/Banner";

export function OfflineBanner({
  message = "You’re offline. Practice still saves here.",
}: {
  message?: string;
}) {
  return <Banner icon={WifiOff} message={message} />;
}
