import { createAlertDialog } from "@gluestack-ui/core/alert-dialog/creator";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { borderWidths, colors, controlSizes, motion, radii, spacing } from "@/constants/designTokens";
import { useDialogState } from "@/context/DialogContext";

const AlertDialog = createAlertDialog({
  Root: Animated.View,
  Backdrop: Pressable,
  Content: View,
  CloseButton: Pressable,
  Header: View,
  Body: ScrollView,
  Footer: View,
});

export function DialogHost() {
  const { dialog, closeDialog } = useDialogState();
  if (!dialog) return null;

  const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive } = dialog;
  return (
    <AlertDialog
      isOpen
      onClose={() => closeDialog(false)}
      entering={FadeIn.duration(motion.transitionMs)}
      style={styles.root}
    >
      <AlertDialog.Backdrop aria-hidden tabIndex={-1} style={styles.backdrop} />
      <AlertDialog.Content role="alertdialog" aria-label={title} style={styles.content}>
        <AlertDialog.Body alwaysBounceVertical={false} contentContainerStyle={styles.stack}>
          <Text role="heading" variant="cardTitle" align="center">
            {title}
          </Text>
          {message ? (
            <Text tone="muted" align="center">
              {message}
            </Text>
          ) : null}
        </AlertDialog.Body>
        <AlertDialog.Footer style={styles.stack}>
          <Button
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            onPress={() => closeDialog(true)}
          />
          <Button variant="secondary" label={cancelLabel} onPress={() => closeDialog(false)} />
        </AlertDialog.Footer>
      </AlertDialog.Content>
    </AlertDialog>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, alignItems: "center", justifyContent: "center", padding: spacing.xxl },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  content: {
    width: "100%",
    maxWidth: controlSizes.dialogMaxWidth,
    maxHeight: "90%",
    gap: spacing.xl,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    backgroundColor: colors.inset,
    borderRadius: radii.sheet,
    borderWidth: borderWidths.thin,
    borderColor: colors.cardBorder,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  stack: { gap: spacing.sm },
});
