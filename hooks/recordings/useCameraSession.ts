import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { logRejection } from "@/utils/logRejection";

/**
 * Claims the audio session for as long as the caller is mounted. The camera opens the microphone as soon as its
 * preview starts, so the preview waits for the result, true.
 */
export function useCameraSession(): boolean {
  const { audio } = useServices().device;
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    const claim = audio.claimSession("videoRecording");
    // The camera sets an audio mode of its own, so it can still record after a failed claim.
    void Promise.allSettled([claim]).then(() => setIsSettled(true));
    return () =>
      logRejection(
        claim.then((release) => release()),
        "claiming or releasing the audio session",
      );
  }, [audio]);

  return isSettled;
}
