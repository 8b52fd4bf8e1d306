import { createAccount } from "@/__tests__/support/app/records";
import {
  admin,
  createTestUser,
  readDocument,
  seedTestUser,
  type TestUser,
} from "@/__tests__/support/backend";
import { addComment, createAuthorAndBuddy, shareWin, WIN_TEXT } from "@/__tests__/support/feed";
import { restorePost } from "@/functions/feed/removeContent";
import { createReport } from "@/functions/reports/createReport";
import type { ReportTarget } from "@/types/report";

function sendReport({ api }: TestUser, target: ReportTarget) {
  return api.reports.createReport({ target, reason: "spam", details: null });
}

async function listReports({ uid }: TestUser) {
  const { docs } = await admin.firestore.collection("reports").where("reporterId", "==", uid).get();
  return docs.map((snapshot) => snapshot.data());
}

async function sharePublicWin(): Promise<ReportTarget> {
  return { type: "post", id: await shareWin(await createTestUser(), { visibility: "public" }) };
}

/** Reports concurrently, in this process, as `reporterCount` new users. */
async function reportAsNewUsers(target: ReportTarget, reporterCount: number): Promise<void> {
  const reporters = await Promise.all(Array.from({ length: reporterCount }, () => seedTestUser()));
  await Promise.all(
    reporters.map(({ uid }) =>
      createReport(admin, createAccount({ id: uid }), { target, reason: "spam", details: null }),
    ),
  );
}

async function isHidden({ id }: ReportTarget): Promise<boolean> {
  return (await readDocument(`posts/${id}`))?.hidden;
}

test("a report keeps a copy of a post that is then deleted", async () => {
  const { author, buddy } = await createAuthorAndBuddy();
  const postId = await shareWin(author);

  await sendReport(buddy, { type: "post", id: postId });
  await author.api.posts.deletePost(postId);

  expect(await listReports(buddy)).toMatchObject([
    { authorId: author.uid, content: WIN_TEXT, state: "open" },
  ]);
});

test("a report of a comment names the comment's author", async () => {
  const { author, buddy } = await createAuthorAndBuddy();
  const postId = await shareWin(author);
  const commentId = await addComment(buddy, postId, "Buy strings here");

  await sendReport(author, { type: "comment", id: commentId, parentId: postId });

  expect(await listReports(author)).toMatchObject([{ authorId: buddy.uid, content: "Buy strings here" }]);
});

test("a report of a user keeps the name and the handle", async () => {
  const [reporter, { uid, profile }] = await Promise.all([createTestUser(), seedTestUser()]);

  await sendReport(reporter, { type: "user", id: uid });

  expect(await listReports(reporter)).toMatchObject([
    { authorId: uid, content: `Robin Ellis (@${profile.handle})` },
  ]);
});

test("the target joins the reporter's reported targets", async () => {
  const [reporter, target] = await Promise.all([createTestUser(), sharePublicWin()]);

  await sendReport(reporter, target);

  expect(await readDocument(`reportedTargets/${reporter.uid}`)).toEqual({ paths: [`posts/${target.id}`] });
});

test("a post that the reporter cannot read cannot be reported", async () => {
  const [author, stranger] = await Promise.all([createTestUser(), createTestUser()]);

  const report = sendReport(stranger, { type: "post", id: await shareWin(author) });

  await expect(report).rejects.toMatchObject({ reason: "notFound" });
});

test("a user cannot report their own post", async () => {
  const author = await createTestUser();

  const report = sendReport(author, { type: "post", id: await shareWin(author) });

  await expect(report).rejects.toMatchObject({ reason: "invalidInput" });
});

test("three reports by one user count once", async () => {
  const [reporter, target] = await Promise.all([createTestUser(), sharePublicWin()]);

  await Promise.all([1, 2, 3].map(() => sendReport(reporter, target)));

  expect(await listReports(reporter)).toHaveLength(1);
});

test.each([
  [2, false],
  [3, true],
])("after %i concurrent reporters, hidden is %s", async (reporterCount, expectedHidden) => {
  const target = await sharePublicWin();

  await reportAsNewUsers(target, reporterCount);

  expect(await isHidden(target)).toBe(expectedHidden);
});

test("resolved reports do not count against a restored post", async () => {
  const target = await sharePublicWin();
  await reportAsNewUsers(target, 3);
  const reports = await admin.firestore
    .collection("reports")
    .where("targetPath", "==", `posts/${target.id}`)
    .get();
  await Promise.all(reports.docs.map(({ ref }) => ref.update({ state: "resolved" })));
  await restorePost(admin, target.id);

  await reportAsNewUsers(target, 1);

  expect(await isHidden(target)).toBe(false);
});
