import { type Control, useController } from "react-hook-form";

import { PieceField } from "@/components/pieces/PieceField";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { LocalDate } from "@/types/common";
import type { SessionEntry, SessionFormValues } from "@/types/sessionForm";

import { DateChoice } from "./DateChoice";
import { MinutesField } from "./MinutesField";
import { MoodPicker } from "./MoodPicker";
import { NoteField } from "./NoteField";

const MINUTE_OPTIONS = ["10", "15", "20", "30", "45", "60"].map((minutes) => ({
  value: minutes,
  label: minutes,
  "aria-label": `${minutes} minutes`,
}));

type SessionFieldsProps = {
  /** From a form that validates with `sessionFormSchema`. */
  control: Control<SessionFormValues, unknown, SessionEntry>;
  originalDate?: LocalDate;
};

export function SessionFields({ control, originalDate }: SessionFieldsProps) {
  const { field: date } = useController({ control, name: "localDate" });
  const { field: piece } = useController({ control, name: "pieceId" });
  const { field: mood } = useController({ control, name: "mood" });
  const {
    field: { ref: minutesRef, value: minutes, onChange: setMinutes },
    fieldState: { error: minutesError },
  } = useController({ control, name: "minutes" });

  return (
    <>
      <Section title="When">
        <DateChoice value={date.value} onChange={date.onChange} originalDate={originalDate} />
      </Section>
      <Section title="Length">
        <SegmentedControl
          label="Common lengths"
          options={MINUTE_OPTIONS}
          value={minutes}
          onChange={setMinutes}
        />
        <MinutesField
          ref={minutesRef}
          label="Minutes"
          value={minutes}
          error={minutesError?.message}
          onChangeText={setMinutes}
        />
      </Section>
      <Section title="Piece">
        <PieceField value={piece.value} onChange={piece.onChange} />
      </Section>
      <MoodPicker value={mood.value} onChange={mood.onChange} />
      <NoteField control={control} name="note" />
    </>
  );
}
