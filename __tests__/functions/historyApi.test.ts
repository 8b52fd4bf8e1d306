import { createSession } from "@/__tests__/support/app/records";
import { admin, createTestUser } from "@/__tests__/support/backend";
import { PAGE_SIZE } from "@/types/common";

const BEFORE_DATE = "2025-06-01";

async function createUserWithSessions(sessions) {
  const user = await createTestUser();
  const batch = admin.firestore.batch();
  for (const { id, ...fields } of sessions)
    batch.set(admin.firestore.doc(`users/${user.uid}/sessions/${id}`), fields);
  await batch.commit();
  return user;
}

test("paging returns each of the sessions with one start time exactly once", async () => {
  const sessions = Array.from({ length: PAGE_SIZE + 1 }, () => createSession({ localDate: "2025-03-10" }));
  const { uid, api } = await createUserWithSessions(sessions);
  const request = { beforeDate: BEFORE_DATE, pieceId: null };

  const firstPage = await api.history.fetchSessionPage(uid, { ...request, cursor: null });
  const secondPage = await api.history.fetchSessionPage(uid, { ...request, cursor: firstPage.at(-1) });

  expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(
    sessions.map(({ id }) => id).sort(),
  );
});

test("a page for a piece holds only its sessions before beforeDate", async () => {
  const expectedSession = createSession({ localDate: "2025-03-10", pieceId: "a" });
  const { uid, api } = await createUserWithSessions([
    expectedSession,
    createSession({ localDate: "2025-03-10", pieceId: "b" }),
    createSession({ localDate: BEFORE_DATE, pieceId: "a" }),
  ]);

  const page = await api.history.fetchSessionPage(uid, {
    beforeDate: BEFORE_DATE,
    pieceId: "a",
    cursor: null,
  });

  expect(page).toEqual([expectedSession]);
});

test("the latest note skips later sessions without one", async () => {
  const expectedSession = createSession({ localDate: "2025-03-10", pieceId: "a", note: "Middle" });
  const { uid, api } = await createUserWithSessions([
    createSession({ localDate: "2025-03-09", pieceId: "a", note: "Oldest" }),
    expectedSession,
    createSession({ localDate: "2025-03-11", pieceId: "a" }),
  ]);

  expect(await api.history.fetchLatestNote(uid, "a", BEFORE_DATE)).toEqual([expectedSession]);
});
