import CameraOff from "lucide-react-native/icons/camera-off";

import { PermissionDeniedState } from "@/components/ui/PermissionDeniedState";
import { Sheet } from "@/components/ui/Sheet";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";

import { AvatarCamera } from "./AvatarCamera";

type AvatarCameraSheetProps = {
  isOpen: boolean;
  hasPermission: boolean;
  onClose: () => void;
  onConfirm: (uri: string) => void;
};

export function AvatarCameraSheet({ isOpen, hasPermission, onClose, onConfirm }: AvatarCameraSheetProps) {
  const openSettings = useAction(useServices().device.openSettings);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Take a photo">
      {hasPermission ? (
        <AvatarCamera
          onConfirm={(uri) => {
            onClose();
            onConfirm(uri);
          }}
        />
      ) : (
        <PermissionDeniedState
          icon={CameraOff}
          title="A photo needs the camera"
          message="Allow the camera in Settings to take a profile photo, or choose one from your library."
          onOpenSettings={() => {
            onClose();
            openSettings.mutate();
          }}
        />
      )}
    </Sheet>
  );
}
