import { useState } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/constants/designTokens";

const BAR_WIDTH = 3;
const BAR_STEP = 5;

type WaveformProps = {
  /** Returns one height from 0 to 1 for each bar that fits. */
  getHeights: (barCount: number) => number[];
  /** The fraction of the bars that are gold. */
  progress: number;
  height: number;
};

export function Waveform({ getHeights, progress, height }: WaveformProps) {
  const [width, setWidth] = useState(0);
  const bars = getHeights(Math.floor(width / BAR_STEP)).map((fraction, index) => {
    const length = fraction * (height - BAR_WIDTH);
    return `M${(index + 0.5) * BAR_STEP} ${(height - length) / 2}v${length}`;
  });
  const playedCount = Math.round(progress * bars.length);
  const strokeProps = { strokeWidth: BAR_WIDTH, strokeLinecap: "round" } as const;

  return (
    <View aria-hidden style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={height}>
        <Path {...strokeProps} d={bars.slice(0, playedCount).join("")} stroke={colors.accent} />
        <Path {...strokeProps} d={bars.slice(playedCount).join("")} stroke={colors.border} />
      </Svg>
    </View>
  );
}
