import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 50;

type Falsy = false | 0 | "" | null | undefined;

/** Repeats `assert` until it stops throwing. After TIMEOUT_MS it throws the last failure. */
export async function waitForAssertion<Value>(assert: () => Value | Promise<Value>): Promise<Value> {
  const deadline = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assert();
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Repeats `read` until it returns a truthy value, and returns that value. */
export function waitUntil<Value>(read: () => Value | Falsy | Promise<Value | Falsy>): Promise<Value> {
  return waitForAssertion(async () => {
    const value = await read();
    if (!value) throw new Error(`After ${TIMEOUT_MS} ms this still returned ${value}: ${read}`);
    return value;
  });
}
