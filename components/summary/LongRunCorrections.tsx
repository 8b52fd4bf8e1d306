import { type Control, Controller, useFieldArray } from "react-hook-form";

import { MinutesField } from "@/components/sessions/MinutesField";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Text } from "@/components/ui/Text";
import type { SummaryEntry, SummaryFormValues } from "@/types/sessionForm";

type LongRunCorrectionsProps = {
  control: Control<SummaryFormValues, unknown, SummaryEntry>;
  /** Runs when the user leaves a field. */
  onCorrected: () => void;
};

export function LongRunCorrections({ control, onCorrected }: LongRunCorrectionsProps) {
  const { fields } = useFieldArray({ control, name: "corrections" });
  if (fields.length === 0) return null;

  return (
    <Card variant="inset">
      <Column gap="xxs">
        <Text variant="bodyStrong">That was a long one</Text>
        <Text variant="supporting" tone="muted">
          If the timer kept going without you, enter the minutes you played.
        </Text>
      </Column>
      {fields.map(({ id, minutes }, index) => (
        <Controller
          key={id}
          control={control}
          name={`corrections.${index}.minutes`}
          render={({ field, fieldState }) => (
            <MinutesField
              ref={field.ref}
              label="Minutes played"
              hint={`The timer counted ${minutes} minutes.`}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onBlur={onCorrected}
            />
          )}
        />
      ))}
    </Card>
  );
}
