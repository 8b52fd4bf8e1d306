import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Column } from "@/components/ui/Column";
import { useServices } from "@/context/ServicesContext";
import type { RecorderControls } from "@/hooks/recordings/useRecorder";
import { MAX_LEVEL } from "@/types/recording";

import { RecordControl } from "./RecordControl";
import { RecorderClock } from "./RecorderClock";
import { Waveform } from "./Waveform";

const METER_HEIGHT = 96;

/** The latest levels, moving from right to left. */
function LevelMeter({ controls }: { controls: RecorderControls }) {
  const levels = useStore(controls.progress, ({ recentLevels }) => recentLevels);

  return (
    <Waveform
      getHeights={(barCount) =>
        Array.from({ length: barCount }, (_, index) => (levels.at(index - barCount) ?? 0) / MAX_LEVEL)
      }
      progress={controls.isRecording ? 1 : 0}
      height={METER_HEIGHT}
    />
  );
}

export function AudioCapture({ controls }: { controls: RecorderControls }) {
  const { audioRecorder } = useServices().device.recording;

  return (
    <>
      <Column gap="sm" justify="center" style={styles.stage}>
        <RecorderClock controls={controls} variant="timer" />
        <LevelMeter controls={controls} />
      </Column>
      <RecordControl kind="audio" controls={controls} recorder={audioRecorder} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
});
