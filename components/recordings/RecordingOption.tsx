import AudioLines from "lucide-react-native/icons/audio-lines";
import Check from "lucide-react-native/icons/check";
import Video from "lucide-react-native/icons/video";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { IconDisc } from "@/components/ui/IconDisc";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useRecordingDetails } from "@/hooks/recordings/useRecordings";
import { usePiece } from "@/hooks/usePracticeLog";
import type { Recording } from "@/types/recording";

type RecordingOptionProps = {
  recording: Recording;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
};

export function RecordingOption({ recording, role, isSelected, onPress }: RecordingOptionProps) {
  const piece = usePiece(recording.pieceId);
  const details = useRecordingDetails(recording);

  return (
    <Card
      role={role}
      aria-checked={isSelected}
      variant={isSelected ? "featured" : "plain"}
      paddingVertical="md"
      onPress={onPress}
    >
      <Row gap="md">
        <IconDisc icon={recording.kind === "video" ? Video : AudioLines} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {recording.title}
          </Text>
          {piece && (
            <Text variant="supporting" tone="muted" numberOfLines={1}>
              {piece.title}
            </Text>
          )}
          <Text variant="caption" tone="faint">
            {details}
          </Text>
        </Column>
        {isSelected && <Icon icon={Check} />}
      </Row>
    </Card>
  );
}
