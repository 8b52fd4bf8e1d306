import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { useAction } from "@/hooks/useAction";

const TOO_SHORT_MESSAGE = "Sessions save from 1 minute, so this one wasn’t kept.";

export function useRunControls() {
  const { haptics } = useServices().device;
  const { timer } = useStores();
  const showToast = useToast();

  const pause = useAction(timer.pause, { onSuccess: () => haptics.playLightImpact() });
  const resume = useAction(timer.resume, { onSuccess: () => haptics.playLightImpact() });
  const reset = useAction(timer.reset, {
    onSuccess(outcome) {
      if (outcome === "tooShort") showToast(TOO_SHORT_MESSAGE);
      if (outcome === "saved") haptics.playSuccess();
    },
  });
  const nextPiece = useAction(timer.startNextPiece, {
    onSuccess(outcome) {
      if (outcome === "tooShort") showToast(TOO_SHORT_MESSAGE);
      if (outcome === "saved") {
        haptics.playSuccess();
        showToast("Saved. On to the next piece.", { variant: "success" });
      }
    },
  });

  return {
    pauseRun: pause.mutate,
    resumeRun: resume.mutate,
    resetRun: reset.mutate,
    startNextPiece: nextPiece.mutate,
  };
}
