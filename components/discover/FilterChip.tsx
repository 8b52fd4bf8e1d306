import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Keyboard } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Sheet } from "@/components/ui/Sheet";

type FilterChipProps<Value extends string> = {
  title: string;
  /** The label of the choice that turns the filter off. */
  anyLabel: string;
  options: readonly Value[];
  getLabel: (value: Value) => string;
  value: Value | null;
  onChange: (value: Value | null) => void;
};

/** A chip that shows one filter's value and opens a sheet of its options. */
export function FilterChip<Value extends string>({
  title,
  anyLabel,
  options,
  getLabel,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const getOptionLabel = (option: Value | null) => (option === null ? anyLabel : getLabel(option));

  return (
    <>
      <Chip
        role="button"
        icon={ChevronDown}
        label={getOptionLabel(value)}
        aria-label={`${title}: ${getOptionLabel(value)}`}
        isSelected={value !== null}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ChipGroup label={title}>
          {[null, ...options].map((option) => (
            <Chip
              key={option ?? anyLabel}
              role="radio"
              label={getOptionLabel(option)}
              isSelected={option === value}
              onPress={() => {
                onChange(option);
                setIsOpen(false);
              }}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}
