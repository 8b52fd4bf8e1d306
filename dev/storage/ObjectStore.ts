import { randomUUID } from "node:crypto";
import { rm, stat } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";

import { HttpError } from "@/dev/launcher/httpServer";
import { STORAGE_BUCKET } from "@/dev/project";

export const uploadMetadataSchema = z.object({
  contentType: z.string().optional(),
  cacheControl: z.string().optional(),
  metadata: z.record(z.string(), z.string()).optional(),
});

export type UploadMetadata = z.infer<typeof uploadMetadataSchema>;

export type StoredObject = {
  filePath: string;
  /** The JSON that both SDKs read as the object's metadata. */
  resource: UploadMetadata & {
    name: string;
    bucket: string;
    size: string;
    generation: string;
    timeCreated: string;
    updated: string;
    downloadTokens: string;
  };
};

/** Keeps contents on disk under random names, so that no object name can address another file. */
export class ObjectStore {
  private readonly objects = new Map<string, StoredObject>();

  constructor(private readonly directory: string) {}

  createFilePath(): string {
    return path.join(this.directory, randomUUID());
  }

  async commitObject(name: string, filePath: string, metadata: UploadMetadata): Promise<StoredObject> {
    const { size, mtime } = await stat(filePath);
    const replacedObject = this.objects.get(name);
    const object = {
      filePath,
      resource: {
        ...metadata,
        name,
        bucket: STORAGE_BUCKET,
        size: String(size),
        generation: String(mtime.getTime()),
        timeCreated: mtime.toISOString(),
        updated: mtime.toISOString(),
        downloadTokens: randomUUID(),
      },
    };
    this.objects.set(name, object);
    if (replacedObject) await rm(replacedObject.filePath);
    return object;
  }

  getObject(name: string): StoredObject {
    const object = this.objects.get(name);
    if (!object) throw new HttpError(404, `No such object: ${name}`);
    return object;
  }

  listObjects(prefix: string): StoredObject[] {
    return [...this.objects.keys()]
      .filter((name) => name.startsWith(prefix))
      .sort()
      .map((name) => this.getObject(name));
  }

  async deleteObject(name: string): Promise<void> {
    const { filePath } = this.getObject(name);
    this.objects.delete(name);
    await rm(filePath);
  }
}
