import { TimerSummary } from "@/components/summary/TimerSummary";
import { useTimerRun } from "@/hooks/timer/useTimer";

import { RunScreen } from "./RunScreen";
import { SetupScreen } from "./SetupScreen";

export function TimerScreen() {
  const run = useTimerRun();
  if (run) return <RunScreen run={run} />;
  return (
    <>
      <SetupScreen />
      <TimerSummary />
    </>
  );
}
