import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Each feature passes its own `tag`. */
  acquire(tag: string): () => void;
}

export const keepAwake: KeepAwake = {
  acquire(tag) {
    const activation = activateKeepAwakeAsync(tag);
    return () => void activation.then(() => deactivateKeepAwake(tag));
  },
};
