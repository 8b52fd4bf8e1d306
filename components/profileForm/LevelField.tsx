import { type Control, useController } from "react-hook-form";

import { Column } from "@/components/ui/Column";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { OptionRow } from "@/components/ui/OptionRow";
import { Section } from "@/components/ui/Section";
import { type Level, LEVELS, type ProfileInput } from "@/types/profile";
import { LEVEL_LABELS } from "@/utils/labels";

const LEVEL_DESCRIPTIONS: Record<Level, string> = {
  beginner: "Learning the basics",
  intermediate: "Playing whole pieces",
  advanced: "Polishing hard repertoire",
  professional: "Playing for a living",
};

export function LevelField({ control }: { control: Control<ProfileInput> }) {
  const { field, fieldState } = useController({ control, name: "level" });

  return (
    <Section title="Your level">
      <FieldMessage error={fieldState.error?.message} />
      <Column role="radiogroup" aria-label="Your level" gap="sm">
        {LEVELS.map((level) => (
          <OptionRow
            key={level}
            title={LEVEL_LABELS[level]}
            description={LEVEL_DESCRIPTIONS[level]}
            isSelected={field.value === level}
            onPress={() => field.onChange(level)}
          />
        ))}
      </Column>
    </Section>
  );
}
