import AudioLines from "lucide-react-native/icons/audio-lines";
import X from "lucide-react-native/icons/x";
import { useState } from "react";

import { RecordingPickerSheet } from "@/components/recordings/RecordingPickerSheet";
import { RecordingPlayer } from "@/components/recordings/RecordingPlayer";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useStores } from "@/context/StoresContext";
import type { Recording } from "@/types/recording";

type RecordingFieldProps = { recording: Recording | null; onChange: (recording: Recording | null) => void };

/** A win's optional recording. */
export function RecordingField({ recording, onChange }: RecordingFieldProps) {
  const { recordings } = useStores();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      {recording === null ? (
        <Button
          variant="secondary"
          icon={AudioLines}
          label="Add a recording"
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Card gap="xs" paddingVertical="md">
          <ListRow
            title={recording.title}
            titleVariant="pieceName"
            subtitle="Its name stays private."
            trailing={
              <IconButton icon={X} tone="muted" label="Remove recording" onPress={() => onChange(null)} />
            }
          />
          <RecordingPlayer {...recording} resolveUrl={() => recordings.resolveUrl(recording)} />
        </Card>
      )}
      <RecordingPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedRecordingId={recording?.id ?? null}
        onSelect={onChange}
      />
    </>
  );
}
