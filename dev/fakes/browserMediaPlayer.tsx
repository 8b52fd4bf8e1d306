import type { MediaPlayer, PlayerListener } from "@/device/recording/mediaPlayer";
import type { RecordingKind } from "@/types/recording";

export function createBrowserMediaPlayer(
  kind: RecordingKind,
  uri: string,
  listener: PlayerListener,
): MediaPlayer {
  const element = document.createElement(kind);
  element.src = uri;
  element.style.cssText = "width: 100%; height: 100%; object-fit: contain";

  const controller = new AbortController();
  const { signal } = controller;
  const reportStatus = () =>
    listener.onStatus({ activity: element.paused ? "paused" : "playing", positionSec: element.currentTime });
  for (const type of ["playing", "pause", "timeupdate"])
    element.addEventListener(type, reportStatus, { signal });
  element.addEventListener("ended", listener.onEnd, { signal });
  element.addEventListener("error", () => listener.onError(new Error(element.error?.message)), { signal });

  return {
    videoView:
      kind === "video" ? (
        <div
          ref={(container) => container?.replaceChildren(element)}
          style={{ position: "absolute", inset: 0 }}
        />
      ) : null,
    play(rate) {
      element.playbackRate = rate;
      // A pause before the first frame also rejects. The "error" event reports the real failures.
      element.play().catch((error: unknown) => console.info("play() did not start", error));
    },
    pause: () => element.pause(),
    seek(positionSec) {
      element.currentTime = positionSec;
    },
    release() {
      controller.abort();
      element.pause();
    },
  };
}
