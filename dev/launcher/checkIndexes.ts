import { readFile } from "node:fs/promises";
import path from "node:path";

import { getLoopbackUrl } from "@/dev/environment";
import { PROJECT_ID } from "@/dev/project";
import { CommandError, ROOT_DIRECTORY } from "@/scripts/runCommand";

import { findMissingIndexes, indexFileSchema, indexUsageSchema } from "./findMissingIndexes";

/** The emulator enforces no index, but it reports those that its queries would have used in production. */
export async function checkIndexes(): Promise<void> {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `${getLoopbackUrl("firestore")}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`${response.url} responded with ${response.status}`);
  const usedIndexes = indexUsageSchema.parse(await response.json());
  const indexFileText = await readFile(path.join(ROOT_DIRECTORY, "firestore.indexes.json"), "utf8");

  const missing = findMissingIndexes(usedIndexes, indexFileSchema.parse(JSON.parse(indexFileText)));
  if (missing.indexes.length + missing.fieldOverrides.length > 0) {
    throw new CommandError(`The tests passed, but firestore.indexes.json lacks:\n${JSON.stringify(missing)}`);
  }
  console.log(`firestore.indexes.json declares all ${usedIndexes.length} indexes that the queries used.`);
}
