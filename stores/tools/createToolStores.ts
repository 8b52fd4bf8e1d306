import { createDerivedStore } from "@/stores/readonlyStore";
import type { StoreContext } from "@/stores/storeContext";

import { createMetronomeStore } from "./metronomeStore";
import { createTunerStore } from "./tunerStore";

export async function createToolStores(context: StoreContext) {
  const currentPieceId = createDerivedStore<string | null>([], () => null);
  const [tuner, metronome] = await Promise.all([
    createTunerStore(context),
    createMetronomeStore(context, currentPieceId),
  ]);
  return { tuner, metronome };
}
