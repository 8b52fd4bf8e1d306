import { findMissingIndexes } from "@/dev/launcher/findMissingIndexes";

const EMPTY_FILE = { indexes: [], fieldOverrides: [] };
const AUTHOR_FIELD = { fieldPath: "authorId", order: "ASCENDING" };
const TIME_FIELD = { fieldPath: "createdAt", order: "DESCENDING" };

function createIndex(fields, queryScope = "COLLECTION") {
  return { collectionGroup: "posts", queryScope, fields };
}

const COMPOSITE_USAGE = createIndex([
  AUTHOR_FIELD,
  TIME_FIELD,
  { fieldPath: "__name__", order: "DESCENDING" },
]);
const GROUP_USAGE = createIndex(
  [AUTHOR_FIELD, { fieldPath: "__name__", order: "ASCENDING" }],
  "COLLECTION_GROUP",
);

test("an undeclared composite index is reported without its implicit __name__ field", () => {
  expect(findMissingIndexes([COMPOSITE_USAGE], EMPTY_FILE).indexes).toEqual([
    createIndex([AUTHOR_FIELD, TIME_FIELD]),
  ]);
});

test("an index in the opposite direction does not count as declared", () => {
  const indexes = [createIndex([AUTHOR_FIELD, { ...TIME_FIELD, order: "ASCENDING" }])];

  expect(findMissingIndexes([COMPOSITE_USAGE], { ...EMPTY_FILE, indexes }).indexes).toHaveLength(1);
});

test("a collection group query on one field is reported as a field override", () => {
  expect(findMissingIndexes([GROUP_USAGE], EMPTY_FILE).fieldOverrides).toEqual([
    {
      collectionGroup: "posts",
      fieldPath: "authorId",
      indexes: [{ order: "ASCENDING", queryScope: "COLLECTION_GROUP" }],
    },
  ]);
});

test("declaring the reported entries leaves none missing", () => {
  const usedIndexes = [COMPOSITE_USAGE, GROUP_USAGE];

  expect(findMissingIndexes(usedIndexes, findMissingIndexes(usedIndexes, EMPTY_FILE))).toEqual(EMPTY_FILE);
});
