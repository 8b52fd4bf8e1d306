import { getLoopbackUrl } from "@/dev/environment";
import { PROJECT_ID } from "@/dev/project";

import { admin } from "./backend";

/** One query without a collection id returns every document, also those whose parent does not exist. */
async function fetchAllDocuments(): Promise<{ name: string }[]> {
  const url = `${getLoopbackUrl("firestore")}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`;
  const response = await fetch(url, {
    method: "POST",
    headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  if (!response.ok) throw new Error(`runQuery failed with ${await response.text()}`);
  return (await response.json()).flatMap(({ document }) => document ?? []);
}

/** The paths of the documents and files that contain any of `values`, in their path or their fields. */
export async function findPathsContaining(values: string[]): Promise<string[]> {
  const [documents, [files]] = await Promise.all([fetchAllDocuments(), admin.bucket.getFiles()]);
  const isMatch = (record: object) => {
    const json = JSON.stringify(record);
    return values.some((value) => json.includes(value));
  };
  return [
    ...documents.filter(isMatch).map(({ name }) => name.split("/documents/")[1]),
    ...files.filter(({ metadata }) => isMatch(metadata)).map(({ name }) => `bucket/${name}`),
  ];
}
