import { createTimeZoneSearch, getTimeZoneCity, isSameTimeZone, resolveTimeZone } from "@/domain/timeZones";

const searchTimeZones = createTimeZoneSearch();

function searchNames(query: string, preferredTimeZones: string[] = []): string[] {
  return searchTimeZones(query, preferredTimeZones).map(({ name }) => name);
}

test.each([
  ["amster", "Europe/Amsterdam"],
  ["SÃO PAULO", "America/Sao_Paulo"],
  ["japan", "Asia/Tokyo"],
  ["san francisco", "America/Los_Angeles"],
  ["calcutta", "Asia/Kolkata"],
  ["utc", "UTC"],
])("searching %s finds %s first", (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test("a search matches only the start of a word", () => {
  expect(searchNames("msterdam")).toEqual([]);
});

test("a preferred zone comes first, also under an alias", () => {
  expect(searchNames("", ["Europe/Kiev"])[0]).toBe("Europe/Kyiv");
});

test("a preferred zone that does not match is left out", () => {
  expect(searchNames("tokyo", ["Europe/Oslo"])).toEqual(["Asia/Tokyo"]);
});

test("every zone name fits the pattern of the rules", () => {
  const names = searchTimeZones("", []).flatMap(({ aliases }) => aliases);

  expect(names.filter((name) => !/^[A-Za-z0-9_+/-]{1,64}$/.test(name))).toEqual([]);
});

test("resolveTimeZone keeps a supported name", () => {
  expect(resolveTimeZone("Asia/Kolkata")).toBe("Asia/Kolkata");
});

test("resolveTimeZone falls back to a supported alias", () => {
  expect(resolveTimeZone("Europe/Kyiv", (name) => name !== "Europe/Kyiv")).toBe("Europe/Kiev");
});

test("resolveTimeZone gives null for an unknown name", () => {
  expect(resolveTimeZone("Mars/Olympus_Mons")).toBeNull();
});

test.each([
  ["Asia/Calcutta", "Asia/Kolkata", true],
  ["Etc/UTC", "UTC", true],
  ["Europe/London", "America/Los_Angeles", false],
])("isSameTimeZone(%s, %s) is %s", (first, second, isSame) => {
  expect(isSameTimeZone(first, second)).toBe(isSame);
});

test("getTimeZoneCity gives the last segment with spaces", () => {
  expect(getTimeZoneCity("America/Argentina/Buenos_Aires")).toBe("Buenos Aires");
});
