type Cleanup = () => Promise<unknown> | void;

const cleanups: Cleanup[] = [];

/** Connections that helpers open. Jest closes them after each file, and Playwright when its worker ends. */
export const openResources = {
  add(cleanup: Cleanup): void {
    cleanups.push(cleanup);
  },
  async closeAll(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  },
};
