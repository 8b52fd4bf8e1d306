import Play from "lucide-react-native/icons/play";
import { Controller } from "react-hook-form";

import { MetronomeTile } from "@/components/metronome/MetronomeTile";
import { ProfileButton } from "@/components/navigation/ProfileButton";
import { PieceField } from "@/components/pieces/PieceField";
import { QuickLogTile } from "@/components/quickLog/QuickLogTile";
import { RoomChip } from "@/components/rooms/RoomChip";
import { TimerSparkPrompt } from "@/components/spark/TimerSparkPrompt";
import { TunerTile } from "@/components/tuner/TunerTile";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { FormTextField } from "@/components/ui/FormTextField";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { TabHeader } from "@/components/ui/TabHeader";
import { useTimerSetupForm } from "@/hooks/timer/useTimerSetupForm";
import { MAX_GOAL_LENGTH } from "@/types/session";

import { LastNoteCard } from "./LastNoteCard";
import { RecentPieceChips } from "./RecentPieceChips";
import { TargetField } from "./TargetField";

export function SetupScreen() {
  const { control, pieceId, selectPiece, startRun } = useTimerSetupForm();

  return (
    <Screen
      header={<TabHeader title="Practice" actions={<ProfileButton />} />}
      footer={<Button label="Start" icon={Play} isIconFilled onPress={startRun} />}
    >
      <RoomChip />
      <TimerSparkPrompt />
      <Section title="Piece">
        <PieceField value={pieceId} onChange={selectPiece} />
      </Section>
      <RecentPieceChips selectedPieceId={pieceId} onSelect={selectPiece} />
      <LastNoteCard pieceId={pieceId} />
      <Section title="Goal">
        <FormTextField
          control={control}
          name="goal"
          label="Goal"
          isLabelHidden
          placeholder="What to work on (optional)"
          returnKeyType="done"
          maxCharacters={MAX_GOAL_LENGTH}
        />
      </Section>
      <Section title="Target">
        <Controller
          control={control}
          name="targetMin"
          render={({ field, fieldState }) => (
            <TargetField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
      </Section>
      <Column isFlexible />
      <Row gap="sm" hasEqualWidths>
        <TunerTile />
        <MetronomeTile />
        <QuickLogTile />
      </Row>
    </Screen>
  );
}
