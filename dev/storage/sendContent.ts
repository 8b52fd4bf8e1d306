import { createReadStream } from "node:fs";
import type { IncomingMessage, ServerResponse } from "node:http";
import { pipeline } from "node:stream/promises";

import { HttpError } from "@/dev/launcher/httpServer";

import type { StoredObject } from "./ObjectStore";

function parseRange(header: string, size: number): { start: number; end: number } {
  const [, first = "", last = ""] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
  const isSuffix = first === "";
  const start = isSuffix ? Math.max(0, size - Number(last)) : Number(first);
  const end = isSuffix || last === "" ? size - 1 : Math.min(Number(last), size - 1);
  if (start > end) throw new HttpError(416, `Range "${header}" is not satisfiable for ${size} bytes`);
  return { start, end };
}

/** Honors Range, without which media players cannot seek and iOS plays no video. */
export async function sendContent(
  request: IncomingMessage,
  response: ServerResponse,
  { filePath, resource }: StoredObject,
): Promise<void> {
  const size = Number(resource.size);
  const range = request.headers.range ? parseRange(request.headers.range, size) : undefined;
  response.writeHead(range ? 206 : 200, {
    "Accept-Ranges": "bytes",
    "Content-Type": resource.contentType ?? "application/octet-stream",
    "Content-Length": range ? range.end - range.start + 1 : size,
    ...(range && { "Content-Range": `bytes ${range.start}-${range.end}/${size}` }),
  });
  await pipeline(createReadStream(filePath, range), response);
}
