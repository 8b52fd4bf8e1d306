import { createStore } from "zustand/vanilla";

import type { ReleaseAudio } from "@/device/audio/audioSession";
import type { MediaPlayer, PlayerStatus } from "@/device/recording/mediaPlayer";
import type { UserScope } from "@/stores/userScope";
import type { RecordingKind } from "@/types/recording";
import { logRejection } from "@/utils/logRejection";

export interface PlaybackRequest {
  /** Identifies the control that shows this playback. */
  key: string;
  kind: RecordingKind;
  resolveUrl: () => Promise<string>;
  onEnd?: () => void;
}

export interface PlaybackState {
  key: string | null;
  /** "starting" lasts from a request to play until the player reports that it does. */
  status: "idle" | "starting" | "playing" | "paused" | "failed";
  positionSec: number;
  rate: number;
  videoView: MediaPlayer["videoView"];
  error: unknown;
}

const IDLE_STATE: PlaybackState = {
  key: null,
  status: "idle",
  positionSec: 0,
  rate: 1,
  videoView: null,
  error: null,
};

/** Plays one recording at a time, and claims the audio session only while it plays. */
export function createPlaybackStore({ services: { device }, onDispose }: UserScope) {
  const { setState, ...store } = createStore<PlaybackState>(() => IDLE_STATE);
  let player: MediaPlayer | null = null;
  let claim: Promise<ReleaseAudio> | null = null;

  function releaseClaim(): void {
    const releasing = claim?.then((release) => release());
    if (releasing) logRejection(releasing, "releasing the audio session");
    claim = null;
  }

  function resetState(state: PlaybackState): void {
    setState(state);
    player?.release();
    player = null;
    releaseClaim();
  }

  function pausePlayback(): void {
    if (claim === null) return;
    player?.pause();
    releaseClaim();
    setState({ status: "paused" });
  }

  function seekPlayback(positionSec: number): void {
    if (player === null) return;
    player.seek(positionSec);
    setState({ positionSec });
  }

  function applyStatus({ activity, positionSec }: PlayerStatus): void {
    const { status } = store.getState();
    if (status === "paused") {
      // iOS resumes a player after a call, when the session is no longer claimed.
      if (activity === "playing") player?.pause();
    } else if (activity === "playing") setState({ status: "playing", positionSec });
    else if (activity === "paused" && status === "playing") pausePlayback();
  }

  function createPlayer({ key, kind, onEnd }: PlaybackRequest, url: string): MediaPlayer {
    return device.recording.createMediaPlayer(kind, url, {
      onStatus: applyStatus,
      onError: (error) => resetState({ ...IDLE_STATE, key, status: "failed", error }),
      onEnd() {
        pausePlayback();
        seekPlayback(0);
        onEnd?.();
      },
    });
  }

  /** Resumes the playback of `request.key`, or replaces any other. A failure is reported in the state. */
  async function startPlayback(request: PlaybackRequest): Promise<void> {
    const { key } = request;
    if (key !== store.getState().key) resetState({ ...IDLE_STATE, key });
    if (claim !== null) return;
    setState({ status: "starting", error: null });

    // A pause, a stop or another request replaces `claim`, which ends this one.
    const ownClaim = device.audio.claimSession("playback");
    claim = ownClaim;
    try {
      await ownClaim;
      if (player === null) {
        const url = await request.resolveUrl();
        if (claim !== ownClaim) return;
        player = createPlayer(request, url);
        setState({ videoView: player.videoView });
      }
      if (claim === ownClaim) player.play(store.getState().rate);
    } catch (error) {
      if (claim === ownClaim) resetState({ ...IDLE_STATE, key, status: "failed", error });
    }
  }

  // The audio mode allows background playback for the metronome, and recordings have no lock screen controls.
  onDispose(
    device.appState.subscribe((isForeground) => {
      if (!isForeground) pausePlayback();
    }),
  );
  onDispose(() => resetState(IDLE_STATE));

  return {
    ...store,
    play: (request: PlaybackRequest) => void startPlayback(request),
    pause: pausePlayback,
    seek: seekPlayback,

    setRate(rate: number): void {
      setState({ rate });
      if (claim !== null) player?.play(rate);
    },

    /** Has no effect on the playback of another `key`. */
    stop(key: string): void {
      if (key === store.getState().key) resetState(IDLE_STATE);
    },
  };
}
