import { createHash } from "node:crypto";

import { STORAGE_BUCKET } from "@/dev/project";

// The signature detects a changed name or expiry. It protects nothing, so it needs no secret.
function computeSignature(objectName: string, expiresAt: number): string {
  return createHash("sha256").update(`${objectName}\n${expiresAt}`).digest("hex");
}

export function createSignedUrl(origin: string, objectName: string, expiresAt: number): string {
  const query = new URLSearchParams({
    alt: "media",
    expiresAt: String(expiresAt),
    signature: computeSignature(objectName, expiresAt),
  });
  return `${origin}/v0/b/${STORAGE_BUCKET}/o/${encodeURIComponent(objectName)}?${query}`;
}

export function hasValidSignature(url: URL, objectName: string, now: number): boolean {
  const expiresAt = Number(url.searchParams.get("expiresAt"));
  return now < expiresAt && url.searchParams.get("signature") === computeSignature(objectName, expiresAt);
}
