import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";

import { RepeatButton } from "@/components/ui/RepeatButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { controlSizes } from "@/constants/designTokens";

type StepperProps = {
  /** Also names the buttons: "Decrease <label>" and "Increase <label>". */
  label: string;
  isLabelHidden?: boolean;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Shown after the value, as in "440 Hz". */
  unit?: string;
  onChange: (value: number) => void;
};

export function Stepper({ label, isLabelHidden, value, min, max, step = 1, unit, onChange }: StepperProps) {
  return (
    <Row gap="sm" justify="center">
      {!isLabelHidden && (
        <Text variant="bodyStrong" isFlexible>
          {label}
        </Text>
      )}
      <RepeatButton
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onStep={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" variant="numeral" align="center" style={styles.value}>
        {unit ? `${value} ${unit}` : value}
      </Text>
      <RepeatButton
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onStep={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: controlSizes.pill },
});
