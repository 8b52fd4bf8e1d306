import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { createAccount, createProfile } from "@/__tests__/support/app/records";
import { admin, createTestUser, readDocument, seedTestUser } from "@/__tests__/support/backend";
import { createUniqueWord, makeBuddies } from "@/__tests__/support/buddies";
import { openResources } from "@/__tests__/support/cleanup";
import { seedSharedStreak } from "@/dev/seed/seedSharedStreak";
import { toLocalDate } from "@/domain/calendar";
import { getPairId } from "@/domain/pairId";
import { createBlock, deleteBlock, purgeBlocks } from "@/functions/blocks/blocks";
import { areBuddies } from "@/functions/buddies/buddyQueries";
import { MAX_BLOCK_COUNT } from "@/types/block";

function readHiddenUserIds(...users: { uid: string }[]) {
  return Promise.all(users.map(async ({ uid }) => (await readDocument(`accounts/${uid}`))?.hiddenUserIds));
}

test("a block hides the two users from each other", async () => {
  const [ana, ben] = await Promise.all([createTestUser(), seedTestUser()]);

  await ana.api.blocks.blockUser(ben.uid);

  expect(await readHiddenUserIds(ana, ben)).toEqual([[ben.uid], [ana.uid]]);
});

test("a block ends the buddy link", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  await makeBuddies(ana, ben);

  await createBlock(admin, ana.uid, ben.uid);

  expect(await areBuddies(admin.firestore, ana.uid, ben.uid)).toBe(false);
});

test("a block ends the shared streak", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  await makeBuddies(ana, ben);
  await seedSharedStreak(admin, [ana.uid, ben.uid], toLocalDate(new Date(), "UTC"));

  await createBlock(admin, ana.uid, ben.uid);

  expect(await readDocument(`sharedStreaks/${getPairId(ana.uid, ben.uid)}`)).toMatchObject({
    status: "ended",
  });
});

test("a blocked user's request fails like one to a user who does not exist", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), createTestUser()]);
  await createBlock(admin, ana.uid, ben.uid);

  const errors = await Promise.all(
    [ana.uid, "missingUser"].map((uid) => ben.api.buddies.requestBuddy(uid).catch((error) => error)),
  );

  expect(errors).toMatchObject([{ reason: "notFound" }, { reason: "notFound" }]);
});

test("unblocking shows the two users to each other again", async () => {
  const [ana, ben] = await Promise.all([createTestUser(), seedTestUser()]);
  await createBlock(admin, ana.uid, ben.uid);

  await ana.api.blocks.unblockUser(ben.uid);

  expect(await readHiddenUserIds(ana, ben)).toEqual([[], []]);
});

test("unblocking keeps the users hidden while the opposite block exists", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  await createBlock(admin, ana.uid, ben.uid);
  await createBlock(admin, ben.uid, ana.uid);

  await deleteBlock(admin, ana.uid, ben.uid);

  expect(await readHiddenUserIds(ana, ben)).toEqual([[ben.uid], [ana.uid]]);
});

test("blocking back does not reveal the first blocker's name or handle", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  await createBlock(admin, ana.uid, ben.uid);

  await createBlock(admin, ben.uid, ana.uid);

  expect(await readDocument(`blocks/${ben.uid}_${ana.uid}`)).toMatchObject({
    displayName: "Unavailable musician",
    handle: null,
  });
});

test("the blocked user cannot lift the block", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), createTestUser()]);
  await createBlock(admin, ana.uid, ben.uid);

  await ben.api.blocks.unblockUser(ana.uid);

  expect(await readHiddenUserIds(ben)).toEqual([[ana.uid]]);
});

test("a block past the limit is refused", async () => {
  // No trigger runs in another project; in the shared one, 500 blocks would delay every other test's triggers.
  const app = initializeApp({ projectId: `demo-${createUniqueWord()}` }, "blockLimit");
  openResources.add(() => deleteApp(app));
  const firestore = getFirestore(app);
  openResources.add(() => firestore.terminate());
  const batch = firestore.batch();
  batch.create(firestore.doc("accounts/ben"), createAccount());
  batch.create(firestore.doc("profiles/ben"), createProfile());
  for (let index = 0; index < MAX_BLOCK_COUNT; index++) {
    batch.create(firestore.doc(`blocks/ana_filler${index}`), { blockerId: "ana" });
  }
  await batch.commit();

  await expect(createBlock({ ...admin, firestore }, "ana", "ben")).rejects.toMatchObject({
    reason: "blockLimitReached",
  });
});

test("purgeBlocks removes the user's id from the other account", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), seedTestUser()]);
  await createBlock(admin, ana.uid, ben.uid);
  await createBlock(admin, ben.uid, ana.uid);

  await purgeBlocks(admin, ana.uid);

  expect(await readHiddenUserIds(ben)).toEqual([[]]);
});
