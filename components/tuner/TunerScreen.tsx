import AudioLines from "lucide-react-native/icons/audio-lines";
import MicOff from "lucide-react-native/icons/mic-off";
import Square from "lucide-react-native/icons/square";
import VolumeX from "lucide-react-native/icons/volume-x";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { PermissionDeniedState } from "@/components/ui/PermissionDeniedState";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackHeader } from "@/components/ui/StackHeader";
import { Stepper } from "@/components/ui/Stepper";
import { useTuner } from "@/hooks/tuner/useTuner";
import { MAX_REFERENCE_HZ, MIN_REFERENCE_HZ } from "@/types/tuner";

import { DronePanel } from "./DronePanel";
import { LivePitch } from "./LivePitch";

const TRANSPOSITION_OPTIONS = [
  { value: "concert", label: "Concert", "aria-label": "Concert pitch" },
  { value: "bFlat", label: "B♭", "aria-label": "Instrument in B flat" },
  { value: "eFlat", label: "E♭", "aria-label": "Instrument in E flat" },
  { value: "f", label: "F", "aria-label": "Instrument in F" },
  { value: "a", label: "A", "aria-label": "Instrument in A" },
] as const;

export function TunerScreen() {
  const { status, settings, updateSettings, openSettings, listen, playDrone } = useTuner();

  function renderContent() {
    switch (status) {
      case "starting":
      case "listening":
        return <LivePitch settings={settings} isListening={status === "listening"} />;
      case "droning":
        return (
          <DronePanel
            settings={settings}
            onChangeNote={(droneMidiNote) => updateSettings({ droneMidiNote })}
          />
        );
      case "denied":
        return (
          <PermissionDeniedState
            icon={MicOff}
            title="The tuner needs your microphone"
            message="Allow microphone access in Settings. The tuner only listens, and nothing is recorded."
            onOpenSettings={openSettings}
          />
        );
      case "microphoneFailed":
        return (
          <EmptyState
            icon={MicOff}
            title="Couldn’t use the microphone"
            message="A call or another app may be using it."
            action={{ label: "Try again", onPress: listen }}
          />
        );
      case "droneFailed":
        return (
          <EmptyState
            icon={VolumeX}
            title="Couldn’t play the drone"
            message="A call may be using the speaker, or your phone’s storage may be full."
            action={{ label: "Back to the tuner", onPress: listen }}
          />
        );
    }
  }

  return (
    <Screen
      header={<StackHeader title="Tuner" />}
      footer={
        status === "droning" ? (
          <Button label="Stop the drone" icon={Square} isIconFilled onPress={listen} />
        ) : (
          <Button variant="secondary" label="Play a drone" icon={AudioLines} onPress={playDrone} />
        )
      }
    >
      <SegmentedControl
        label="Transposition"
        options={TRANSPOSITION_OPTIONS}
        value={settings.transposition}
        onChange={(transposition) => updateSettings({ transposition })}
      />
      {renderContent()}
      <Card paddingVertical="sm">
        <Stepper
          label="Reference A4"
          unit="Hz"
          value={settings.referenceHz}
          min={MIN_REFERENCE_HZ}
          max={MAX_REFERENCE_HZ}
          onChange={(referenceHz) => updateSettings({ referenceHz })}
        />
      </Card>
    </Screen>
  );
}
