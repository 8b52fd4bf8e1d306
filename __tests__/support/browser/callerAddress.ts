import { randomBytes } from "node:crypto";

/**
 * Sign-in is limited for each caller, and every test calls from loopback. In production Google's front end
 * reports the caller in this header; here each test reports one of its own, from the documentation range.
 */
export function createCallerHeaders(): Record<string, string> {
  return {
    "x-forwarded-for": `2001:db8::${randomBytes(2).toString("hex")}:${randomBytes(2).toString("hex")}`,
  };
}
