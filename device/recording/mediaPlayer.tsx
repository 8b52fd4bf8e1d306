import { millisecondsInSecond } from "date-fns/constants";
import { createAudioPlayer } from "expo-audio";
import { createVideoPlayer, VideoView } from "expo-video";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { RecordingKind } from "@/types/recording";

import { PROGRESS_INTERVAL_MS } from "./recorder";

export interface PlayerStatus {
  activity: "playing" | "buffering" | "paused";
  positionSec: number;
}

export interface PlayerListener {
  onStatus(status: PlayerStatus): void;
  onEnd(): void;
  onError(error: Error): void;
}

/** The caller holds a claim on the audio session while it plays. */
export interface MediaPlayer {
  /** The picture, which fills its parent. Null for audio. */
  videoView: ReactElement | null;
  /** Starts playing, or changes the speed. The pitch stays the same at every `rate`. */
  play(rate: number): void;
  pause(): void;
  seek(positionSec: number): void;
  release(): void;
}

function getActivity(isPlaying: boolean, isBuffering: boolean): PlayerStatus["activity"] {
  if (isBuffering) return "buffering";
  return isPlaying ? "playing" : "paused";
}

function createAudioFilePlayer(uri: string, listener: PlayerListener): MediaPlayer {
  // Without keepAudioSessionActive, a pause on iOS deactivates the session under the resuming metronome.
  const player = createAudioPlayer(
    { uri },
    { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  player.shouldCorrectPitch = true;
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) return listener.onError(new Error(`audio playback failed: ${status.error}`));
    if (status.didJustFinish) return listener.onEnd();
    listener.onStatus({
      activity: getActivity(status.playing, status.isBuffering),
      positionSec: status.currentTime,
    });
  });

  return {
    videoView: null,
    play(rate) {
      player.setPlaybackRate(rate, "high");
      player.play();
    },
    pause: () => player.pause(),
    // With the default tolerance, iOS may land seconds away from the requested position.
    seek: (positionSec) => void player.seekTo(positionSec, 0, 0).catch(listener.onError),
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

function createVideoFilePlayer(uri: string, listener: PlayerListener): MediaPlayer {
  const player = createVideoPlayer({ uri });
  player.preservesPitch = true;
  player.audioMixingMode = "doNotMix";
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_MS / millisecondsInSecond;

  function reportStatus(): void {
    listener.onStatus({
      activity: getActivity(player.playing, player.status === "loading"),
      positionSec: player.currentTime,
    });
  }

  const subscriptions = [
    player.addListener("timeUpdate", reportStatus),
    player.addListener("playingChange", reportStatus),
    player.addListener("playToEnd", listener.onEnd),
    player.addListener("statusChange", ({ status, error }) => {
      if (status === "error") listener.onError(new Error(`video playback failed: ${error?.message}`));
    }),
  ];

  return {
    // Android's default SurfaceView ignores the parent's rounded corners and a sheet's animation.
    videoView: (
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        surfaceType="textureView"
        style={StyleSheet.absoluteFill}
      />
    ),
    play(rate) {
      player.playbackRate = rate;
      player.play();
    },
    pause: () => player.pause(),
    seek(positionSec) {
      player.currentTime = positionSec;
    },
    release() {
      subscriptions.forEach((subscription) => subscription.remove());
      player.pause();
      player.release();
    },
  };
}

export function createMediaPlayer(kind: RecordingKind, uri: string, listener: PlayerListener): MediaPlayer {
  return kind === "audio" ? createAudioFilePlayer(uri, listener) : createVideoFilePlayer(uri, listener);
}
