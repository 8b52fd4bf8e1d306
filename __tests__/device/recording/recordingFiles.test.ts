import { File, Paths } from "expo-file-system";

import { recordingFiles } from "@/device/recording/recordingFiles";

async function importTake(uid: string, fileName: string): Promise<string> {
  const capturedFile = new File(Paths.cache, `captured-${fileName}`);
  capturedFile.write("samples");
  await recordingFiles.importFile(uid, fileName, capturedFile.uri);
  return capturedFile.uri;
}

test("an import moves the file from the cache into the user's document directory", async () => {
  const capturedUri = await importTake("maya", "a.m4a");

  expect(await recordingFiles.findUri("maya", "a.m4a")).toBe(
    new File(Paths.document, "recordings/maya/a.m4a").uri,
  );
  expect(new File(capturedUri).exists).toBe(false);
});

test("repeating an import has no effect", async () => {
  const capturedUri = await importTake("maya", "b.m4a");

  await expect(recordingFiles.importFile("maya", "b.m4a", capturedUri)).resolves.toBeUndefined();
});

test("deleting a file that does not exist succeeds", async () => {
  await expect(recordingFiles.deleteFile("maya", "absent.m4a")).resolves.toBeUndefined();
});

test("deleting one user's files keeps another user's", async () => {
  await importTake("maya", "c.m4a");
  await importTake("jonas", "d.m4a");

  await recordingFiles.deleteUserFiles("maya");

  expect(await recordingFiles.findUri("maya", "c.m4a")).toBeNull();
  expect(await recordingFiles.findUri("jonas", "d.m4a")).not.toBeNull();
});
