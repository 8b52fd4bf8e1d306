import AudioLines from "lucide-react-native/icons/audio-lines";
import Video from "lucide-react-native/icons/video";

import { IconDisc } from "@/components/ui/IconDisc";
import { OptionRow } from "@/components/ui/OptionRow";
import { useRecordingDetails } from "@/hooks/recordings/useRecordings";
import { usePiece } from "@/hooks/usePracticeLog";
import type { Recording } from "@/types/recording";
import { joinDetails } from "@/utils/labels";

type RecordingOptionProps = {
  recording: Recording;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
};

export function RecordingOption({ recording, ...optionProps }: RecordingOptionProps) {
  return (
    <OptionRow
      {...optionProps}
      title={recording.title}
      description={joinDetails(usePiece(recording.pieceId)?.title, useRecordingDetails(recording))}
      leading={<IconDisc icon={recording.kind === "video" ? Video : AudioLines} size="sm" />}
    />
  );
}
