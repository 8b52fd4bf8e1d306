/** A browser's voice processing treats a sustained note as noise. */
export const MUSIC_CONSTRAINTS = { autoGainControl: false, echoCancellation: false, noiseSuppression: false };

export function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
