import {
  assertFails,
  assertSucceeds,
  createSignedOutStorage,
  createStorageUser,
  seedObject,
} from "@/__tests__/support/rules/storage";

const MEGABYTE = 1024 * 1024;
const PHOTO = { size: 50_000, contentType: "image/jpeg" };

describe.each([
  { prefix: "avatars", metadata: PHOTO, maxSize: MEGABYTE },
  { prefix: "recordings", metadata: { size: MEGABYTE, contentType: "audio/mp4" }, maxSize: 200 * MEGABYTE },
])("$prefix", ({ prefix, metadata, maxSize }) => {
  async function createOwner(account = {}) {
    const owner = await createStorageUser(account);
    const path = `${prefix}/${owner.uid}/a`;
    await seedObject(path, metadata);
    return { owner, path };
  }

  const READ = ["read", (client, path) => client.readObject(path)];
  const WRITES = [
    ["upload", (client, path) => client.uploadObject(`${path}2`, metadata)],
    ["repeat an upload", (client, path) => client.uploadObject(path, metadata)],
    ["delete", (client, path) => client.deleteObject(path)],
  ];

  test.each([READ, ...WRITES])("the owner can %s", async (_, operate) => {
    const { owner, path } = await createOwner();

    await assertSucceeds(operate(owner, path));
  });

  test.each(WRITES)("another user cannot %s", async (_, operate) => {
    const { path } = await createOwner();

    await assertFails(operate(await createStorageUser(), path));
  });

  test.each([READ, ...WRITES])("a signed-out client cannot %s", async (_, operate) => {
    const { path } = await createOwner();

    await assertFails(operate(await createSignedOutStorage(), path));
  });

  test.each([READ, ...WRITES])("a suspended owner cannot %s", async (_, operate) => {
    const { owner, path } = await createOwner({ status: "suspended" });

    await assertFails(operate(owner, path));
  });

  test("a file of exactly the maximum size is accepted", async () => {
    const { owner, path } = await createOwner();

    await assertSucceeds(owner.uploadObject(path, { ...metadata, size: maxSize }));
  });

  test("a larger file is refused", async () => {
    const { owner, path } = await createOwner();

    await assertFails(owner.uploadObject(path, { ...metadata, size: maxSize + 1 }));
  });

  test.each(["text/html", "image/svg+xml"])("a file of type %s is refused", async (contentType) => {
    const { owner, path } = await createOwner();

    await assertFails(owner.uploadObject(path, { ...metadata, contentType }));
  });
});

test("another user can read an avatar", async () => {
  const [owner, other] = [await createStorageUser(), await createStorageUser()];

  await assertSucceeds(other.readObject(`avatars/${owner.uid}/a`));
});

test("a blocked user cannot read an avatar", async () => {
  const owner = await createStorageUser();
  const blocked = await createStorageUser({ hiddenUserIds: [owner.uid] });

  await assertFails(blocked.readObject(`avatars/${owner.uid}/a`));
});

test("a deleted user's avatar is hidden", async () => {
  const [deleted, other] = [await createStorageUser({ status: "deleted" }), await createStorageUser()];

  await assertFails(other.readObject(`avatars/${deleted.uid}/a`));
});

test("another user cannot read a recording", async () => {
  const [owner, other] = [await createStorageUser(), await createStorageUser()];

  await assertFails(other.readObject(`recordings/${owner.uid}/a`));
});

test("a video is accepted as a recording", async () => {
  const owner = await createStorageUser();

  await assertSucceeds(
    owner.uploadObject(`recordings/${owner.uid}/a`, { size: 1, contentType: "video/quicktime" }),
  );
});

test("an upload outside the two prefixes is refused", async () => {
  const user = await createStorageUser();

  await assertFails(user.uploadObject(`other/${user.uid}/a`, PHOTO));
});
