export function createAudioDevice() {
  return {};
}

export type AudioDevice = ReturnType<typeof createAudioDevice>;
