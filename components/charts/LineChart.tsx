import { useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/designTokens";
import { DAYS_PER_WEEK } from "@/domain/calendar";

import { LinePlot, PLOT_HEIGHT, PLOT_INSET } from "./LinePlot";

const TICK_WIDTH = 24;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type LineChartProps = {
  /** The chart's name and current reading for screen readers. */
  label: string;
  valueText: string;
  /** One value for each day so far. The axis continues to `dayCount`. */
  valuesSec: readonly number[];
  dayCount: number;
  goalSec: number | null;
  selectedIndex: number | null;
  onSelect: (index: number) => void;
};

/** A daily line. A touch or a drag selects the nearest day, and a screen reader steps through the days. */
export function LineChart({
  label,
  valueText,
  valuesSec,
  dayCount,
  goalSec,
  selectedIndex,
  onSelect,
}: LineChartProps) {
  const [width, setWidth] = useState(0);
  const lastIndex = valuesSec.length - 1;
  const markerIndex = selectedIndex ?? lastIndex;
  const dayWidth = (width - 2 * PLOT_INSET) / (dayCount - 1);
  const maxSec = Math.max(1, goalSec ?? 0, ...valuesSec);

  const getX = (index: number) => PLOT_INSET + index * dayWidth;
  const getY = (valueSec: number) => PLOT_INSET + (1 - valueSec / maxSec) * (PLOT_HEIGHT - 2 * PLOT_INSET);
  const points = valuesSec.map((valueSec, index) => ({ x: getX(index), y: getY(valueSec) }));
  const tickIndexes = Array.from(
    { length: Math.ceil(dayCount / DAYS_PER_WEEK) },
    (_, week) => week * DAYS_PER_WEEK,
  );

  function selectIndex(index: number): void {
    onSelect(Math.min(Math.max(index, 0), lastIndex));
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.round((nativeEvent.locationX - PLOT_INSET) / dayWidth));
  }

  return (
    <View
      accessible
      // iOS derives no adjustable trait from role="slider", and without it VoiceOver cannot step.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(markerIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectTouchedDay}
      onResponderRelease={selectTouchedDay}
      style={styles.chart}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <LinePlot
            width={width}
            points={points}
            marker={points[markerIndex]}
            goalY={goalSec === null ? null : getY(goalSec)}
          />
        )}
      </View>
      <Row>
        {tickIndexes.map((index) => (
          <Text
            key={index}
            variant="caption"
            tone="muted"
            align="center"
            style={[styles.tick, index > 0 && styles.laterTick, { left: getX(index) - TICK_WIDTH / 2 }]}
          >
            {index + 1}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // With box-only, locationX is relative to the chart and not to the touched child.
  chart: { gap: spacing.xxs, pointerEvents: "box-only" },
  plot: { height: PLOT_HEIGHT },
  tick: { width: TICK_WIDTH },
  // The first tick stays in the flow and gives the row its height.
  laterTick: { position: "absolute" },
});
