import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { ActionSheet, type MenuAction } from "@/components/ui/ActionSheet";
import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { type AvatarSize, borderWidths, colors, radii, spacing } from "@/constants/designTokens";
import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { useAvatarEditor } from "@/hooks/profile/useAvatarEditor";
import { useAction } from "@/hooks/useAction";

import { AvatarCameraSheet } from "./AvatarCameraSheet";

/** The own avatar, as a button that changes the photo. It saves at once. */
export function AvatarEditor({ size }: { size: AvatarSize }) {
  const { device } = useServices();
  const showToast = useToast();
  const { profile, isOnline, isSaving, savePhoto, removePhoto, pickFromLibrary } = useAvatarEditor();
  const [openSheet, setOpenSheet] = useState<"menu" | "camera" | null>(null);
  const cameraPermission = useAction(() => device.photoPicker.requestCameraPermission(), {
    onSuccess: () => setOpenSheet("camera"),
  });

  const actions: MenuAction[] = [
    { icon: Camera, label: "Take a photo", onPress: () => cameraPermission.mutate() },
    { icon: Images, label: "Choose from library", onPress: pickFromLibrary },
  ];
  if (profile.avatarFileId !== null) {
    actions.push({ icon: Trash, label: "Remove photo", isDestructive: true, onPress: removePhoto });
  }

  function openMenu(): void {
    if (isOnline) setOpenSheet("menu");
    else showToast("Changing your photo needs a connection.");
  }

  return (
    <View>
      <PressableScale aria-label="Change photo" aria-busy={isSaving} disabled={isSaving} onPress={openMenu}>
        <MusicianAvatar profile={profile} size={size} />
        {isSaving && (
          <ActivityIndicator color={colors.accent} style={[StyleSheet.absoluteFill, styles.spinner]} />
        )}
        <View style={styles.cameraMark}>
          <Icon icon={Camera} size="xs" tone="onAccent" />
        </View>
      </PressableScale>
      <ActionSheet
        isOpen={openSheet === "menu"}
        onClose={() => setOpenSheet(null)}
        title="Profile photo"
        actions={actions}
      />
      <AvatarCameraSheet
        isOpen={openSheet === "camera"}
        hasPermission={cameraPermission.data === true}
        onClose={() => setOpenSheet(null)}
        onConfirm={savePhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { borderRadius: radii.full, backgroundColor: colors.scrim },
  cameraMark: {
    position: "absolute",
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: borderWidths.thick,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
});
