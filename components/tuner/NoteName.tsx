import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Tone } from "@/constants/designTokens";
import type { WrittenNote } from "@/domain/tuner/note";
import { formatSpokenNoteName } from "@/utils/formatPitch";

type NoteNameProps = { note: WrittenNote; tone: Tone };

/** A large letter, with the accidental above the octave number beside it. */
export function NoteName({ note, tone }: NoteNameProps) {
  const [letter, accidental] = note.name;
  return (
    <Row
      accessible
      role="img"
      aria-label={`${formatSpokenNoteName(note.name)} ${note.octave}`}
      align="stretch"
    >
      <Text variant="tunerNote" tone={tone} allowFontScaling={false}>
        {letter}
      </Text>
      <Column justify="between" style={styles.suffix}>
        <Text variant="display" tone={tone} allowFontScaling={false}>
          {accidental}
        </Text>
        <Text variant="display" tone={tone} allowFontScaling={false}>
          {note.octave}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Puts the octave number on the letter's baseline.
  suffix: { paddingBottom: 28 },
});
