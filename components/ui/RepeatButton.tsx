import type { LucideIcon } from "lucide-react-native";
import { useEffect, useEffectEvent, useState } from "react";

import { IconButton } from "@/components/ui/IconButton";

const REPEAT_INTERVAL_MS = 80;

type RepeatButtonProps = { icon: LucideIcon; label: string; onStep: () => void; isDisabled?: boolean };

/** Calls `onStep` once for a tap, and repeatedly during a long press. */
export function RepeatButton({ icon, label, onStep, isDisabled = false }: RepeatButtonProps) {
  const [isHeld, setIsHeld] = useState(false);
  const handleRepeat = useEffectEvent(onStep);

  // A button that becomes disabled during a press may never report onPressOut.
  if (isHeld && isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(() => handleRepeat(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <IconButton
      variant="framed"
      icon={icon}
      label={label}
      isDisabled={isDisabled}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
