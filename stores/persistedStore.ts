import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { KeyValueStorage } from "@/device/keyValueStorage";
import { createSerialExecutor } from "@/utils/serialExecutor";

import type { ReadonlyStore } from "./readonlyStore";

/** A change to a persisted schema raises this version and migrates the earlier one in `parseEntry`. */
const FORMAT_VERSION = 1;

const entrySchema = z.object({ version: z.literal(FORMAT_VERSION), state: z.unknown() });

export interface PersistedStore<State> extends ReadonlyStore<State> {
  /**
   * Writes the next state to storage and only then publishes it, so whatever the UI shows survives a killed
   * process. Updates run one at a time. When storage fails, it rejects and the state is unchanged.
   */
  update(getNextState: (state: State) => State): Promise<void>;
}

function parseEntry<State>(entry: string, schema: z.ZodType<State>): State {
  return schema.parse(entrySchema.parse(JSON.parse(entry)).state);
}

async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

async function readState<State>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
  initialState: State,
): Promise<State> {
  const entry = await storage.getItem(key);
  if (entry === null) return initialState;
  try {
    return parseEntry(entry, schema);
  } catch (error) {
    const backupPrefix = `${key}/unparsable/`;
    const backupKey = `${backupPrefix}${(await listKeys(storage, backupPrefix)).length}`;
    console.warn(`storage entry ${key} is unparsable and moves to ${backupKey}`, error);
    await storage.setItem(backupKey, entry);
    await storage.removeItem(key);
    return initialState;
  }
}

export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
  initialState: State,
): Promise<PersistedStore<State> & { close(): Promise<void> }> {
  const loadedState = await readState(storage, key, schema, initialState);
  const { setState, ...readonlyStore } = createStore<State>(() => loadedState);
  const runSerially = createSerialExecutor();
  let isClosed = false;

  async function applyUpdate(getNextState: (state: State) => State): Promise<void> {
    if (isClosed) throw new Error(`store ${key} is closed`);
    const state = getNextState(readonlyStore.getState());
    if (state === readonlyStore.getState()) return;
    await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, state }));
    setState(state, true);
  }

  return {
    ...readonlyStore,

    update: (getNextState) => runSerially(() => applyUpdate(getNextState)),

    /** Finishes the accepted updates and refuses later ones, which would overwrite a newer store's entry. */
    close: () =>
      runSerially(() => {
        isClosed = true;
      }),
  };
}

export async function removeStorageEntries(storage: KeyValueStorage, keyPrefix: string): Promise<void> {
  const keys = await listKeys(storage, keyPrefix);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
