import type { AppError } from "./appError";

/** Receives the values of a live subscription. */
export interface Observer<Value> {
  /** Receives complete server state only, so an empty offline snapshot never replaces local data. */
  onValue(value: Value): void;
  /** The subscription has ended. */
  onError(error: AppError): void;
  /** The connection to the server is down. `onValue` follows when it is back. */
  onDisconnect?(): void;
}
