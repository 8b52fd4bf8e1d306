import { createHash } from "node:crypto";

/** The SHA-256 of `key` in hexadecimal. It is a valid document id for a key of any length and content. */
export function hashKey(key: string): string {
  return createHash("sha256").update(key).digest("hex");
}
