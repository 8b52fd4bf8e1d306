import Annoyed from "lucide-react-native/icons/annoyed";
import Frown from "lucide-react-native/icons/frown";
import Laugh from "lucide-react-native/icons/laugh";
import Meh from "lucide-react-native/icons/meh";
import Smile from "lucide-react-native/icons/smile";

import { ActionTile } from "@/components/ui/ActionTile";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";

export const MOODS = [
  { value: 1, label: "Hard", icon: Frown },
  { value: 2, label: "Slow", icon: Annoyed },
  { value: 3, label: "Okay", icon: Meh },
  { value: 4, label: "Good", icon: Smile },
  { value: 5, label: "Great", icon: Laugh },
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
