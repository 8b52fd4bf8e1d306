import {
  admin,
  createTestUser,
  injectUploadFailure,
  readDocument,
  seedFile,
} from "@/__tests__/support/backend";

const NEW_AVATAR = { fileId: "new", image: new Blob(["new photo"]) };

async function createUserWithAvatar() {
  const user = await createTestUser({ profile: { avatarFileId: "old" } });
  await seedFile(`avatars/${user.uid}/old`, "old photo", "image/jpeg");
  return user;
}

async function readAvatarState(uid) {
  const [files] = await admin.bucket.getFiles({ prefix: `avatars/${uid}/` });
  return {
    avatarFileId: (await readDocument(`profiles/${uid}`)).avatarFileId,
    fileIds: files.map((file) => file.name.split("/").at(-1)),
  };
}

test("a new photo replaces the old file", async () => {
  const { uid, api, profile } = await createUserWithAvatar();

  await api.avatars.replaceAvatar(profile, NEW_AVATAR);

  expect(await readAvatarState(uid)).toEqual({ avatarFileId: "new", fileIds: ["new"] });
});

test("removing the photo deletes its file", async () => {
  const { uid, api, profile } = await createUserWithAvatar();

  await api.avatars.replaceAvatar(profile, null);

  expect(await readAvatarState(uid)).toEqual({ avatarFileId: null, fileIds: [] });
});

test("a failed upload keeps the old photo", async () => {
  const { uid, api, profile } = await createUserWithAvatar();
  await injectUploadFailure({ nameIncludes: uid, count: 1, status: 403 });

  await expect(api.avatars.replaceAvatar(profile, NEW_AVATAR)).rejects.toThrow();

  expect(await readAvatarState(uid)).toEqual({ avatarFileId: "old", fileIds: ["old"] });
});
