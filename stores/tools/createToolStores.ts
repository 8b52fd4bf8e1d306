import { createDerivedStore } from "@/stores/readonlyStore";
import type { StoreContext } from "@/stores/storeContext";
import type { TimerStore } from "@/stores/timer/createTimerStore";

import { createMetronomeStore } from "./metronomeStore";
import { createTunerStore } from "./tunerStore";

export async function createToolStores(context: StoreContext & { timer: TimerStore }) {
  const currentPieceId = createDerivedStore([context.timer], () => context.timer.getState().setup.pieceId);
  const [tuner, metronome] = await Promise.all([
    createTunerStore(context),
    createMetronomeStore(context, currentPieceId),
  ]);
  return { tuner, metronome };
}
