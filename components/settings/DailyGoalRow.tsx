import Target from "lucide-react-native/icons/target";

import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { MAX_DAILY_GOAL_MIN, MIN_DAILY_GOAL_MIN } from "@/types/settings";

const GOAL_STEP_MIN = 5;

type DailyGoalRowProps = { value: number; onChange: (dailyGoalMin: number) => void };

/** With large text the stepper wraps to a second line, where a ListRow would break the title's words. */
export function DailyGoalRow({ value, onChange }: DailyGoalRowProps) {
  return (
    <Row justify="between" paddingVertical="sm" isWrapping>
      <Row gap="md">
        <Icon icon={Target} />
        <Column>
          <Text variant="bodyStrong">Daily goal</Text>
          <Text variant="supporting" tone="muted">
            Minutes
          </Text>
        </Column>
      </Row>
      <Stepper
        label="daily goal"
        isLabelHidden
        value={value}
        min={MIN_DAILY_GOAL_MIN}
        max={MAX_DAILY_GOAL_MIN}
        step={GOAL_STEP_MIN}
        onChange={onChange}
      />
    </Row>
  );
}
