/** Handles a promise that no caller awaits, and whose failure the user need not see. */
export function logRejection(promise: Promise<unknown>, operation: string): void {
  promise.catch((error: unknown) => console.warn(`${operation} failed`, error));
}
