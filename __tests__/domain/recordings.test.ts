import { createRecording } from "@/__tests__/support/recordings/createRecording";
import { getDefaultTitle, listJournalRows } from "@/domain/recordings";

const createTake = (id: string, pieceId: string | null, createdAt: number) =>
  createRecording({ id, pieceId, createdAt });

test("the journal groups by piece, with the newest piece and take first", () => {
  const recordings = [createTake("a", "bach", 1), createTake("b", "ravel", 2), createTake("c", "bach", 3)];

  const keys = listJournalRows(recordings, ["ravel", "bach"]).map(({ key }) => key);

  expect(keys).toEqual(["piece/bach", "c", "a", "piece/ravel", "b"]);
});

test("recordings of a deleted piece join those without a piece", () => {
  const rows = listJournalRows([createTake("a", null, 1), createTake("b", "deleted", 2)], []);

  expect(rows.map(({ key }) => key)).toEqual(["piece/null", "b", "a"]);
});

test("a heading compares the piece's first and latest recording", () => {
  const recordings = [createTake("b", "bach", 2), createTake("c", "bach", 3), createTake("a", "bach", 1)];

  expect(listJournalRows(recordings, ["bach"])[0]).toMatchObject({
    comparison: { first: { id: "a" }, latest: { id: "c" } },
  });
});

test.each([
  ["one recording", [createTake("a", "bach", 1)]],
  ["no piece", [createTake("a", null, 1), createTake("b", null, 2)]],
])("a group with %s has no comparison", (_, recordings) => {
  expect(listJournalRows(recordings, ["bach"])[0]).toMatchObject({ comparison: null });
});

test.each([
  [[], "Take 1"],
  [["First read", "Slow"], "Take 3"],
  [["Take 7, full run"], "Take 8"],
])("after %j the default title is %s", (titles, expectedTitle) => {
  const recordings = [
    ...titles.map((title) => createRecording({ title, pieceId: "bach" })),
    createRecording({ title: "Take 20", pieceId: "ravel" }),
  ];

  expect(getDefaultTitle(recordings, "bach")).toBe(expectedTitle);
});
