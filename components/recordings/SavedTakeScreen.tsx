import Check from "lucide-react-native/icons/check";
import Info from "lucide-react-native/icons/info";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { IconDisc } from "@/components/ui/IconDisc";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";
import { navigateBack } from "@/hooks/navigateBack";
import { usePiece } from "@/hooks/usePracticeLog";
import type { Take } from "@/stores/recordings/captureTake";
import type { Recording } from "@/types/recording";

import { RecordingCard } from "./RecordingCard";
import { RecordingMenu } from "./RecordingMenu";

const END_NOTICES: Record<Take["endReason"], string | null> = {
  stopped: null,
  limitReached: "That’s the longest a take can be, so it stopped here.",
  interrupted: "The recording was interrupted. Everything up to then is kept.",
};

type SavedTakeScreenProps = { recording: Recording; endReason: Take["endReason"]; onRecordAgain: () => void };

export function SavedTakeScreen({ recording, endReason, onRecordAgain }: SavedTakeScreenProps) {
  const piece = usePiece(recording.pieceId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const notice = END_NOTICES[endReason];

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Row gap="sm" hasEqualWidths>
          <Button variant="secondary" label="Another take" onPress={onRecordAgain} />
          <Button label="Done" onPress={navigateBack} />
        </Row>
      }
    >
      <Column gap="lg" justify="center" style={styles.content}>
        <Column gap="lg" align="center">
          <IconDisc icon={Check} size="xl" />
          <Column gap="xs">
            <Text role="heading" variant="subtitle" align="center">
              Saved to your journal
            </Text>
            {piece && (
              <Text tone="muted" align="center">
                {piece.title}
              </Text>
            )}
          </Column>
        </Column>
        {notice && <Banner icon={Info} variant="accent" message={notice} />}
        <RecordingCard isExpanded recording={recording} onOpenMenu={() => setIsMenuOpen(true)} />
      </Column>
      <RecordingMenu recording={recording} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.huge },
});
