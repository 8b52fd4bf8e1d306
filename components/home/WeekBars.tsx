import { secondsInMinute } from "date-fns/constants";
import { StyleSheet, View } from "react-native";

import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { colors, radii, spacing } from "@/constants/designTokens";
import { sumDurationSec } from "@/domain/practiceSummary";
import type { LocalDate } from "@/types/common";
import { formatDate } from "@/utils/formatDate";
import { formatMinutes, toWholeMinutes } from "@/utils/formatDuration";

const MIN_BAR_HEIGHT = spacing.sm;
const MAX_BAR_HEIGHT = spacing.huge;

type WeekDay = { date: LocalDate; durationSec: number };

function describeWeek(days: WeekDay[]): string {
  const total = formatMinutes(sumDurationSec(days));
  const practicedDays = days
    .filter((day) => day.durationSec > 0)
    .map((day) => `${formatDate(day.date, { weekday: "long" })} ${toWholeMinutes(day.durationSec)}`);
  return [`${total} this week`, ...practicedDays].join(", ");
}

type WeekBarsProps = { days: WeekDay[]; today: LocalDate; dailyGoalMin: number };

export function WeekBars({ days, today, dailyGoalMin }: WeekBarsProps) {
  const fullBarSec = Math.max(dailyGoalMin * secondsInMinute, ...days.map((day) => day.durationSec));

  return (
    <Row accessible role="img" aria-label={describeWeek(days)} justify="between">
      {days.map(({ date, durationSec }) => (
        <Column key={date} gap="xs" align="center">
          <View style={styles.track}>
            {durationSec === 0 ? (
              <View style={styles.emptyBar} />
            ) : (
              <View
                style={[
                  styles.bar,
                  date === today && styles.todayBar,
                  { height: Math.max(MIN_BAR_HEIGHT, (durationSec / fullBarSec) * MAX_BAR_HEIGHT) },
                ]}
              />
            )}
          </View>
          <Text variant="caption" tone={date === today ? "accent" : "muted"}>
            {formatDate(date, { weekday: "narrow" })}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: spacing.md + spacing.xxs, height: MAX_BAR_HEIGHT, justifyContent: "flex-end" },
  bar: { borderRadius: radii.bar, backgroundColor: colors.accentDim },
  todayBar: { backgroundColor: colors.accent },
  emptyBar: { height: spacing.xs, borderRadius: radii.bar, backgroundColor: colors.divider },
});
