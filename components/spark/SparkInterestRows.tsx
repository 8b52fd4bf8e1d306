import { Icon } from "@/components/ui/Icon";
import { OptionRow } from "@/components/ui/OptionRow";
import { SPARK_TYPES, type SparkType } from "@/types/settings";
import { SPARK_TYPE_LABELS } from "@/utils/labels";

import { SPARK_TYPE_DETAILS } from "./sparkTypeDetails";

type SparkInterestRowsProps = { interests: SparkType[]; onToggle: (type: SparkType) => void };

export function SparkInterestRows({ interests, onToggle }: SparkInterestRowsProps) {
  return SPARK_TYPES.map((type) => (
    <OptionRow
      key={type}
      role="checkbox"
      leading={<Icon icon={SPARK_TYPE_DETAILS[type].icon} />}
      title={SPARK_TYPE_LABELS[type]}
      description={SPARK_TYPE_DETAILS[type].description}
      isSelected={interests.includes(type)}
      onPress={() => onToggle(type)}
    />
  ));
}
