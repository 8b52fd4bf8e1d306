import { createWin } from "@/__tests__/support/app/posts";
import { formatAge, formatShareText } from "@/utils/formatPost";

test.each([
  ["2027-03-10T12:05Z", "Just now"],
  ["2027-03-10T11:55Z", "5 min ago"],
  ["2027-03-10T08:30Z", "3 h ago"],
  ["2027-03-09T23:00Z", "Yesterday"],
])("at 12:00 on March 10, formatAge gives %s as %s", (time, expectedText) => {
  expect(formatAge(Date.parse(time), new Date("2027-03-10T12:00Z"), "UTC")).toBe(expectedText);
});

describe("formatShareText", () => {
  test("gives only the link for another user's buddies-only post", () => {
    const text = formatShareText({ post: createWin({ id: "a" }), authorName: "Priya", viewerId: "maya" });

    expect(text).toBe("sostenuto://posts/a");
  });

  test.each([
    ["a public win", { visibility: "public" }],
    ["the user's own win", { authorId: "maya" }],
  ] as const)("quotes %s", (_, fields) => {
    const text = formatShareText({
      post: createWin({ id: "a", ...fields }),
      authorName: "Priya",
      viewerId: "maya",
    });

    expect(text).toBe("“From memory” – Priya on Sostenuto\nsostenuto://posts/a");
  });
});
