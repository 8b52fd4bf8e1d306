import Mic from "lucide-react-native/icons/mic";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Column } from "@/components/ui/Column";
import { IconDisc } from "@/components/ui/IconDisc";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { borderWidths, layout, spacing, textVariants } from "@/constants/designTokens";
import { getWrittenNote, isInTune } from "@/domain/tuner/note";
import { usePitch } from "@/hooks/tuner/usePitch";
import type { TunerSettings } from "@/types/tuner";
import { formatCents, formatFrequency, formatTuningVerdict } from "@/utils/formatPitch";

import { NoteName } from "./NoteName";
import { PitchTraceCard } from "./PitchTraceCard";
import { TunerGauge } from "./TunerGauge";

const MAX_GAUGE_WIDTH = 400;

type LivePitchProps = { settings: TunerSettings; isListening: boolean };

export function LivePitch({ settings: { referenceHz, transposition }, isListening }: LivePitchProps) {
  const contentWidth = useWindowDimensions().width - 2 * layout.screenPadding;
  const { reading, segments } = usePitch(referenceHz);
  const tone = reading && isInTune(reading.cents) ? "inTune" : "accent";

  function renderNeighbor(midiNote: number) {
    return (
      <Text aria-hidden variant="subtitle" tone="faint" align="center" isFlexible>
        {getWrittenNote(midiNote, transposition).name}
      </Text>
    );
  }

  return (
    <>
      <Column justify="center" style={styles.display}>
        <TunerGauge
          cents={reading?.cents ?? null}
          tone={tone}
          width={Math.min(contentWidth, MAX_GAUGE_WIDTH)}
        />
        <Row justify="center" style={styles.note}>
          {reading ? (
            <>
              {renderNeighbor(reading.midiNote - 1)}
              <NoteName note={getWrittenNote(reading.midiNote, transposition)} tone={tone} />
              {renderNeighbor(reading.midiNote + 1)}
            </>
          ) : (
            <IconDisc icon={Mic} size="xl" />
          )}
        </Row>
        <Text variant="header" tone={reading ? tone : "default"} align="center">
          {reading ? formatTuningVerdict(reading.cents) : "Play a note"}
        </Text>
        <Text tone="muted" align="center" style={styles.figures}>
          {reading && `${formatCents(reading.cents)} · ${formatFrequency(reading.frequencyHz)}`}
          {!reading && (isListening ? "Listening…" : "Starting the microphone…")}
        </Text>
      </Column>
      <PitchTraceCard
        segments={segments}
        chartWidth={contentWidth - 2 * (layout.cardPadding + borderWidths.thin)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1 },
  note: { height: textVariants.tunerNote.lineHeight, marginTop: spacing.sm },
  figures: { fontVariant: ["tabular-nums"] },
});
