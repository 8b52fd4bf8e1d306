import { z } from "zod";

import { MemoryStorage } from "@/__tests__/support/app";
import { loadPersistedStore } from "@/stores/persistedStore";

function loadCounter(storage) {
  return loadPersistedStore(storage, "counter", z.number(), 0);
}

test("an entry of format version 1 loads", async () => {
  const storage = new MemoryStorage();
  storage.entries.set("counter", '{"version":1,"state":7}');

  expect((await loadCounter(storage)).getState()).toBe(7);
});

test("concurrent updates each see the previous one's state", async () => {
  const store = await loadCounter(new MemoryStorage());

  await Promise.all([store.update((count) => count + 1), store.update((count) => count + 1)]);

  expect(store.getState()).toBe(2);
});

test.each([
  ["truncated JSON", '{"version":1,"sta'],
  ["a state that fails its schema", '{"version":1,"state":"seven"}'],
  ["an unknown version", '{"version":99,"state":7}'],
])("an entry with %s is kept aside", async (_description, entry) => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  const storage = new MemoryStorage();
  storage.entries.set("counter", entry);

  const store = await loadCounter(storage);

  expect(store.getState()).toBe(0);
  expect([...storage.entries]).toEqual([["counter/unparsable/0", entry]]);
});

test("a closed store refuses updates", async () => {
  const store = await loadCounter(new MemoryStorage());
  await store.close();

  await expect(store.update(() => 1)).rejects.toThrow("store counter is closed");
});
