import { createPiece, createSession } from "@/__tests__/support/app/records";
import { isCurrentSession, listSessionCardEntries } from "@/domain/posts";
import { winInputSchema } from "@/types/post";

describe("winInputSchema", () => {
  const parseText = (text: string) => winInputSchema.shape.text.safeParse(text);
  const LONGEST_TEXT = `${"a".repeat(279)}👩🏽‍🎤`;

  test("accepts 279 letters and one emoji intact", () => {
    expect(parseText(LONGEST_TEXT).data).toBe(LONGEST_TEXT);
  });

  test("refuses one more letter", () => {
    expect(parseText(`${LONGEST_TEXT}a`).success).toBe(false);
  });

  test("refuses only spaces", () => {
    expect(parseText("   ").success).toBe(false);
  });
});

describe("listSessionCardEntries", () => {
  test("sums the sessions of each piece, in the order of practice", () => {
    const [scales, sonata] = [createPiece({ title: "Scales" }), createPiece({ title: "Sonata" })];
    const sessions = [
      createSession({ pieceId: sonata.id, startedAt: 2 }),
      createSession({ pieceId: scales.id, startedAt: 3 }),
      createSession({ pieceId: scales.id, startedAt: 1 }),
    ];

    expect(listSessionCardEntries(sessions, [sonata, scales])).toEqual([
      { pieceTitle: "Scales", durationSec: 1200 },
      { pieceTitle: "Sonata", durationSec: 600 },
    ]);
  });

  test("merges private, deleted and absent pieces into one entry without a title", () => {
    const privatePiece = createPiece({ isShownToOthers: false });
    const sessions = [privatePiece.id, "deleted", null].map((pieceId) => createSession({ pieceId }));

    expect(listSessionCardEntries(sessions, [privatePiece])).toEqual([
      { pieceTitle: null, durationSec: 1800 },
    ]);
  });

  test("moves the time of pieces after the sixth to the entry without a title", () => {
    const pieces = Array.from({ length: 8 }, (_, index) => createPiece({ title: `Étude ${index}` }));
    const sessions = pieces.map(({ id }) => createSession({ pieceId: id }));

    expect(listSessionCardEntries(sessions, pieces).slice(6)).toEqual([
      { pieceTitle: null, durationSec: 1200 },
    ]);
  });
});

describe("isCurrentSession", () => {
  const NOW = new Date("2027-03-10T00:19Z");
  const MIDNIGHT_RUN = {
    localDate: "2027-03-09",
    startedAt: Date.parse("2027-03-09T23:41Z"),
    durationSec: 2280,
  };

  test("is true for a timer run that crossed midnight", () => {
    expect(isCurrentSession(createSession({ ...MIDNIGHT_RUN, source: "timer" }), NOW, "UTC")).toBe(true);
  });

  test("is false for a manual log on a past date", () => {
    expect(isCurrentSession(createSession({ ...MIDNIGHT_RUN, source: "manual" }), NOW, "UTC")).toBe(false);
  });

  test("uses the date in timeZone", () => {
    const session = createSession({ localDate: "2027-03-09", source: "manual" });

    expect(isCurrentSession(session, NOW, "America/Los_Angeles")).toBe(true);
  });
});
