import { SparkInterestRows } from "@/components/spark/SparkInterestRows";
import { Column } from "@/components/ui/Column";
import { FieldMessage } from "@/components/ui/FieldMessage";
import type { SparkType } from "@/types/settings";

type InterestsStepProps = { interests: SparkType[]; onChange: (interests: SparkType[]) => void };

export function InterestsStep({ interests, onChange }: InterestsStepProps) {
  function toggleInterest(type: SparkType): void {
    onChange(interests.includes(type) ? interests.filter((other) => other !== type) : [...interests, type]);
  }

  return (
    <Column gap="sm">
      <SparkInterestRows interests={interests} onToggle={toggleInterest} />
      <FieldMessage hint="Pick any, or none for a little of everything." />
    </Column>
  );
}
