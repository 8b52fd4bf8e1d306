import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackHeader } from "@/components/ui/StackHeader";
import { Stepper } from "@/components/ui/Stepper";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useMetronome } from "@/hooks/metronome/useMetronome";
import { useTapTempo } from "@/hooks/metronome/useTapTempo";
import { MAX_BEATS_PER_BAR, MIN_BEATS_PER_BAR } from "@/types/metronome";

import { BeatDots } from "./BeatDots";
import { SpeedUpCard } from "./SpeedUpCard";
import { TempoControl } from "./TempoControl";

const SUBDIVISION_OPTIONS = [
  { value: 1, label: "Beat" },
  { value: 2, label: "8ths" },
  { value: 3, label: "Triplets" },
  { value: 4, label: "16ths" },
];

const FAILURE_MESSAGES = {
  playback: "Couldn’t play the click. A call may be using the speaker, or your phone’s storage may be full.",
  storage: "Couldn’t save these settings for next time. Your phone’s storage may be full.",
};

export function MetronomeScreen() {
  const { settings, currentBpm, pieceTitle, isPlaying, failure, updateSettings, togglePlayback } =
    useMetronome();
  const tapTempo = useTapTempo((bpm) => updateSettings({ bpm }));

  return (
    <Screen
      header={<StackHeader title="Metronome" subtitle={pieceTitle && `Tempo for ${pieceTitle}`} />}
      footer={
        <Row gap="sm" hasEqualWidths>
          <Button variant="secondary" label="Tap tempo" onPress={tapTempo} />
          <Button
            label={isPlaying ? "Stop" : "Start"}
            icon={isPlaying ? Square : Play}
            isIconFilled
            onPress={togglePlayback}
          />
        </Row>
      }
    >
      {failure && <Banner variant="danger" message={FAILURE_MESSAGES[failure]} />}
      <Column gap="xl" justify="center" paddingVertical="sm" style={styles.display}>
        <BeatDots beatsPerBar={settings.beatsPerBar} hasAccent={settings.hasAccent} />
        <TempoControl bpm={currentBpm} onChange={(bpm) => updateSettings({ bpm })} />
      </Column>
      <Card gap="sm" paddingVertical="md">
        <Stepper
          label="Beats per bar"
          value={settings.beatsPerBar}
          min={MIN_BEATS_PER_BAR}
          max={MAX_BEATS_PER_BAR}
          onChange={(beatsPerBar) => updateSettings({ beatsPerBar })}
        />
        <SegmentedControl
          label="Subdivision"
          options={SUBDIVISION_OPTIONS}
          value={settings.clicksPerBeat}
          onChange={(clicksPerBeat) => updateSettings({ clicksPerBeat })}
        />
        <SwitchRow
          title="Accent beat 1"
          value={settings.hasAccent}
          onChange={(hasAccent) => updateSettings({ hasAccent })}
        />
      </Card>
      <SpeedUpCard settings={settings} onChange={(speedUp) => updateSettings({ speedUp })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1 },
});
