import { router } from "expo-router";
import Flame from "lucide-react-native/icons/flame";
import Play from "lucide-react-native/icons/play";
import Timer from "lucide-react-native/icons/timer";
import { useWindowDimensions } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Icon } from "@/components/ui/Icon";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { type TodayProgress, useTodayProgress } from "@/hooks/home/useTodayProgress";
import { useHasTimerRun } from "@/hooks/timer/useTimer";
import { formatQuantity, toWholeMinutes } from "@/utils/formatDuration";

import { WeekBars } from "./WeekBars";

const RING_SIZE = 108;
const MAX_RING_SCALE = 1.15;

function StreakDetail({ streakStatus, longestStreakCount, weekDays, today, dailyGoalMin }: TodayProgress) {
  if (streakStatus !== "notStarted" && streakStatus !== "lapsed")
    return <WeekBars days={weekDays} today={today} dailyGoalMin={dailyGoalMin} />;
  return (
    <Text variant="supporting" tone="muted">
      {streakStatus === "lapsed"
        ? `Your longest is ${formatQuantity(longestStreakCount, "day")}. One minute starts a new one.`
        : "One minute is enough to begin."}
    </Text>
  );
}

export function TodayCard() {
  const progress = useTodayProgress();
  const hasRun = useHasTimerRun();
  const { todaySec, dailyGoalMin, streakCount, streakStatus } = progress;
  // The ring grows with the system text size, so that its caption stays inside it.
  const ringScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_RING_SCALE);
  const todayMin = toWholeMinutes(todaySec);

  return (
    <Card gap="lg">
      <Row gap="lg">
        <ProgressRing
          size={RING_SIZE * ringScale}
          progress={todayMin / dailyGoalMin}
          label={`${todayMin} of ${dailyGoalMin} minutes today`}
        >
          <Text variant="statLarge">{todayMin}</Text>
          <Text variant="caption" tone="muted">
            of {dailyGoalMin} min
          </Text>
        </ProgressRing>
        <Column gap="sm" isFlexible>
          <Row accessible role="group" aria-label={`${streakCount} day streak`} gap="sm" isWrapping>
            <Icon
              icon={Flame}
              tone={streakCount > 0 ? "accent" : "muted"}
              isFilled={streakStatus === "practicedToday"}
            />
            <Text variant="stat">{streakCount}</Text>
            <Text variant="supporting" tone="muted">
              day streak
            </Text>
          </Row>
          <StreakDetail {...progress} />
        </Column>
      </Row>
      {streakStatus === "atRisk" && (
        <Text variant="supporting" tone="muted">
          Streak at risk. One minute keeps it going.
        </Text>
      )}
      <Button
        label={hasRun ? "Back to practice" : "Start practice"}
        icon={hasRun ? Timer : Play}
        isIconFilled={!hasRun}
        onPress={() => router.navigate("/practice")}
      />
    </Card>
  );
}
