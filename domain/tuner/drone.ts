import { INT16_FULL_SCALE, MIN_LOOP_SEC, type LoopTrack } from "@/domain/audio/pcm";

const SAMPLE_RATE = 24000;
/** Rounding a block of this length to whole samples changes the pitch by less than 0.1 cent. */
const BLOCK_SEC = 0.5;
/** The upper harmonics make a low drone audible on a phone speaker. The sum is below full scale. */
const HARMONIC_AMPLITUDES = [0.36, 0.24, 0.16, 0.1, 0.06];

/** Renders whole cycles only, so that the block joins itself without a discontinuity. */
function renderBlock(frequencyHz: number): Int16Array {
  const cycleCount = Math.ceil(frequencyHz * BLOCK_SEC);
  const sampleCount = Math.round((cycleCount * SAMPLE_RATE) / frequencyHz);
  return Int16Array.from({ length: sampleCount }, (_, index) => {
    const phase = (2 * Math.PI * cycleCount * index) / sampleCount;
    const value = HARMONIC_AMPLITUDES.reduce(
      (sum, amplitude, harmonicIndex) => sum + amplitude * Math.sin((harmonicIndex + 1) * phase),
      0,
    );
    return INT16_FULL_SCALE * value;
  });
}

export function renderDroneTrack(frequencyHz: number): LoopTrack {
  const block = renderBlock(frequencyHz);
  const blockCount = Math.ceil((MIN_LOOP_SEC * SAMPLE_RATE) / block.length);
  const loop = new Int16Array(blockCount * block.length);
  for (let index = 0; index < blockCount; index++) loop.set(block, index * block.length);
  return { sampleRate: SAMPLE_RATE, intro: null, loop };
}
