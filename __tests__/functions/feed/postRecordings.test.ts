import {
  admin,
  createDependenciesAt,
  createTestUser,
  readDocument,
  seedFile,
  type TestUser,
  waitForAssertion,
} from "@/__tests__/support/backend";
import { createAccount } from "@/__tests__/support/app/records";
import { createAuthorAndBuddy, shareWin } from "@/__tests__/support/feed";
import { getPostRecordingUrl } from "@/functions/recordings/postRecordingUrl";
import type { Recording } from "@/types/recording";

const PREVIEW = { kind: "audio", durationSec: 134, levels: [10, 80, 40] } satisfies Partial<Recording>;

async function seedRecording({ uid }: TestUser, fields: Partial<Recording> = {}) {
  const reference = admin.firestore.doc(`users/${uid}/recordings/take`);
  await seedFile(`recordings/${uid}/take.m4a`, Buffer.from("audio"), "audio/mp4");
  await reference.set({
    ...PREVIEW,
    fileId: "take.m4a",
    title: "Private title",
    pieceId: null,
    sessionId: null,
    createdAt: 0,
    isUploaded: true,
    ...fields,
  });
  return reference;
}

async function shareRecording(fields?: Partial<Recording>) {
  const { author, buddy } = await createAuthorAndBuddy();
  const recording = await seedRecording(author, fields);
  return { author, buddy, recording, postId: await shareWin(author, { recordingId: recording.id }) };
}

function waitForPreview(postId: string, expectedPreview: typeof PREVIEW | null): Promise<void> {
  return waitForAssertion(async () =>
    expect((await readDocument(`posts/${postId}`))?.recordingPreview).toEqual(expectedPreview),
  );
}

test("a buddy downloads the recording through the signed URL", async () => {
  const { buddy, postId } = await shareRecording();

  const response = await fetch(await buddy.api.posts.fetchRecordingUrl(postId));

  expect(await response.text()).toBe("audio");
});

test("the URL expires after 10 minutes", async () => {
  const { author, postId } = await shareRecording();
  const signReadUrl = jest.fn().mockResolvedValue("url");
  const dependencies = { ...createDependenciesAt(new Date("2027-03-10T12:00Z")), urlSigner: { signReadUrl } };

  await getPostRecordingUrl(dependencies, createAccount({ id: author.uid }), { postId });

  expect(signReadUrl).toHaveBeenCalledWith(
    `recordings/${author.uid}/take.m4a`,
    new Date("2027-03-10T12:10Z"),
  );
});

test("a non-buddy gets no URL", async () => {
  const [{ postId }, stranger] = await Promise.all([shareRecording(), createTestUser()]);

  await expect(stranger.api.posts.fetchRecordingUrl(postId)).rejects.toMatchObject({ reason: "notFound" });
});

test.each([
  ["the buddy is removed", ({ author, buddy }) => author.api.buddies.removeBuddy(buddy.uid)],
  ["the buddy is blocked", ({ author, buddy }) => author.api.blocks.blockUser(buddy.uid)],
  ["the post is hidden", ({ postId }) => admin.firestore.doc(`posts/${postId}`).update({ hidden: true })],
  ["the post is deleted", ({ author, postId }) => author.api.posts.deletePost(postId)],
])("a buddy gets no URL after %s", async (_, revokeAccess) => {
  const shared = await shareRecording();

  await revokeAccess(shared);

  await expect(shared.buddy.api.posts.fetchRecordingUrl(shared.postId)).rejects.toMatchObject({
    reason: "notFound",
  });
});

test("a win cannot expose another user's recording", async () => {
  const { buddy, recording } = await shareRecording();

  const postId = await shareWin(buddy, { recordingId: recording.id });

  await expect(buddy.api.posts.fetchRecordingUrl(postId)).rejects.toMatchObject({ reason: "notFound" });
});

test("the post gets its preview when the upload finishes", async () => {
  const { recording, postId } = await shareRecording({ isUploaded: false });

  await recording.update({ isUploaded: true });

  await waitForPreview(postId, PREVIEW);
});

test("the post loses its preview when the recording is deleted", async () => {
  const { recording, postId } = await shareRecording();
  await waitForPreview(postId, PREVIEW);

  await recording.delete();

  await waitForPreview(postId, null);
});
