export { createTestServices } from "./createTestServices";
export { createTestStores, flushPromises } from "./createTestStores";
export { FakeMonitor } from "./FakeMonitor";
export { MemoryStorage } from "./MemoryStorage";
export * from "./records";
