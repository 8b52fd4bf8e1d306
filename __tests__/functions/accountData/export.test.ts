import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { createSpark } from "@/__tests__/support/app/createSpark";
import { createAccount, createSession } from "@/__tests__/support/app/records";
import { admin, createTestUser } from "@/__tests__/support/backend";
import { openResources } from "@/__tests__/support/cleanup";
import {
  BUDDY_TEXT,
  PASSKEY_PUBLIC_KEY,
  populateAccount,
  PUSH_TOKEN,
} from "@/__tests__/support/populateAccount";
import { seedPiece, seedSession } from "@/__tests__/support/practice";
import { joinChunks } from "@/api/accountData";
import { addDaysToDate } from "@/domain/calendar";
import { exportAccountJson } from "@/functions/accountData/exportAccountJson";
import { exportSessionsCsv } from "@/functions/accountData/exportSessionsCsv";
import { EXPORT_CHUNK_SIZE } from "@/types/accountData";

const CSV_HEADER =
  '"Date","Started at (UTC)","Minutes","Seconds","Piece","Composer","Goal","Note","Mood","Source"\r\n';

// The emulator reads the whole collection for each chunk of the 20,000 sessions.
jest.setTimeout(240_000);

describe("the CSV", () => {
  async function exportSession(fields, pieceFields?): Promise<string> {
    const user = await createTestUser();
    const pieceId = pieceFields ? await seedPiece(user, pieceFields) : null;
    await seedSession(user, { daysAgo: 30, pieceId, ...fields });
    return user.api.accountData.fetchExport("csv");
  }

  test("without sessions is a byte order mark and the header", async () => {
    const { api } = await createTestUser();

    expect(await api.accountData.fetchExport("csv")).toBe(`\uFEFF${CSV_HEADER}`);
  });

  test("has a row with each field of a session and its piece", async () => {
    const csv = await exportSession(
      {
        localDate: "2026-03-01",
        startedAt: Date.parse("2026-03-01T09:00Z"),
        durationSec: 659,
        goal: "Legato",
        note: 'Très "doux",\nthen 🎻',
        mood: 4,
        source: "timer",
      },
      { title: "Humoresque", composer: "Dvořák" },
    );

    expect(csv.split("\r\n")[1]).toBe(
      '"2026-03-01","2026-03-01T09:00:00.000Z",10,659,"Humoresque","Dvořák","Legato","Très ""doux"",\nthen 🎻",4,"timer"',
    );
  });

  test.each(["=1+1", "+1", "-1", "@SUM(A1)"])("keeps the note %s as text", async (note) => {
    expect(await exportSession({ note })).toContain(`,"'${note}",`);
  });

  test("keeps the session of a deleted piece", async () => {
    expect(await exportSession({ pieceId: "deleted-piece", note: "Still here" })).toContain("Still here");
  });
});

describe("the JSON of an account with records in every collection", () => {
  let account: Awaited<ReturnType<typeof populateAccount>>;
  let json: string;

  beforeAll(async () => {
    account = await populateAccount();
    json = await account.user.api.accountData.fetchExport("json");
  });

  test("has no empty section", () => {
    const emptySections = Object.entries(JSON.parse(json)).filter(
      ([, value]) => value === null || value.length === 0,
    );

    expect(emptySections).toEqual([]);
  });

  test("gives a comment its post and a time in epoch milliseconds", () => {
    expect(JSON.parse(json).comments).toMatchObject([
      { parentId: account.buddyPostId, text: account.marker, createdAt: expect.any(Number) },
    ]);
  });

  test("does not reveal who blocked the user", () => {
    expect(json).not.toContain(account.blocker.uid);
  });

  test("does not reveal that a request was declined", () => {
    expect(json).not.toContain("declined");
  });

  test("has neither the text nor the email of another user", () => {
    expect(json).not.toMatch(new RegExp(`${BUDDY_TEXT}|${account.buddy.email}`));
  });

  test("has no credential", () => {
    expect(json).not.toMatch(new RegExp(`${PUSH_TOKEN}|${PASSKEY_PUBLIC_KEY}`));
  });
});

describe("chunks", () => {
  test.each([EXPORT_CHUNK_SIZE, EXPORT_CHUNK_SIZE + 1])(
    "of %i records join into valid JSON",
    async (sparkCount) => {
      const { uid, api } = await createTestUser();
      const batch = admin.firestore.batch();
      for (let index = 0; index < sparkCount; index++) {
        const date = addDaysToDate("2020-01-01", index);
        batch.set(admin.firestore.doc(`users/${uid}/sparks/${date}`), createSpark({ date }));
      }
      await batch.commit();

      expect(JSON.parse(await api.accountData.fetchExport("json")).sparks).toHaveLength(sparkCount);
    },
  );

  test.each([
    { sectionName: "accounts", documentPath: "accounts/other" },
    { sectionName: "sessions", documentPath: "users/other/sessions/first" },
  ])("refuse the cursor %j", async (cursor) => {
    await expect(exportAccountJson(admin, createAccount(), { cursor })).rejects.toMatchObject({
      reason: "invalidInput",
    });
  });
});

describe("with 20,000 sessions", () => {
  const SESSION_COUNT = 20_000;
  const BATCH_SIZE = 2000;
  const account = createAccount();
  // No trigger runs in another project, and the deletion test does not scan it.
  const app = initializeApp({ projectId: "demo-large-export" }, "large-export");
  const dependencies = { ...admin, firestore: getFirestore(app) };
  openResources.add(() => deleteApp(app));

  beforeAll(async () => {
    const sessions = dependencies.firestore.collection(`users/${account.id}/sessions`);
    for (let firstIndex = 0; firstIndex < SESSION_COUNT; firstIndex += BATCH_SIZE) {
      const batch = dependencies.firestore.batch();
      for (let index = firstIndex; index < firstIndex + BATCH_SIZE; index++) {
        // Three sessions share each startedAt, so some of them straddle a chunk boundary.
        const { id, ...session } = createSession({ startedAt: Math.floor(index / 3), note: `Note ${index}` });
        batch.set(sessions.doc(), session);
      }
      await batch.commit();
    }
  });

  test("the JSON has each session once", async () => {
    const { sessions } = JSON.parse(
      await joinChunks((cursor) => exportAccountJson(dependencies, account, { cursor })),
    );

    expect([sessions.length, new Set(sessions.map(({ id }) => id)).size]).toEqual([
      SESSION_COUNT,
      SESSION_COUNT,
    ]);
  });

  test("the CSV has the header and each session once", async () => {
    const csv = await joinChunks((cursor) => exportSessionsCsv(dependencies, account, { cursor }));
    const rows = csv.trimEnd().split("\r\n");

    expect([rows.length, new Set(rows).size]).toEqual([SESSION_COUNT + 1, SESSION_COUNT + 1]);
  });
});
