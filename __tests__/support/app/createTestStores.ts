import { setImmediate } from "node:timers";

import { createStores } from "@/stores/createStores";

import { TEST_UID } from "./records";

const openStores = [];

afterEach(() => Promise.all(openStores.splice(0).map((stores) => stores.dispose())));

/** Resolves once every promise that does not wait for a timer has settled. It works under fake timers too. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The real stores on `services`, after the first snapshots. Calling it again with the same services is a restart. */
export async function createTestStores(services, uid = TEST_UID) {
  await Promise.all(
    openStores.filter((stores) => stores.services === services).map((stores) => stores.dispose()),
  );
  const stores = await createStores(services, uid);
  openStores.push({ services, dispose: stores.dispose });
  await flushPromises();
  return stores;
}
