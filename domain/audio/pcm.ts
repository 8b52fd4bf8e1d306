export const INT16_FULL_SCALE = 32767;
/** A player may pause briefly at the loop seam, so loops are long enough to make the seam rare. */
export const MIN_LOOP_SEC = 60;

/** Mono 16-bit audio: `intro` plays once, then `loop` repeats until it is stopped. */
export interface LoopTrack {
  sampleRate: number;
  intro: Int16Array | null;
  loop: Int16Array;
}

const WAV_HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;

/** Encodes mono 16-bit PCM. The samples are copied in host byte order, which is little-endian on every phone. */
export function encodeWav(samples: Int16Array, sampleRate: number): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_BYTE_COUNT + samples.byteLength);
  const header = new DataView(bytes.buffer);

  function writeAscii(offset: number, text: string): void {
    bytes.set(
      Array.from(text, (character) => character.charCodeAt(0)),
      offset,
    );
  }

  writeAscii(0, "RIFF");
  header.setUint32(4, bytes.length - 8, true);
  writeAscii(8, "WAVEfmt ");
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, 1, true); // Linear PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeAscii(36, "data");
  header.setUint32(40, samples.byteLength, true);
  new Int16Array(bytes.buffer, WAV_HEADER_BYTE_COUNT).set(samples);
  return bytes;
}
