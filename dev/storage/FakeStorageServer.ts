import type { IncomingMessage, ServerResponse } from "node:http";
import { json } from "node:stream/consumers";

import { HttpError, type RequestHandler, sendJson } from "@/dev/launcher/httpServer";

import { ObjectStore } from "./ObjectStore";
import { sendContent } from "./sendContent";
import { hasValidSignature } from "./signedUrls";
import { uploadFailureSchema, UploadReceiver } from "./UploadReceiver";

export const UPLOAD_FAILURES_PATH = "/upload-failures";

// The client SDK prefixes its paths with /v0. The Admin SDK uses no prefix, or /upload/storage/v1.
const OBJECT_PATH_PATTERN = /^(\/v0|\/upload\/storage\/v1)?\/b\/[^/]+\/o(?:\/(.+))?$/;

/**
 * The subset of Cloud Storage's REST API that firebase/storage and the Admin SDK use. It does not evaluate
 * storage.rules: any signed-in client may read and write any object.
 */
export class FakeStorageServer {
  private readonly store: ObjectStore;
  private readonly uploads: UploadReceiver;

  constructor(directory: string) {
    this.store = new ObjectStore(directory);
    this.uploads = new UploadReceiver(this.store);
  }

  readonly handleRequest: RequestHandler = async (request, response, url) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    response.setHeader("Access-Control-Allow-Methods", "*");
    response.setHeader("Access-Control-Allow-Headers", "*, Authorization");
    response.setHeader("Access-Control-Expose-Headers", "*");
    if (request.method === "OPTIONS") return sendJson(response, {});

    if (url.pathname === UPLOAD_FAILURES_PATH) {
      this.uploads.injectFailure(uploadFailureSchema.parse(await json(request)));
      return sendJson(response, {});
    }

    const match = OBJECT_PATH_PATTERN.exec(url.pathname);
    if (!match) throw new HttpError(404, `No route for ${url.pathname}`);
    const objectName = decodeURIComponent(match[2] ?? "");
    if (match[1] === "/v0" && !this.isClientAuthorized(request, url, objectName)) {
      throw new HttpError(403, "The request has no user, download token or unexpired signature");
    }

    if (objectName) return this.handleObjectRequest(request, response, url, objectName);
    if (request.method === "GET") return this.sendListing(response, url);
    return this.uploads.receiveUpload(request, response, url);
  };

  private isClientAuthorized(request: IncomingMessage, url: URL, objectName: string): boolean {
    if (request.headers.authorization || url.searchParams.has("upload_id")) return true;
    if (request.method !== "GET" && request.method !== "HEAD") return false;
    const token = url.searchParams.get("token");
    return token
      ? token === this.store.getObject(objectName).resource.downloadTokens
      : hasValidSignature(url, objectName, Date.now());
  }

  private async handleObjectRequest(
    request: IncomingMessage,
    response: ServerResponse,
    url: URL,
    name: string,
  ) {
    switch (request.method) {
      case "GET":
      case "HEAD":
        return url.searchParams.get("alt") === "media"
          ? sendContent(request, response, this.store.getObject(name))
          : sendJson(response, this.store.getObject(name).resource);
      case "DELETE":
        await this.store.deleteObject(name);
        response.writeHead(204).end();
        return;
      default:
        throw new HttpError(405, `${request.method} is not supported on an object`);
    }
  }

  /** One page, without delimiter support: every object under the prefix is an item. */
  private sendListing(response: ServerResponse, url: URL): void {
    const objects = this.store.listObjects(url.searchParams.get("prefix") ?? "");
    sendJson(response, { items: objects.map((object) => object.resource) });
  }
}
