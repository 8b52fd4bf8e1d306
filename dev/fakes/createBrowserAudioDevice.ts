import type {
  LoopPlayer,
  LoopPlayerOptions,
  MicrophoneBuffer,
  MicrophonePermission,
} from "@/device/audio/audioDriver";
import { createAudioSession } from "@/device/audio/audioSession";
import type { AudioDevice } from "@/device/audio/createAudioDevice";
import { INT16_FULL_SCALE } from "@/domain/audio/pcm";

import { closeStream, MUSIC_CONSTRAINTS } from "./mediaStream";

/** About 90 ms, close to the phone's 100 ms buffers. */
const MICROPHONE_BUFFER_LENGTH = 4096;

/** A browser asks for the permission only when a stream is opened. */
async function requestMicrophonePermission(): Promise<MicrophonePermission> {
  try {
    closeStream(await navigator.mediaDevices.getUserMedia({ audio: MUSIC_CONSTRAINTS }));
    return "granted";
  } catch (error) {
    if (error instanceof DOMException && error.name === "NotAllowedError") return "denied";
    throw error;
  }
}

async function openMicrophone(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: MUSIC_CONSTRAINTS });
  const context = new AudioContext();
  const processor = context.createScriptProcessor(MICROPHONE_BUFFER_LENGTH, 1, 1);
  processor.onaudioprocess = ({ inputBuffer }) =>
    onBuffer({ samples: inputBuffer.getChannelData(0), sampleRate: inputBuffer.sampleRate });
  context.createMediaStreamSource(stream).connect(processor).connect(context.destination);

  return () => {
    processor.onaudioprocess = null;
    closeStream(stream);
    void context.close();
  };
}

/** Each player has its own context, so suspending the context pauses it and the context's time is its position. */
function createLoopPlayer({ track: { intro, loop, sampleRate } }: LoopPlayerOptions): LoopPlayer {
  const context = new AudioContext();
  void context.suspend();

  const introLength = intro?.length ?? 0;
  const buffer = context.createBuffer(1, introLength + loop.length, sampleRate);
  const channel = buffer.getChannelData(0);
  channel.set(intro ?? []);
  channel.set(loop, introLength);

  const source = new AudioBufferSourceNode(context, {
    buffer,
    loop: true,
    loopStart: introLength / sampleRate,
    loopEnd: buffer.duration,
  });
  source.connect(new GainNode(context, { gain: 1 / INT16_FULL_SCALE })).connect(context.destination);
  source.start();

  return {
    play: () => void context.resume(),
    pause: () => void context.suspend(),
    getPositionSec: () => context.currentTime,
    release: () => void context.close(),
  };
}

/** The real audio session on Web Audio, so that the browser preview clicks and listens. */
export function createBrowserAudioDevice(): AudioDevice {
  let permission: MicrophonePermission = "undetermined";
  return createAudioSession({
    getMicrophonePermission: async () => permission,
    requestMicrophonePermission: async () => (permission = await requestMicrophonePermission()),
    setMode: async () => {},
    openMicrophone,
    createLoopPlayer,
  });
}
