import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { getDroneMidiNote, getDroneOctaveRange } from "@/domain/tuner/drone";
import { getNoteFrequencyHz, getWrittenNote, NOTE_NAMES } from "@/domain/tuner/note";
import type { TunerSettings } from "@/types/tuner";
import { formatFrequency, formatSpokenNoteName } from "@/utils/formatPitch";

import { NoteName } from "./NoteName";

const NOTE_ROWS = [NOTE_NAMES.slice(0, 4), NOTE_NAMES.slice(4, 8), NOTE_NAMES.slice(8)];

type DronePanelProps = { settings: TunerSettings; onChangeNote: (droneMidiNote: number) => void };

export function DronePanel({ settings, onChangeNote }: DronePanelProps) {
  const { droneMidiNote, referenceHz, transposition } = settings;
  const note = getWrittenNote(droneMidiNote, transposition);

  return (
    <>
      <Column align="center" justify="center" style={styles.display}>
        <NoteName note={note} tone="accent" />
        <Text variant="header" tone="accent">
          Drone · {formatFrequency(getNoteFrequencyHz(droneMidiNote, referenceHz))}
        </Text>
        <Text tone="muted" align="center">
          Listening is paused while it plays.
        </Text>
      </Column>
      <Card gap="sm" paddingVertical="md">
        <Column role="radiogroup" aria-label="Drone note">
          {NOTE_ROWS.map((names) => (
            <Row key={names[0]} gap="sm" hasEqualWidths>
              {names.map((name) => (
                <Chip
                  key={name}
                  role="radio"
                  label={name}
                  aria-label={formatSpokenNoteName(name)}
                  isSelected={name === note.name}
                  onPress={() => onChangeNote(getDroneMidiNote({ ...note, name }, transposition))}
                />
              ))}
            </Row>
          ))}
        </Column>
        <Stepper
          label="Octave"
          value={note.octave}
          {...getDroneOctaveRange(droneMidiNote, transposition)}
          onChange={(octave) => onChangeNote(getDroneMidiNote({ ...note, octave }, transposition))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1 },
});
