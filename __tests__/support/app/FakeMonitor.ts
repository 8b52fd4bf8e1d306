/** Stands in for a device adapter with `subscribe(onChange)`. The test changes its value with `emit`. */
export class FakeMonitor {
  listeners = new Set();

  /** A new listener receives `value` at once, unless it is undefined. */
  constructor(public value = undefined) {}

  subscribe = (listener) => {
    this.listeners.add(listener);
    if (this.value !== undefined) listener(this.value);
    return () => void this.listeners.delete(listener);
  };

  emit(value) {
    this.value = value;
    for (const listener of [...this.listeners]) listener(value);
  }
}
