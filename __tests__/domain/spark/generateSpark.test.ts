import { listDates } from "@/domain/calendar";
import { generateSpark, type SparkRequest } from "@/domain/spark/generateSpark";
import { INSTRUMENT_FAMILIES, INSTRUMENT_IDS, INSTRUMENTS, type InstrumentId } from "@/types/instrument";
import type { PieceWithStats } from "@/types/piece";
import { LEVELS } from "@/types/profile";
import { SPARK_TYPES, type SparkType } from "@/types/settings";
import type { Spark } from "@/types/spark";

const DATES = listDates("2027-02-15", 60);
const REQUEST: SparkRequest = {
  date: "2027-02-15",
  profile: { id: "maya", instruments: ["piano"], level: "intermediate" },
  preferences: { sparkInterests: [], excludedSparkTypes: [] },
  swapNumber: 0,
  replacedTitle: null,
};

const PROFILES = INSTRUMENT_FAMILIES.flatMap((family) => {
  const instruments: InstrumentId[] = INSTRUMENT_IDS.filter((id) => INSTRUMENTS[id].family === family).slice(
    0,
    1,
  );
  return LEVELS.map((level) => ({ id: `${family}-${level}`, instruments, level }));
});

function createPreferences(...sparkInterests: SparkType[]) {
  return { sparkInterests, excludedSparkTypes: [] };
}

function simulateDays(overrides: Partial<SparkRequest>): Spark[] {
  return DATES.map((date) => generateSpark({ ...REQUEST, ...overrides, date }, []));
}

/** The values that occur again within `dayCount` days. */
function findRepeats(values: string[], dayCount: number): string[] {
  return values.filter((value, index) => values.slice(index + 1, index + 1 + dayCount).includes(value));
}

function createPiece(overrides: Partial<PieceWithStats> & { id: string }): PieceWithStats {
  return {
    title: overrides.id,
    composer: null,
    status: "learning",
    isShownToOthers: true,
    createdAt: 0,
    totalDurationSec: 600,
    lastPracticedAt: 1000,
    ...overrides,
  };
}

function generateRepertoireSpark(pieces: PieceWithStats[]): Spark {
  return generateSpark({ ...REQUEST, preferences: createPreferences("repertoire") }, pieces);
}

describe.each(PROFILES)("over 60 days for $id", (profile) => {
  const sparks = simulateDays({ profile, preferences: createPreferences(...SPARK_TYPES) });

  test("no type repeats on consecutive days", () => {
    expect(
      findRepeats(
        sparks.map(({ type }) => type),
        1,
      ),
    ).toEqual([]);
  });

  test("no prompt repeats within 14 days", () => {
    expect(
      findRepeats(
        sparks.map(({ title }) => title),
        14,
      ),
    ).toEqual([]);
  });

  test("no prompt repeats within 14 days with a single interest", () => {
    const repeats = SPARK_TYPES.flatMap((type) =>
      findRepeats(
        simulateDays({ profile, preferences: createPreferences(type) }).map(({ title }) => title),
        14,
      ),
    );

    expect(repeats).toEqual([]);
  });
});

describe("types", () => {
  test("a single interest outranks the rule against consecutive types", () => {
    const sparks = simulateDays({ preferences: createPreferences("warmup") });

    expect(new Set(sparks.map(({ type }) => type))).toEqual(new Set(["warmup"]));
  });

  test("no interests means every type", () => {
    expect(new Set(simulateDays({}).map(({ type }) => type))).toEqual(new Set(SPARK_TYPES));
  });

  test("an excluded type is never generated", () => {
    const sparks = simulateDays({ preferences: { sparkInterests: [], excludedSparkTypes: ["theory"] } });

    expect(sparks.map(({ type }) => type)).not.toContain("theory");
  });

  test("stored preferences that exclude every type still give a Spark", () => {
    const preferences = { sparkInterests: [], excludedSparkTypes: [...SPARK_TYPES] };

    expect(generateSpark({ ...REQUEST, preferences }, []).status).toBe("offered");
  });

  test("the order of the interests does not change the Spark", () => {
    expect(simulateDays({ preferences: createPreferences("theory", "warmup") })).toEqual(
      simulateDays({ preferences: createPreferences("warmup", "theory") }),
    );
  });
});

describe("swaps", () => {
  const interestCounts = [1, 2, 3, 4, 5, 6];

  test.each(interestCounts)("with %i interests, a day's Spark and its 3 swaps all differ", (count) => {
    const preferences = createPreferences(...SPARK_TYPES.slice(0, count));

    for (const date of DATES) {
      const titles = [0, 1, 2, 3].map(
        (swapNumber) => generateSpark({ ...REQUEST, date, preferences, swapNumber }, []).title,
      );
      expect(new Set(titles).size).toBe(4);
    }
  });

  test.each(interestCounts.slice(1))(
    "with %i interests, a swap avoids the types of the adjacent days",
    (count) => {
      const preferences = createPreferences(...SPARK_TYPES.slice(0, count));
      const adjacentTypes = ["2027-02-14", "2027-02-16"].map(
        (date) => generateSpark({ ...REQUEST, date, preferences }, []).type,
      );

      for (const swapNumber of [1, 2, 3]) {
        expect(adjacentTypes).not.toContain(generateSpark({ ...REQUEST, preferences, swapNumber }, []).type);
      }
    },
  );

  test("a swap never returns the prompt that it replaces", () => {
    const replacedTitle = generateSpark({ ...REQUEST, swapNumber: 1 }, []).title;

    expect(generateSpark({ ...REQUEST, swapNumber: 1, replacedTitle }, []).title).not.toBe(replacedTitle);
  });
});

describe("a repertoire Spark", () => {
  test("names the least recently practiced piece", () => {
    const spark = generateRepertoireSpark([
      createPiece({ id: "recent", lastPracticedAt: 2000 }),
      createPiece({ id: "oldest", title: "Clair de lune", lastPracticedAt: 1000 }),
    ]);

    expect(spark).toMatchObject({ pieceId: "oldest", body: expect.stringContaining("“Clair de lune”") });
  });

  test("prefers a piece that was never practiced", () => {
    const pieces = [createPiece({ id: "practiced" }), createPiece({ id: "new", lastPracticedAt: null })];

    expect(generateRepertoireSpark(pieces).pieceId).toBe("new");
  });

  test("skips archived pieces", () => {
    const pieces = [
      createPiece({ id: "archived", status: "archived", lastPracticedAt: 1 }),
      createPiece({ id: "active" }),
    ];

    expect(generateRepertoireSpark(pieces).pieceId).toBe("active");
  });

  test("uses a generic phrase for a user without pieces", () => {
    expect(generateRepertoireSpark([])).toMatchObject({
      pieceId: null,
      body: expect.stringContaining("a piece you know"),
    });
  });

  test("keeps a replacement pattern in the title literal", () => {
    expect(generateRepertoireSpark([createPiece({ id: "piece", title: "A$&B" })]).body).toContain("A$&B");
  });
});
