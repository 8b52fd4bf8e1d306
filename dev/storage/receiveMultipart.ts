import { createReadStream, createWriteStream } from "node:fs";
import { rm, stat, truncate } from "node:fs/promises";
import type { IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";

import { HttpError } from "@/dev/launcher/httpServer";

import { type UploadMetadata, uploadMetadataSchema } from "./ObjectStore";

const MAX_PREAMBLE_BYTES = 64 * 1024;

// The JSON part, then the headers of the content part. The body ends with the boundary and two hyphens.
const PREAMBLE_PATTERN = /^(--\S+)\r\n.*?\r\n\r\n(.*?)\r\n\1\r\nContent-Type: (.*?)\r\n\r\n/is;

/** Writes the content part of a multipart/related upload to filePath, and returns the JSON part. */
export async function receiveMultipart(request: IncomingMessage, filePath: string): Promise<UploadMetadata> {
  const bodyPath = `${filePath}.multipart`;
  try {
    await pipeline(request, createWriteStream(bodyPath));
    const head = await buffer(createReadStream(bodyPath, { end: MAX_PREAMBLE_BYTES }));
    const [preamble, boundary, metadataJson, contentType] = PREAMBLE_PATTERN.exec(head.toString()) ?? [];
    if (!preamble || !metadataJson) throw new HttpError(400, "The body is not multipart/related");

    await pipeline(
      createReadStream(bodyPath, { start: Buffer.byteLength(preamble) }),
      createWriteStream(filePath),
    );
    await truncate(filePath, (await stat(filePath)).size - `\r\n${boundary}--`.length);
    return { contentType, ...uploadMetadataSchema.parse(JSON.parse(metadataJson)) };
  } finally {
    await rm(bodyPath, { force: true });
  }
}
