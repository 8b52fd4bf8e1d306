import { router } from "expo-router";
import Music from "lucide-react-native/icons/music";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Timer from "lucide-react-native/icons/timer";
import { useState } from "react";

import { PiecePickerSheet } from "@/components/pieces/PiecePickerSheet";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useRunControls } from "@/hooks/timer/useRunControls";
import { useTimerPieceId, useTimerRun } from "@/hooks/timer/useTimer";
import { useAction } from "@/hooks/useAction";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";

/** The timer is local, so these work offline too. */
export function RoomTimerControls() {
  const { haptics } = useServices().device;
  const { timer } = useStores();
  const run = useTimerRun();
  const pieceId = useTimerPieceId();
  const { pauseRun, resumeRun } = useRunControls();
  const start = useAction(() => timer.start({ pieceId }), { onSuccess: () => haptics.playLightImpact() });
  const selectPiece = useAction((selectedId: string | null) => timer.prefillSetup({ pieceId: selectedId }));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useKeepScreenAwake("room", run?.paused === false);

  if (run !== null) {
    return (
      <Row gap="sm" hasEqualWidths>
        <Button
          variant="secondary"
          label="Open timer"
          icon={Timer}
          onPress={() => router.dismissTo("/practice")}
        />
        <Button
          label={run.paused ? "Resume" : "Pause"}
          icon={run.paused ? Play : Pause}
          isIconFilled
          onPress={() => (run.paused ? resumeRun() : pauseRun())}
        />
      </Row>
    );
  }
  return (
    <>
      <Row gap="sm" hasEqualWidths>
        <Button variant="secondary" label="Pick piece" icon={Music} onPress={() => setIsPickerOpen(true)} />
        <Button label="Start" icon={Play} isIconFilled onPress={() => start.mutate()} />
      </Row>
      <PiecePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedPieceId={pieceId}
        onSelect={selectPiece.mutate}
      />
    </>
  );
}
