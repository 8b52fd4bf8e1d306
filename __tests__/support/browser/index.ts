export { expect } from "@playwright/test";

export * from "./captureScreen";
export * from "./fixtures";
export { getButton } from "./getButton";
