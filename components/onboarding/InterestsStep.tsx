import { SPARK_TYPE_DETAILS } from "@/components/spark/sparkTypeDetails";
import { Column } from "@/components/ui/Column";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { Icon } from "@/components/ui/Icon";
import { OptionRow } from "@/components/ui/OptionRow";
import { SPARK_TYPES, type SparkType } from "@/types/settings";
import { SPARK_TYPE_LABELS } from "@/utils/labels";

type InterestsStepProps = { interests: SparkType[]; onChange: (interests: SparkType[]) => void };

export function InterestsStep({ interests, onChange }: InterestsStepProps) {
  function toggleInterest(type: SparkType): void {
    onChange(interests.includes(type) ? interests.filter((other) => other !== type) : [...interests, type]);
  }

  return (
    <Column gap="sm">
      {SPARK_TYPES.map((type) => (
        <OptionRow
          key={type}
          role="checkbox"
          leading={<Icon icon={SPARK_TYPE_DETAILS[type].icon} />}
          title={SPARK_TYPE_LABELS[type]}
          description={SPARK_TYPE_DETAILS[type].description}
          isSelected={interests.includes(type)}
          onPress={() => toggleInterest(type)}
        />
      ))}
      <FieldMessage hint="Pick any, or none for a little of everything. You can change this later." />
    </Column>
  );
}
