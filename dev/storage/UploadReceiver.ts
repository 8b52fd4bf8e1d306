import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { stat, writeFile } from "node:fs/promises";
import type { IncomingMessage, ServerResponse } from "node:http";
import { json } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { z } from "zod";

import { HttpError, sendJson } from "@/dev/launcher/httpServer";

import { type ObjectStore, type UploadMetadata, uploadMetadataSchema } from "./ObjectStore";
import { receiveMultipart } from "./receiveMultipart";

export const uploadFailureSchema = z.object({
  /** Uploads of objects whose name contains this text fail; a uid limits the failure to one test. */
  nameIncludes: z.string().min(1),
  /** The number of requests that fail. 0 ends the failure. */
  count: z.int().min(0),
  /** The SDK rejects at once on 403, and retries by itself on 503. */
  status: z.int().min(400).max(599),
});

export type UploadFailure = z.infer<typeof uploadFailureSchema>;

type ResumableUpload = { name: string; filePath: string; metadata: UploadMetadata; isFinal: boolean };

/** Receives multipart, resumable and raw uploads. */
export class UploadReceiver {
  private readonly resumableUploads = new Map<string, ResumableUpload>();
  private readonly failures = new Map<string, UploadFailure>();

  constructor(private readonly store: ObjectStore) {}

  injectFailure(failure: UploadFailure): void {
    this.failures.set(failure.nameIncludes, failure);
  }

  async receiveUpload(request: IncomingMessage, response: ServerResponse, url: URL): Promise<void> {
    const name = url.searchParams.get("name");
    if (!name) throw new HttpError(400, "The query parameter name is required");
    this.throwInjectedFailure(name);

    const uploadId = url.searchParams.get("upload_id");
    if (uploadId) return this.continueResumable(request, response, uploadId);
    if (request.headers["x-goog-upload-command"] === "start") {
      return this.startResumable(request, response, url, name);
    }
    if (url.searchParams.get("uploadType") === "resumable") {
      throw new HttpError(400, "Save from the Admin SDK with { resumable: false, validation: false }");
    }

    const filePath = this.store.createFilePath();
    const contentType = request.headers["content-type"];
    const metadata = contentType?.startsWith("multipart/related")
      ? await receiveMultipart(request, filePath)
      : await writeFile(filePath, request).then(() => ({ contentType }));
    sendJson(response, (await this.store.commitObject(name, filePath, metadata)).resource);
  }

  private throwInjectedFailure(name: string): void {
    const failure = [...this.failures.values()].find(
      ({ nameIncludes, count }) => count > 0 && name.includes(nameIncludes),
    );
    if (!failure) return;
    failure.count -= 1;
    throw new HttpError(failure.status, `Injected failure for ${name}`);
  }

  private async startResumable(request: IncomingMessage, response: ServerResponse, url: URL, name: string) {
    const metadata = uploadMetadataSchema.parse(await json(request));
    const filePath = this.store.createFilePath();
    await writeFile(filePath, "");
    const uploadId = randomUUID();
    this.resumableUploads.set(uploadId, { name, filePath, metadata, isFinal: false });
    response
      .writeHead(200, {
        "X-Goog-Upload-Status": "active",
        "X-Goog-Upload-URL": `${url}&upload_id=${uploadId}`,
      })
      .end();
  }

  private async continueResumable(request: IncomingMessage, response: ServerResponse, uploadId: string) {
    const upload = this.resumableUploads.get(uploadId);
    if (!upload) throw new HttpError(404, `No such upload_id: ${uploadId}`);
    const command = String(request.headers["x-goog-upload-command"]);

    if (command.includes("upload") && !upload.isFinal) {
      const start = Number(request.headers["x-goog-upload-offset"]);
      const { size } = await stat(upload.filePath);
      if (!(start <= size)) throw new HttpError(400, `Offset ${start} is past the ${size} bytes received`);
      await pipeline(request, createWriteStream(upload.filePath, { flags: "r+", start }));
    }
    if (command.includes("finalize") && !upload.isFinal) {
      await this.store.commitObject(upload.name, upload.filePath, upload.metadata);
      upload.isFinal = true;
    }

    response.setHeader("X-Goog-Upload-Status", upload.isFinal ? "final" : "active");
    response.setHeader("X-Goog-Upload-Size-Received", (await stat(upload.filePath)).size);
    sendJson(response, upload.isFinal ? this.store.getObject(upload.name).resource : {});
  }
}
