import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Modal, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { OverlayLayer } from "@/components/ui/OverlayLayer";
import { SheetPanel, type SheetPanelProps } from "@/components/ui/SheetPanel";
import { motion } from "@/constants/designTokens";
import { useDialogState } from "@/context/DialogContext";

type SheetProps = SheetPanelProps & {
  /** Runs once the sheet has left the screen. Navigate, or open another sheet or a system picker, from here. */
  onClosed?: () => void;
};

/** Keep it mounted and toggle `isOpen`. Its children are mounted only while it is on screen. */
export function Sheet({ onClosed, ...panelProps }: SheetProps) {
  const { isOpen, onClose, title, label = title } = panelProps;
  const { dialog, closeDialog } = useDialogState();
  const [isVisible, setIsVisible] = useState(isOpen);
  const wasVisibleRef = useRef(isVisible);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  // iOS cannot present anything until the Modal's dismissal has finished, and only iOS reports that with onDismiss.
  const hasDismissEvent = Platform.OS === "ios";

  if (isOpen && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (isOpen || !isVisible) return;
    const exitTimeout = setTimeout(() => setIsVisible(false), motion.transitionMs);
    return () => clearTimeout(exitTimeout);
  }, [isOpen, isVisible]);

  useEffect(() => {
    if (wasVisibleRef.current && !isVisible && !hasDismissEvent) notifyClosed();
    wasVisibleRef.current = isVisible;
  }, [isVisible, hasDismissEvent]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      // A Modal consumes Android's back button, so the dialog above the sheet never receives it.
      onRequestClose={() => (dialog ? closeDialog(false) : onClose())}
      onDismiss={hasDismissEvent ? onClosed : undefined}
    >
      <GestureHandlerRootView style={styles.root}>
        <OverlayLayer>
          <SheetPanel {...panelProps} />
        </OverlayLayer>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
