import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";
import { timerSetupFormSchema } from "@/types/timer";

import { useTimerPieceId, useTimerSetup } from "./useTimer";

/** The form follows the stored setup, so accepting a Spark refills it. The piece is stored at once for the Metronome. */
export function useTimerSetupForm() {
  const { haptics } = useServices().device;
  const { timer } = useStores();
  const setup = useTimerSetup();
  const pieceId = useTimerPieceId();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(timerSetupFormSchema),
    values: { goal: setup.goal, targetMin: setup.targetMin === null ? null : String(setup.targetMin) },
  });
  const prefill = useAction(timer.prefillSetup);
  const start = useAction(timer.start, { onSuccess: () => haptics.playLightImpact() });

  return {
    control,
    pieceId,
    selectPiece: (selectedId: string | null) => prefill.mutate({ pieceId: selectedId }),
    startRun: handleSubmit((values) => start.mutate({ ...values, pieceId })),
  };
}
