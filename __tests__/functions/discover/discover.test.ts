import {
  admin,
  createTestUser,
  readDocument,
  seedTestUser,
  type TestUser,
  waitForAssertion,
} from "@/__tests__/support/backend";
import { createUniqueWord, seedPracticedPiece, waitForSearchEntry } from "@/__tests__/support/buddies";
import { buildSearchEntry } from "@/domain/discover";
import { createBlock } from "@/functions/blocks/blocks";
import { updateSearchEntry } from "@/functions/discover/searchIndex";
import { PAGE_SIZE } from "@/types/common";
import { EMPTY_SEARCH_FILTERS, type SearchCursor, type SearchFilters } from "@/types/discover";
import type { Profile } from "@/types/profile";

let searcher: TestUser;

beforeAll(async () => {
  searcher = await createTestUser();
});

function searchPage(filters: Partial<SearchFilters>, cursor: SearchCursor | null = null, user = searcher) {
  return user.api.discover.searchMusicians({ ...EMPTY_SEARCH_FILTERS, ...filters }, cursor);
}

async function searchIds(filters: Partial<SearchFilters>, user = searcher) {
  return (await searchPage(filters, null, user)).musicians.map(({ profile }) => profile.id);
}

/** Writes index entries without users behind them, so that no trigger runs. Returns their ids. */
async function seedSearchEntries(profiles: Partial<Profile>[], lastActiveAt = 0) {
  const batch = admin.firestore.batch();
  const ids = profiles.map((fields) => {
    const reference = admin.firestore.collection("searchIndex").doc();
    const profile = { ...searcher.profile, id: reference.id, ...fields };
    batch.create(reference, buildSearchEntry({ profile, pieces: [] }, lastActiveAt));
    return reference.id;
  });
  await batch.commit();
  return ids;
}

async function readListedTitles({ uid }: { uid: string }) {
  return (await readDocument(`searchIndex/${uid}`))?.pieces.map(({ title }) => title);
}

describe("searchMusicians", () => {
  test.each([
    ["dvorak", "Antonín Dvořák"],
    ["LUTOSLAWSKI", "Witold Lutosławski"],
  ])("finds by %s a musician who practices %s", async (text, composer) => {
    const [ana, title] = [await seedTestUser(), createUniqueWord()];
    await seedPracticedPiece(ana, { title, composer });
    await waitForSearchEntry(ana, 1);

    expect(await searchIds({ text: `${text} ${title}` })).toEqual([ana.uid]);
  });

  test("combines the text, the instrument and the level", async () => {
    const displayName = createUniqueWord();
    const [expectedId] = await seedSearchEntries([
      { displayName, instruments: ["harp", "oboe"], level: "advanced" },
      { displayName, instruments: ["oboe"], level: "beginner" },
      { displayName, instruments: ["harp"], level: "advanced" },
    ]);

    expect(await searchIds({ text: displayName, instrument: "oboe", level: "advanced" })).toEqual([
      expectedId,
    ]);
  });

  test("returns every match once across its pages", async () => {
    const text = createUniqueWord();
    const ids = await seedSearchEntries(Array(PAGE_SIZE + 5).fill({ displayName: text }));

    const firstPage = await searchPage({ text });
    const lastPage = await searchPage({ text }, firstPage.nextCursor);

    const foundIds = [...firstPage.musicians, ...lastPage.musicians].map(({ profile }) => profile.id);
    expect([foundIds.sort(), lastPage.nextCursor]).toEqual([ids.sort(), null]);
  });

  test("finds a rare word on the first page when the other word is common", async () => {
    const [commonWord, rareWord] = [`${createUniqueWord()}long`, createUniqueWord()];
    await seedSearchEntries(Array(150).fill({ displayName: commonWord }), Date.parse("2020-01-01"));
    const ids = await seedSearchEntries([{ displayName: `${commonWord} ${rareWord}` }]);

    expect(await searchIds({ text: `${commonWord} ${rareWord}` })).toEqual(ids);
  });

  test("stops at the scan limit with a cursor", async () => {
    const [firstWord, secondWord] = [createUniqueWord(), createUniqueWord()];
    await seedSearchEntries(
      [firstWord, secondWord].flatMap((displayName) => Array(150).fill({ displayName })),
    );

    expect(await searchPage({ text: `${firstWord} ${secondWord}` })).toEqual({
      musicians: [],
      nextCursor: expect.any(Object),
    });
  });

  test("returns only the profile and the pieces' titles and composers", async () => {
    const [ana, title] = [await seedTestUser(), createUniqueWord()];
    await seedPracticedPiece(ana, { title });
    await waitForSearchEntry(ana, 1);

    const { musicians } = await searchPage({ text: title });

    expect(musicians).toEqual([{ profile: ana.profile, pieces: [{ title, composer: null }] }]);
  });

  test("omits the caller and both sides of a block", async () => {
    const profile = { displayName: createUniqueWord() };
    const [ana, ben] = await Promise.all([createTestUser({ profile }), createTestUser({ profile })]);
    await Promise.all([waitForSearchEntry(ana), waitForSearchEntry(ben)]);

    await createBlock(admin, ana.uid, ben.uid);

    const filters = { text: profile.displayName };
    expect([await searchIds(filters, ana), await searchIds(filters, ben)]).toEqual([[], []]);
  });

  test("refuses a text of more than 100 characters", async () => {
    await expect(searchPage({ text: "a".repeat(101) })).rejects.toMatchObject({ reason: "invalidInput" });
  });
});

