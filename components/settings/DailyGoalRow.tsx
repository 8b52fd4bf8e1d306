import Target from "lucide-react-native/icons/target";

import { ListRow } from "@/components/ui/ListRow";
import { Stepper } from "@/components/ui/Stepper";
import { MAX_DAILY_GOAL_MIN, MIN_DAILY_GOAL_MIN } from "@/types/settings";

const GOAL_STEP_MIN = 5;

type DailyGoalRowProps = { value: number; onChange: (dailyGoalMin: number) => void };

export function DailyGoalRow({ value, onChange }: DailyGoalRowProps) {
  return (
    <ListRow
      icon={Target}
      title="Daily goal"
      subtitle="Minutes"
      trailing={
        <Stepper
          label="daily goal"
          isLabelHidden
          value={value}
          min={MIN_DAILY_GOAL_MIN}
          max={MAX_DAILY_GOAL_MIN}
          step={GOAL_STEP_MIN}
          onChange={onChange}
        />
      }
    />
  );
}
