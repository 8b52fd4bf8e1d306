import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";
import { timerSetupFormSchema } from "@/types/timer";

import { useTimerSetup } from "./useTimer";

/** The form follows the stored setup, so accepting a Spark refills it. */
export function useTimerSetupForm() {
  const { haptics } = useServices().device;
  const { timer } = useStores();
  const setup = useTimerSetup();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(timerSetupFormSchema),
    values: { ...setup, targetMin: setup.targetMin === null ? null : String(setup.targetMin) },
  });
  const start = useAction(timer.start, { onSuccess: () => haptics.playLightImpact() });

  return { control, startRun: handleSubmit((values) => start.mutate(values)) };
}
