import Svg, { Line } from "react-native-svg";

import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { borderWidths, colors } from "@/constants/designTokens";

import { GOAL_DASHES } from "./LinePlot";

const SAMPLE_WIDTH = 17;

/** Names the dashed line from outside the plot, where the data cannot cross the text. */
export function GoalLegend({ dailyGoalMin }: { dailyGoalMin: number }) {
  return (
    <Row gap="sm" justify="end">
      <Svg width={SAMPLE_WIDTH} height={borderWidths.thick}>
        <Line
          x1={0}
          x2={SAMPLE_WIDTH}
          y1={1}
          y2={1}
          stroke={colors.textFaint}
          strokeDasharray={GOAL_DASHES}
        />
      </Svg>
      <Text variant="caption" tone="faint">
        {dailyGoalMin} min goal
      </Text>
    </Row>
  );
}
