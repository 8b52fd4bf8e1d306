import FaceExpressionless from "lucide-react-native/icons/face-expressionless";
import FaceSlightlyFrowning from "lucide-react-native/icons/face-slightly-frowning";
import FaceGrinning from "lucide-react-native/icons/face-grinning";
import FaceNeutral from "lucide-react-native/icons/face-neutral";
import FaceSlightlySmiling from "lucide-react-native/icons/face-slightly-smiling";

import { ActionTile } from "@/components/ui/ActionTile";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";

export const MOODS = [
  { value: 1, label: "Hard", icon: FaceSlightlyFrowning },
  { value: 2, label: "Slow", icon: FaceExpressionless },
  { value: 3, label: "Okay", icon: FaceNeutral },
  { value: 4, label: "Good", icon: FaceSlightlySmiling },
  { value: 5, label: "Great", icon: FaceGrinning },
];

type MoodPickerProps = { value: number | null; onChange: (mood: number | null) => void };

/** A tap on the selected mood clears it. */
export function MoodPicker({ value, onChange }: MoodPickerProps) {
  return (
    <Section title="How did it feel?">
      <Row role="radiogroup" aria-label="Mood" gap="sm" hasEqualWidths>
        {MOODS.map((mood) => (
          <ActionTile
            key={mood.value}
            icon={mood.icon}
            label={mood.label}
            isSelected={mood.value === value}
            onPress={() => onChange(mood.value === value ? null : mood.value)}
          />
        ))}
      </Row>
    </Section>
  );
}
