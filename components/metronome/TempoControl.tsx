import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useWindowDimensions } from "react-native";

import { Column } from "@/components/ui/Column";
import { RepeatButton } from "@/components/ui/RepeatButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { controlSizes, layout, spacing } from "@/constants/designTokens";
import { clampBpm, getTempoName } from "@/domain/metronome/tempo";
import { MAX_BPM, MIN_BPM } from "@/types/metronome";

import { TempoDial } from "./TempoDial";

const MAX_DIAL_SIZE = 280;
/** Below this size, "300" and "Prestissimo" at their regular sizes touch the ring. */
const SMALL_DIAL_SIZE = 210;

type TempoControlProps = { bpm: number; onChange: (bpm: number) => void };

export function TempoControl({ bpm, onChange }: TempoControlProps) {
  const sideWidth = layout.screenPadding + controlSizes.touchTarget + spacing.xs;
  const dialSize = Math.min(useWindowDimensions().width - 2 * sideWidth, MAX_DIAL_SIZE);
  const isSmallDial = dialSize < SMALL_DIAL_SIZE;

  return (
    <Row justify="between">
      <RepeatButton
        icon={Minus}
        label="Decrease tempo"
        isDisabled={bpm <= MIN_BPM}
        onStep={() => onChange(clampBpm(bpm - 1))}
      />
      <TempoDial bpm={bpm} size={dialSize} onChange={onChange}>
        <Column accessible role="status" aria-label={`${bpm} BPM, ${getTempoName(bpm)}`} align="center">
          <Text variant="label" tone="muted">
            BPM
          </Text>
          <Text variant={isSmallDial ? "timerSmall" : "timer"} allowFontScaling={false}>
            {bpm}
          </Text>
          <Text
            variant={isSmallDial ? "pieceName" : "cardTitle"}
            tone="accent"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {getTempoName(bpm)}
          </Text>
        </Column>
      </TempoDial>
      <RepeatButton
        icon={Plus}
        label="Increase tempo"
        isDisabled={bpm >= MAX_BPM}
        onStep={() => onChange(clampBpm(bpm + 1))}
      />
    </Row>
  );
}
