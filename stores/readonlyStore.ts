import { createStore, type StoreApi } from "zustand/vanilla";

export type ReadonlyStore<State> = Pick<StoreApi<State>, "getState" | "getInitialState" | "subscribe">;

/** A store whose state is `computeState()`, recomputed when one of `sources` changes. */
export function createDerivedStore<State>(
  sources: readonly { subscribe(listener: () => void): unknown }[],
  computeState: () => State,
): ReadonlyStore<State> {
  const store = createStore<State>(computeState);
  for (const source of sources) source.subscribe(() => store.setState(computeState, true));
  return store;
}
