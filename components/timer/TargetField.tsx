import { useState } from "react";

import { MinutesField } from "@/components/sessions/MinutesField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";

const CUSTOM_OPTION = "custom";
const PRESET_OPTIONS = [
  { value: null, label: "None" },
  ...["10", "20", "30", "45"].map((minutes) => ({
    value: minutes,
    label: minutes,
    "aria-label": `${minutes} minutes`,
  })),
];

type TargetFieldProps = {
  /** The minutes as text, or null for no target. */
  value: string | null;
  error?: string;
  onChange: (value: string | null) => void;
};

export function TargetField({ value, error, onChange }: TargetFieldProps) {
  // Typing "100" passes through the preset "10", which must not close the field.
  const [typedValue, setTypedValue] = useState<string>();
  const isCustom = value === typedValue || !PRESET_OPTIONS.some((option) => option.value === value);

  function changeText(text: string): void {
    setTypedValue(text);
    onChange(text);
  }

  function selectOption(option: string | null): void {
    if (option === CUSTOM_OPTION) return changeText(value ?? "");
    setTypedValue(undefined);
    onChange(option);
  }

  return (
    <>
      <SegmentedControl
        label="Target"
        options={[...PRESET_OPTIONS, { value: CUSTOM_OPTION, label: "Other" }]}
        value={isCustom ? CUSTOM_OPTION : value}
        onChange={selectOption}
      />
      {isCustom && (
        <MinutesField
          label="Target in minutes"
          autoFocus={value === typedValue}
          value={value ?? ""}
          error={error}
          onChangeText={changeText}
        />
      )}
    </>
  );
}
