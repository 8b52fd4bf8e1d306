import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { Banner } from "@/components/ui/Banner";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { useStores } from "@/context/StoresContext";
import { useHasUpload } from "@/hooks/recordings/useUploads";
import { useIsOnline } from "@/hooks/useConnection";

/** Says why uploads are delayed, while they are. */
export function UploadBanner({ onOpenSettings }: { onOpenSettings: () => void }) {
  const { uploads } = useStores().recordings;
  const isOnline = useIsOnline();
  const isRetrying = useHasUpload("retrying");
  const isWaitingForWifi = useHasUpload("waitingForWifi");

  if (!isOnline) return <OfflineBanner message="You’re offline. New recordings upload when you’re back." />;
  if (isRetrying) {
    return (
      <Banner
        icon={CloudAlert}
        message="An upload didn’t finish. The recording is safe on this phone."
        action={{ label: "Try again", onPress: uploads.retryNow }}
      />
    );
  }
  if (!isWaitingForWifi) return null;
  return (
    <Banner
      icon={WifiOff}
      message="Videos upload on Wi-Fi."
      action={{ label: "Change", onPress: onOpenSettings }}
    />
  );
}
