import AudioLines from "lucide-react-native/icons/audio-lines";

import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconDisc } from "@/components/ui/IconDisc";
import { List } from "@/components/ui/List";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useRecordings } from "@/hooks/recordings/useRecordings";
import { useUploadStatus } from "@/hooks/recordings/useUploads";
import type { Recording } from "@/types/recording";
import { UPLOAD_STATUS_LABELS } from "@/utils/formatRecording";

import { RecordingOption } from "./RecordingOption";
import { UploadIndicator } from "./UploadIndicator";

function PendingRecordingRow({ recording }: { recording: Recording }) {
  const status = useUploadStatus(recording);
  return (
    <Card variant="dashed" paddingVertical="xs">
      <ListRow
        leading={<IconDisc icon={AudioLines} variant="plain" size="sm" tone="faint" />}
        title={recording.title}
        subtitle={`${UPLOAD_STATUS_LABELS[status]}. You can share it once it’s uploaded.`}
        trailing={<UploadIndicator status={status} />}
      />
    </Card>
  );
}

type RecordingPickerSheetProps = {
  isOpen: boolean;
  /** Also runs after `onSelect`. */
  onClose: () => void;
  selectedRecordingId: string | null;
  onSelect: (recording: Recording) => void;
};

/** Picks a recording to share. One that is not uploaded says why it cannot be picked yet. */
export function RecordingPickerSheet({
  isOpen,
  onClose,
  selectedRecordingId,
  onSelect,
}: RecordingPickerSheetProps) {
  const { recordings, pagingProps } = useRecordings();

  function renderRecording(recording: Recording) {
    if (!recording.isUploaded) return <PendingRecordingRow recording={recording} />;
    return (
      <RecordingOption
        role="radio"
        recording={recording}
        isSelected={recording.id === selectedRecordingId}
        onPress={() => {
          onSelect(recording);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Choose a recording" isScrollable={false}>
      <List
        {...pagingProps}
        items={recordings}
        getKey={(recording) => recording.id}
        renderItem={renderRecording}
        emptyState={
          <EmptyState
            icon={AudioLines}
            title="No recordings yet"
            message="Takes from your Recording Journal will appear here."
          />
        }
      />
    </Sheet>
  );
}
