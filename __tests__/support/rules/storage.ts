import { deleteDoc, doc, getDoc, setDoc } from "firebase/firestore";
import { readFileSync } from "node:fs";

import type { Account } from "@/types/account";

import { createRulesHarness } from "./createRulesHarness";

// Evaluates the conditions of storage.rules on the Firestore emulator, which runs the same rules language. An
// object becomes a document that holds its metadata. This is not Cloud Storage's own runtime.

export { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

interface ObjectMetadata {
  size: number;
  contentType: string;
}

function translateToFirestoreRules(storageRules: string): string {
  return storageRules
    .replace("service firebase.storage", "service cloud.firestore")
    .replace("/b/{bucket}/o", "/databases/{database}/documents/objects")
    .replace(/\bfirestore\.(get|exists)\(/g, "$1(")
    .replaceAll("/databases/(default)/", () => "/databases/$('(default)')/")
    .replace(/\bresource\.(size|contentType|metadata)\b/g, "resource.data.$1");
}

function toDocumentPath(objectPath: string): string {
  if (objectPath.split("/").length % 2 === 0) {
    throw new RangeError(`objectPath needs an odd number of segments, received ${objectPath}`);
  }
  return `objects/${objectPath}`;
}

const harness = createRulesHarness(translateToFirestoreRules(readFileSync("storage.rules", "utf8")));

function createStorageClient(firestore: Awaited<ReturnType<typeof harness.createSignedOutFirestore>>) {
  return {
    uploadObject: (path: string, metadata: ObjectMetadata) =>
      setDoc(doc(firestore, toDocumentPath(path)), metadata),
    readObject: (path: string) => getDoc(doc(firestore, toDocumentPath(path))),
    deleteObject: (path: string) => deleteDoc(doc(firestore, toDocumentPath(path))),
  };
}

export async function createStorageUser(account?: Partial<Account>) {
  const { uid, firestore } = await harness.createRulesUser(account);
  return { uid, ...createStorageClient(firestore) };
}

export async function createSignedOutStorage() {
  return createStorageClient(await harness.createSignedOutFirestore());
}

export function seedObject(path: string, metadata: ObjectMetadata): Promise<void> {
  return harness.seedDocuments({ [toDocumentPath(path)]: metadata });
}
