import { createWinItem } from "@/__tests__/support/app/posts";
import { listFeedRows, listPageItems } from "@/domain/feed";
import { getPracticingNowExpiry } from "@/domain/practicingNow";

test("listFeedRows starts each date in timeZone with one date row", () => {
  const items = ["2027-03-10T18:00Z", "2027-03-10T16:00Z", "2027-03-10T14:00Z"].map((time, index) =>
    createWinItem({ id: `win-${index}`, createdAt: Date.parse(time) }),
  );

  const rowIds = listFeedRows(items, "Asia/Tokyo").map(({ id }) => id);

  expect(rowIds).toEqual(["2027-03-11", "win-0", "win-1", "2027-03-10", "win-2"]);
});

test("listPageItems keeps the first copy of an item that is on two pages", () => {
  const items = [createWinItem({ id: "a", createdAt: 2 }), createWinItem({ id: "a", createdAt: 1 })];
  const pages = items.map((item) => ({ items: [item], newestCreatedAt: item.createdAt, nextCursor: null }));

  expect(listPageItems(pages)).toEqual([items[0]]);
});

test.each([
  { elapsedSec: 3600, paused: false, expectedTime: "14:00" },
  { elapsedSec: 3600, paused: true, expectedTime: "12:15" },
  { elapsedSec: 10_500, paused: true, expectedTime: "12:05" },
])(
  "at 12:00, a run of $elapsedSec s with paused $paused expires at $expectedTime",
  ({ expectedTime, ...timing }) => {
    const expiry = getPracticingNowExpiry(
      { sessionId: "a", pieceId: null, ...timing },
      new Date("2027-03-10T12:00Z"),
    );

    expect(expiry).toBe(Date.parse(`2027-03-10T${expectedTime}Z`));
  },
);
