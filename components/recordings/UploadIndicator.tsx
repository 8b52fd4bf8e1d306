import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { Icon } from "@/components/ui/Icon";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { borderWidths, iconSizes } from "@/constants/designTokens";
import { useUploadProgress } from "@/hooks/recordings/useUploads";
import type { UploadStatus } from "@/types/recording";
import { UPLOAD_STATUS_LABELS } from "@/utils/formatRecording";

const STATUS_ICONS: Record<Exclude<UploadStatus, "uploading">, LucideIcon> = {
  uploaded: CloudCheck,
  queued: CloudUpload,
  waitingForWifi: WifiOff,
  retrying: CloudAlert,
  unavailable: CloudOff,
};

function UploadRing() {
  return (
    <ProgressRing
      progress={useUploadProgress()}
      size={iconSizes.xl}
      strokeWidth={borderWidths.thick}
      label={UPLOAD_STATUS_LABELS.uploading}
    >
      <Icon icon={CloudUpload} size="sm" />
    </ProgressRing>
  );
}

export function UploadIndicator({ status }: { status: UploadStatus }) {
  if (status === "uploading") return <UploadRing />;
  return <Icon icon={STATUS_ICONS[status]} tone="muted" label={UPLOAD_STATUS_LABELS[status]} />;
}
