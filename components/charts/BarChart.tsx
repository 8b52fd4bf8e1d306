import { StyleSheet } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Column } from "@/components/ui/Column";
import { PressableScale } from "@/components/ui/PressableScale";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { colors, MAX_FONT_SCALE, radii, spacing, textVariants } from "@/constants/designTokens";
import { formatQuantity, toWholeMinutes } from "@/utils/formatDuration";

const BAR_WIDTH = 22;
const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;

export interface Bar {
  key: string;
  /** The short text under the bar. */
  label: string;
  /** The bar's name for screen readers. */
  name: string;
  durationSec: number;
}

type BarChartProps = {
  bars: readonly Bar[];
  highlightedKey: string | undefined;
  onSelect: (key: string) => void;
};

export function BarChart({ bars, highlightedKey, onSelect }: BarChartProps) {
  const maxSec = Math.max(0, ...bars.map((bar) => bar.durationSec));

  return (
    <Column>
      {maxSec === 0 && (
        <Text variant="supporting" tone="faint" align="center" style={styles.hint}>
          Practice minutes appear here.
        </Text>
      )}
      <Row hasEqualWidths>
        {bars.map(({ key, label, name, durationSec }) => {
          const minutes = toWholeMinutes(durationSec);
          const height = Math.max(MIN_BAR_HEIGHT, (durationSec / (maxSec || 1)) * MAX_BAR_HEIGHT);
          const isHighlighted = key === highlightedKey;
          const tone = isHighlighted ? "accent" : "muted";
          const practicedFill = isHighlighted ? colors.accent : colors.accentDim;
          return (
            <PressableScale
              key={key}
              aria-label={`${name}, ${formatQuantity(minutes, "minute")}`}
              onPress={() => onSelect(key)}
              style={styles.column}
            >
              <Column gap="xs" align="center" justify="end" style={styles.plot}>
                {minutes > 0 && (
                  <Text variant="caption" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
                    {minutes}
                  </Text>
                )}
                <Svg width={BAR_WIDTH} height={height}>
                  <Rect
                    width={BAR_WIDTH}
                    height={height}
                    rx={Math.min(radii.bar, height / 2)}
                    fill={minutes > 0 ? practicedFill : colors.divider}
                  />
                </Svg>
              </Column>
              <Text variant="caption" tone={tone} align="center" numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </PressableScale>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  hint: { position: "absolute", top: spacing.xxl, left: 0, right: 0 },
  column: { gap: spacing.xs },
  plot: { height: MAX_BAR_HEIGHT + spacing.xs + textVariants.caption.lineHeight * MAX_FONT_SCALE },
});