test("listCurrentPieces gives a blocked user nothing", async () => {
  const [ana, ben] = await Promise.all([seedTestUser(), createTestUser()]);
  await seedPracticedPiece(ana, { title: "Syrinx" });
  await waitForSearchEntry(ana, 1);

  await createBlock(admin, ana.uid, ben.uid);

  expect(await ben.api.discover.listCurrentPieces(ana.uid)).toEqual([]);
});

describe("the search index", () => {
  test("holds the 5 most recently practiced pieces that are shown and not archived", async () => {
    const ana = await seedTestUser();
    for (const order of [1, 2, 3, 4, 5, 6]) await seedPracticedPiece(ana, { title: `Etude ${order}` }, order);
    await seedPracticedPiece(ana, { title: "Private", isShownToOthers: false }, 7);
    await seedPracticedPiece(ana, { title: "Archived", status: "archived" }, 8);

    await updateSearchEntry(admin, ana.uid);

    expect(await readListedTitles(ana)).toEqual(["Etude 6", "Etude 5", "Etude 4", "Etude 3", "Etude 2"]);
  });

  test("drops a piece when it is no longer shown to others", async () => {
    const ana = await seedTestUser();
    const piece = await seedPracticedPiece(ana, { title: "Syrinx" });
    await waitForSearchEntry(ana, 1);

    await piece.update({ isShownToOthers: false });

    await waitForAssertion(async () => expect(await readListedTitles(ana)).toEqual([]));
  });

  test.each([
    ["users", { isDiscoverable: false }],
    ["accounts", { status: "suspended" }],
    ["accounts", { status: "deleted" }],
  ])("drops a user whose document in %s changes to %j", async (collection, fields) => {
    const ana = await seedTestUser();
    await waitForSearchEntry(ana);

    await admin.firestore.doc(`${collection}/${ana.uid}`).update(fields);

    await waitForAssertion(async () => expect(await readDocument(`searchIndex/${ana.uid}`)).toBeNull());
  });

  test("is not written by a trigger that is delivered again", async () => {
    const ana = await seedTestUser();
    await waitForSearchEntry(ana);
    const reference = admin.firestore.doc(`searchIndex/${ana.uid}`);
    const expectedUpdateTime = (await reference.get()).updateTime;

    await updateSearchEntry(admin, ana.uid);

    expect((await reference.get()).updateTime).toEqual(expectedUpdateTime);
  });
});
