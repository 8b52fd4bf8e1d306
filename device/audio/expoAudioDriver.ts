import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type PermissionResponse,
} from "expo-audio";
import type { AudioDriver, MicrophonePermission } from "./audioDriver";
import { createLoopFileWriter } from "./loopFiles";
import { createLoopPlayer } from "./loopPlayer";
import { openMicrophone } from "./microphoneStream";

function toMicrophonePermission({ granted, status }: PermissionResponse): MicrophonePermission {
  if (granted) return "granted";
  return status === "undetermined" ? "undetermined" : "denied";
}

export function createExpoAudioDriver(): AudioDriver {
  const writeLoopFile = createLoopFileWriter();
  return {
    getMicrophonePermission: async () => toMicrophonePermission(await getRecordingPermissionsAsync()),
    requestMicrophonePermission: async () => toMicrophonePermission(await requestRecordingPermissionsAsync()),
    setMode: (mode) =>
      setAudioModeAsync({
        allowsRecording: mode === "recording",
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        // Lock screen controls require exclusive audio focus.
        interruptionMode: "doNotMix",
      }),
    openMicrophone,
    createLoopPlayer: (options) => createLoopPlayer(options, writeLoopFile),
  };
}
