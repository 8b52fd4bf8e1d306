import {
  deleteObject,
  getDownloadURL,
  getMetadata,
  ref,
  uploadBytes,
  uploadBytesResumable,
} from "firebase/storage";
import { randomBytes } from "node:crypto";

import {
  admin,
  createTestClient,
  createTestUser,
  injectUploadFailure,
  seedFile,
  type TestUser,
} from "@/__tests__/support/backend";

// Above the SDK's first chunk of 256 KB, so that an upload is resumable and takes several requests.
const LARGE_CONTENT = randomBytes(900_000);

let user: TestUser;

beforeAll(async () => {
  user = await createTestUser();
});

function createReference() {
  return ref(user.firebase.storage, `files/${user.uid}/${randomBytes(8).toString("hex")}`);
}

async function downloadFile(filePath: string): Promise<Buffer> {
  const [content] = await admin.bucket.file(filePath).download();
  return content;
}

async function seedDigits(): Promise<string> {
  const { fullPath } = createReference();
  await seedFile(fullPath, "0123456789", "text/plain");
  return fullPath;
}

function createSignedUrl(filePath: string, lifetimeMs = 600_000): Promise<string> {
  return admin.urlSigner.signReadUrl(filePath, new Date(Date.now() + lifetimeMs));
}

test("a multipart upload stores the exact bytes", async () => {
  const reference = createReference();

  await uploadBytes(reference, LARGE_CONTENT);

  expect(LARGE_CONTENT.equals(await downloadFile(reference.fullPath))).toBe(true);
});

test("a resumable upload stores the exact bytes", async () => {
  const reference = createReference();

  await uploadBytesResumable(reference, LARGE_CONTENT);

  expect(LARGE_CONTENT.equals(await downloadFile(reference.fullPath))).toBe(true);
});

test("an upload keeps its size and content type", async () => {
  const reference = createReference();

  await uploadBytesResumable(reference, LARGE_CONTENT, { contentType: "audio/mp4" });

  expect(await getMetadata(reference)).toMatchObject({
    size: LARGE_CONTENT.length,
    contentType: "audio/mp4",
  });
});

test("a signed-out client cannot upload", async () => {
  const reference = ref(createTestClient().firebase.storage, "files/nobody/file");

  await expect(uploadBytes(reference, randomBytes(8))).rejects.toMatchObject({
    code: "storage/unauthorized",
  });
});

test("an injected failure refuses the given number of uploads", async () => {
  const reference = createReference();
  await injectUploadFailure({ nameIncludes: reference.name, count: 1, status: 403 });

  await expect(uploadBytes(reference, randomBytes(8))).rejects.toMatchObject({
    code: "storage/unauthorized",
  });
  await expect(uploadBytes(reference, randomBytes(8))).resolves.toBeDefined();
});

test("a deleted object is not found", async () => {
  const reference = ref(user.firebase.storage, await seedDigits());

  await deleteObject(reference);

  await expect(getMetadata(reference)).rejects.toMatchObject({ code: "storage/object-not-found" });
});

test("the Admin SDK deletes only the objects under a prefix", async () => {
  const [deletedPath, keptPath] = [await seedDigits(), await seedDigits()];

  await admin.bucket.deleteFiles({ prefix: deletedPath });

  expect(await admin.bucket.file(deletedPath).exists()).toEqual([false]);
  expect(await admin.bucket.file(keptPath).exists()).toEqual([true]);
});

test.each([
  ["bytes=2-4", "234"],
  ["bytes=7-", "789"],
  ["bytes=-2", "89"],
])("a download URL answers Range %s with %s", async (range, expectedText) => {
  const url = await getDownloadURL(ref(user.firebase.storage, await seedDigits()));

  const response = await fetch(url, { headers: { range } });

  expect([response.status, await response.text()]).toEqual([206, expectedText]);
});

test("a signed URL serves its object", async () => {
  const response = await fetch(await createSignedUrl(await seedDigits()));

  expect(await response.text()).toBe("0123456789");
});

test("an expired signed URL is refused", async () => {
  const response = await fetch(await createSignedUrl(await seedDigits(), -1));

  expect(response.status).toBe(403);
});
