import { useId } from "react";
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from "react-native-svg";

import { borderWidths, colors } from "@/constants/designTokens";

export const PLOT_HEIGHT = 84;
/** Keeps the marker inside the drawing at the extreme values. */
export const PLOT_INSET = 5;
const MARKER_RADIUS = 4;
const AREA_OPACITY = 0.28;
export const GOAL_DASHES = [3, 4];

export type Point = { x: number; y: number };

type LinePlotProps = {
  width: number;
  points: readonly Point[];
  marker: Point | undefined;
  goalY: number | null;
};

export function LinePlot({ width, points, marker, goalY }: LinePlotProps) {
  const gradientId = useId();
  const baselineY = PLOT_HEIGHT - PLOT_INSET;
  const line = points.map(({ x, y }) => `${x},${y}`).join(" ");
  const area = `${PLOT_INSET},${baselineY} ${line} ${points.at(-1)?.x ?? PLOT_INSET},${baselineY}`;

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={AREA_OPACITY} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.divider} />
      {goalY !== null && (
        <Line x1={0} x2={width} y1={goalY} y2={goalY} stroke={colors.border} strokeDasharray={GOAL_DASHES} />
      )}
      <Polygon points={area} fill={`url(#${gradientId})`} />
      <Polyline
        points={line}
        fill="none"
        stroke={colors.accent}
        strokeWidth={borderWidths.thick}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {marker && (
        <>
          <Line x1={marker.x} x2={marker.x} y1={marker.y} y2={baselineY} stroke={colors.accentDim} />
          <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={colors.accentLight} />
        </>
      )}
    </Svg>
  );
}
