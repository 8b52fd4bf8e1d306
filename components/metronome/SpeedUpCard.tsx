import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Stepper } from "@/components/ui/Stepper";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { hasSpeedUp } from "@/domain/metronome/bars";
import { suggestTargetBpm } from "@/domain/metronome/tempo";
import {
  MAX_BPM,
  MAX_SPEED_UP_MIN,
  MIN_SPEED_UP_MIN,
  type MetronomeSettings,
  type SpeedUp,
} from "@/types/metronome";

type SpeedUpCardProps = { settings: MetronomeSettings; onChange: (speedUp: SpeedUp) => void };

export function SpeedUpCard({ settings, onChange }: SpeedUpCardProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { bpm, speedUp } = settings;
  const { durationMin } = speedUp;
  const isOn = hasSpeedUp(settings);
  const targetBpm = speedUp.targetBpm > bpm ? speedUp.targetBpm : suggestTargetBpm(bpm);

  return (
    <Card paddingVertical="xs">
      <ListRow
        title="Speed up gradually"
        subtitle={isOn ? `${bpm} to ${targetBpm} BPM in ${durationMin} min` : null}
        value={isOn ? "On" : "Off"}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Speed up gradually"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
      >
        <Column gap="md">
          <Text tone="muted">
            {bpm < MAX_BPM
              ? `The click starts at ${bpm} BPM, gets a little faster bar by bar, and stays at your target.`
              : `${MAX_BPM} BPM is the top tempo. Choose a slower one to start from.`}
          </Text>
          <SwitchRow
            title="Speed up"
            value={isOn}
            isDisabled={bpm >= MAX_BPM}
            onChange={(isEnabled) => onChange({ isEnabled, targetBpm, durationMin })}
          />
          <Stepper
            label="Target BPM"
            value={targetBpm}
            min={bpm + 1}
            max={MAX_BPM}
            onChange={(value) => onChange({ isEnabled: true, targetBpm: value, durationMin })}
          />
          <Stepper
            label="Minutes to get there"
            value={durationMin}
            min={MIN_SPEED_UP_MIN}
            max={MAX_SPEED_UP_MIN}
            onChange={(value) => onChange({ isEnabled: true, targetBpm, durationMin: value })}
          />
        </Column>
      </Sheet>
    </Card>
  );
}
