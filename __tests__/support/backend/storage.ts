import { getLoopbackUrl } from "@/dev/environment";
import { UPLOAD_FAILURES_PATH } from "@/dev/storage/FakeStorageServer";
import type { UploadFailure } from "@/dev/storage/UploadReceiver";

import { admin } from "./admin";

export async function injectUploadFailure(failure: UploadFailure): Promise<void> {
  const response = await fetch(`${getLoopbackUrl("storage")}${UPLOAD_FAILURES_PATH}`, {
    method: "POST",
    body: JSON.stringify(failure),
  });
  if (!response.ok) throw new Error(`The storage server refused the failure: ${await response.text()}`);
}

/** FakeStorageServer computes no checksum, and has no resumable protocol for the Admin SDK. */
export function seedFile(filePath: string, content: Buffer | string, contentType: string): Promise<void> {
  return admin.bucket.file(filePath).save(content, { contentType, resumable: false, validation: false });
}
