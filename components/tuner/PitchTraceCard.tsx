import Svg, { Path, Rect } from "react-native-svg";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/designTokens";
import { IN_TUNE_CENTS, MAX_DEVIATION_CENTS } from "@/domain/tuner/note";
import { TRACE_DURATION_SEC, type TracePoint } from "@/domain/tuner/pitchTrace";

const CHART_HEIGHT = 68;
const STROKE_WIDTH = 2;

function getY(cents: number): number {
  return CHART_HEIGHT / 2 - (cents / MAX_DEVIATION_CENTS) * (CHART_HEIGHT / 2 - STROKE_WIDTH);
}

function createPathData(segments: TracePoint[][], width: number): string {
  const commands = segments.flatMap((points) =>
    points.map(({ ageSec, cents }, index) => {
      const x = (width - STROKE_WIDTH) * (1 - ageSec / TRACE_DURATION_SEC);
      return `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${getY(cents).toFixed(1)}`;
    }),
  );
  return commands.join("");
}

function describeTrace(segments: TracePoint[][]): string {
  const deviations = segments.flat().map(({ cents }) => Math.round(cents));
  if (deviations.length === 0) return `No notes in the last ${TRACE_DURATION_SEC} seconds`;
  return `Last ${TRACE_DURATION_SEC} seconds: from ${Math.min(...deviations)} to ${Math.max(...deviations)} cents`;
}

type PitchTraceCardProps = { segments: TracePoint[][]; chartWidth: number };

export function PitchTraceCard({ segments, chartWidth }: PitchTraceCardProps) {
  const bandTop = getY(IN_TUNE_CENTS);
  const bandHeight = getY(-IN_TUNE_CENTS) - bandTop;

  return (
    <Card accessible role="img" aria-label={describeTrace(segments)} gap="xs" paddingVertical="md">
      <Text variant="label" tone="muted">
        Last {TRACE_DURATION_SEC} seconds
      </Text>
      <Svg width={chartWidth} height={CHART_HEIGHT}>
        <Rect
          y={bandTop}
          width={chartWidth}
          height={bandHeight}
          rx={bandHeight / 2}
          fill={colors.inTuneFill}
        />
        <Path
          d={createPathData(segments, chartWidth)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Card>
  );
}
