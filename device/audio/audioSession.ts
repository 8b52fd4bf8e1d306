import { createSerialExecutor } from "@/utils/serialExecutor";

import type { AudioDriver, LoopPlayer, LoopPlayerOptions, MicrophoneBuffer } from "./audioDriver";

export type AudioUse = "tuner" | "playback" | "audioRecording" | "videoRecording";
/** Ends a claim, a microphone stream or a loop. Calling it again has no effect. */
export type ReleaseAudio = () => Promise<void>;

export interface LoopPlayback {
  getPositionSec: () => number;
  stop: ReleaseAudio;
}

export interface AudioSession extends Pick<
  AudioDriver,
  "getMicrophonePermission" | "requestMicrophonePermission"
> {
  /** Sets the audio mode for `use`. Every use except "audioRecording" pauses the click until it is released. */
  claimSession: (use: AudioUse) => Promise<ReleaseAudio>;
  startListening: (onBuffer: (buffer: MicrophoneBuffer) => void) => Promise<ReleaseAudio>;
  playClick: (options: LoopPlayerOptions) => Promise<LoopPlayback>;
  playDrone: (options: LoopPlayerOptions) => Promise<LoopPlayback>;
}

/** The only owner of the system's audio mode. Operations take effect in the order in which they were called. */
export function createAudioSession(driver: AudioDriver): AudioSession {
  const claims = new Set<{ use: AudioUse }>();
  const clickPlayers = new Set<LoopPlayer>();
  let openMicrophoneCount = 0;
  const runSerially = createSerialExecutor();

  function createRelease(operation: () => Promise<void>): ReleaseAudio {
    let result: Promise<void> | null = null;
    return () => (result ??= runSerially(operation));
  }

  async function applyState(): Promise<void> {
    const uses = [...claims].map(({ use }) => use);
    const isClickPaused = openMicrophoneCount > 0 || uses.some((use) => use !== "audioRecording");
    if (isClickPaused) clickPlayers.forEach((player) => player.pause());
    // On iOS an open stream sets its own record-only mode, and replacing that mode would end its input.
    if (openMicrophoneCount > 0) return;

    const isRecording = uses.includes("audioRecording") || uses.includes("videoRecording");
    await driver.setMode(isRecording ? "recording" : "playback");
    if (!isClickPaused) clickPlayers.forEach((player) => player.play());
  }

  async function claimSession(use: AudioUse): Promise<ReleaseAudio> {
    const claim = { use };
    claims.add(claim);
    try {
      await applyState();
    } catch (error) {
      claims.delete(claim);
      throw error;
    }
    return createRelease(() => {
      claims.delete(claim);
      return applyState();
    });
  }

  async function startListening(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<ReleaseAudio> {
    function restoreState(): Promise<void> {
      openMicrophoneCount -= 1;
      return applyState();
    }

    openMicrophoneCount += 1;
    try {
      await applyState();
      const closeMicrophone = await driver.openMicrophone(onBuffer);
      return createRelease(() => {
        closeMicrophone();
        return restoreState();
      });
    } catch (error) {
      await restoreState();
      throw error;
    }
  }

  async function playLoop(kind: "click" | "drone", options: LoopPlayerOptions): Promise<LoopPlayback> {
    const player = driver.createLoopPlayer(options);

    async function releasePlayer(): Promise<void> {
      clickPlayers.delete(player);
      player.release();
    }

    try {
      if (kind === "click") clickPlayers.add(player);
      await applyState();
      if (kind === "drone") player.play();
    } catch (error) {
      await releasePlayer();
      throw error;
    }
    return { getPositionSec: player.getPositionSec, stop: createRelease(releasePlayer) };
  }

  return {
    getMicrophonePermission: driver.getMicrophonePermission,
    requestMicrophonePermission: driver.requestMicrophonePermission,
    claimSession: (use) => runSerially(() => claimSession(use)),
    startListening: (onBuffer) => runSerially(() => startListening(onBuffer)),
    playClick: (options) => runSerially(() => playLoop("click", options)),
    playDrone: (options) => runSerially(() => playLoop("drone", options)),
  };
}
