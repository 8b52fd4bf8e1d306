import CircleAlert from "lucide-react-native/icons/circle-alert";
import Music from "lucide-react-native/icons/music";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PiecePickerSheet } from "@/components/pieces/PiecePickerSheet";
import { Banner } from "@/components/ui/Banner";
import { Chip } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Column";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackHeader } from "@/components/ui/StackHeader";
import { useRecorder } from "@/hooks/recordings/useRecorder";
import { usePiece } from "@/hooks/usePracticeLog";
import type { RecordingKind, RecordingLinks } from "@/types/recording";
import { getUserMessage } from "@/utils/userMessages";

import { AudioCapture } from "./AudioCapture";
import { RecorderPermissionGate } from "./RecorderPermissionGate";
import { SavedTakeScreen } from "./SavedTakeScreen";
import { VideoCapture } from "./VideoCapture";

const KIND_OPTIONS = [
  { value: "audio", label: "Audio" },
  { value: "video", label: "Video" },
] as const;

/** `kind` and `pieceId` are initial values, which the user can change before each take. */
export function RecorderScreen(props: RecordingLinks & { kind: RecordingKind }) {
  const [kind, setKind] = useState(props.kind);
  const [pieceId, setPieceId] = useState(props.pieceId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const piece = usePiece(pieceId);
  const controls = useRecorder(kind, { pieceId: piece?.id ?? null, sessionId: props.sessionId });
  const { isRecording, savedRecording, endReason, error, retrySave } = controls;

  function changeKind(nextKind: RecordingKind): void {
    if (!isRecording) setKind(nextKind);
  }

  if (savedRecording && endReason) {
    return (
      <SavedTakeScreen
        recording={savedRecording}
        endReason={endReason}
        onRecordAgain={controls.resetRecorder}
      />
    );
  }

  return (
    <Screen header={<StackHeader title="New recording" />}>
      <View aria-hidden={isRecording} style={isRecording && styles.hidden}>
        <SegmentedControl label="Kind" options={KIND_OPTIONS} value={kind} onChange={changeKind} />
      </View>
      {error && (
        <Banner
          variant="danger"
          icon={CircleAlert}
          message={getUserMessage(error)}
          action={retrySave ? { label: "Save again", onPress: retrySave } : undefined}
        />
      )}
      <RecorderPermissionGate kind={kind}>
        <Column align="center">
          <Chip
            role="button"
            icon={Music}
            label={piece?.title ?? "Choose a piece"}
            aria-label={piece ? `Piece: ${piece.title}` : "Choose a piece"}
            isSelected={piece !== null}
            onPress={() => setIsPickerOpen(true)}
          />
        </Column>
        {kind === "audio" ? <AudioCapture controls={controls} /> : <VideoCapture controls={controls} />}
      </RecorderPermissionGate>
      <PiecePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedPieceId={piece?.id ?? null}
        onSelect={setPieceId}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // It keeps its space, so that the viewfinder does not jump when a recording starts.
  hidden: { opacity: 0 },
});
